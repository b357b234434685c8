import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nextBestKeys, suggestMode } from '../../capture/key';
import { useProGate } from '../../context/useProGate';
import { useMusicNames } from '../../i18n/useMusicNames';
import type { Idea } from '../../ideas/idea';
import type { Key } from '../../music/scales';
import { SPACE } from '../../theme/metrics';
import Chip from '../Chip';
import Text from '../Text';

const SUGGESTED_KEYS = 3;

interface Props {
  idea: Idea;
  onChoose: (key: Key) => void;
}

/** Other keys that the notes fit as they are, so choosing one moves nothing. */
export default function KeySuggestions({ idea, onChoose }: Props) {
  const { t } = useTranslation();
  const { keyName } = useMusicNames();
  const { locked } = useProGate('allScales');

  const mode = locked ? null : suggestMode(idea.notes, idea);
  const others = nextBestKeys(idea.notes, idea);
  const keys = (mode ? [mode, ...others] : others).slice(0, SUGGESTED_KEYS);

  return (
    <View>
      <Text variant="label" color="quiet" style={styles.heading}>
        {t('grid.key.suggestions')}
      </Text>
      <View style={styles.chips}>
        {keys.map(key => (
          <Chip
            key={keyName(key)}
            label={keyName(key)}
            onPress={() => onChoose(key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACE.tight },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
});
