import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../ideas/edit';
import type { Idea } from '../../ideas/idea';
import { recountTempo, setBpm, setTimeSig } from '../../ideas/ideaEdits';
import { TIME_SIGS } from '../../music/beats';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';
import ChoiceGrid from '../ChoiceGrid';
import TempoControl from '../TempoControl';
import Text from '../Text';
import type { TryEdit } from './useEditing';

const RECOUNTS = [
  { name: 'half', factor: 0.5 },
  { name: 'double', factor: 2 },
] as const;

interface Props {
  idea: Idea;
  tryEdit: TryEdit;
}

export default function TempoFields({ idea, tryEdit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TempoControl
        bpm={idea.bpm}
        caption={t('grid.tempo.caption')}
        onChange={bpm => tryEdit(current => setBpm(current, bpm))}
      />
      <View style={styles.group}>
        <View style={styles.buttons}>
          {RECOUNTS.map(({ name, factor }) => (
            <Button
              key={name}
              tone="control"
              label={t(`grid.tempo.${name}`)}
              disabled={isRefusal(recountTempo(idea, factor))}
              onPress={() => tryEdit(current => recountTempo(current, factor))}
              style={styles.button}
            />
          ))}
        </View>
        <Text variant="detail" color="quiet" centered>
          {t('grid.tempo.recountHelp')}
        </Text>
      </View>
      <View style={styles.group}>
        <Text variant="label" color="quiet">
          {t('music.timeSig')}
        </Text>
        <ChoiceGrid
          label={t('music.timeSig')}
          columns={TIME_SIGS.length}
          choices={TIME_SIGS.map(value => ({ value, label: value }))}
          value={idea.timeSig}
          onChoose={timeSig => tryEdit(current => setTimeSig(current, timeSig))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.small },
  buttons: { flexDirection: 'row', gap: SPACE.small },
  button: { flex: 1 },
});
