import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMusicNames } from '../../i18n/useMusicNames';
import type { Idea } from '../../ideas/idea';
import { SPACE } from '../../theme/metrics';
import Chip from '../Chip';
import Sheet from '../Sheet';
import SoundPicker from '../SoundPicker';
import KeySheet from './KeySheet';
import TempoFields from './TempoFields';
import UsbSign from './UsbSign';
import type { TryEdit } from './useEditing';

interface Props {
  idea: Idea;
  tryEdit: TryEdit;
}

/** The idea's key, tempo and sound, each opening its picker. */
export default function IdeaChips({ idea, tryEdit }: Props) {
  const { t } = useTranslation();
  const { keyName } = useMusicNames();
  const [open, setOpen] = useState<'key' | 'tempo' | 'sound' | null>(null);
  const close = () => setOpen(null);

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          opensPicker
          label={keyName(idea)}
          accessibilityHint={t('music.keyAndScale')}
          onPress={() => setOpen('key')}
        />
        <Chip
          opensPicker
          label={t('music.bpm', { bpm: idea.bpm })}
          accessibilityHint={t('grid.tempo.title')}
          onPress={() => setOpen('tempo')}
        />
        <Chip
          opensPicker
          label={t(`music.sound.${idea.soundId}`)}
          accessibilityHint={t('music.soundTitle')}
          onPress={() => setOpen('sound')}
        />
      </ScrollView>
      <UsbSign />

      <KeySheet
        visible={open === 'key'}
        onClose={close}
        idea={idea}
        tryEdit={tryEdit}
      />
      <Sheet
        visible={open === 'tempo'}
        onClose={close}
        title={t('grid.tempo.title')}
      >
        <TempoFields idea={idea} tryEdit={tryEdit} />
      </Sheet>
      <SoundPicker
        visible={open === 'sound'}
        onClose={close}
        value={idea.soundId}
        onChange={soundId => tryEdit(current => ({ ...current, soundId }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { paddingHorizontal: SPACE.page, gap: SPACE.small },
});
