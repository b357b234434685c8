import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useMusicNames } from '../../i18n/useMusicNames';
import { spell } from '../../music/spelling';
import { FONTS } from '../../theme/typography';
import Text from '../Text';
import { useVerdict } from './useVerdict';

/** A window this tall has room for a name that reads from a music stand. */
const TALL_WINDOW = 760;

/** The note being played, between its two neighbours. */
export default function NoteName() {
  const { t } = useTranslation();
  const { pitchName } = useMusicNames();
  const { tuner } = useSketchbook();
  const { color } = useVerdict();
  const pitch = useStore(tuner.readout, reading => reading?.midi);
  const tall = useSafeAreaFrame().height >= TALL_WINDOW;
  const large = { color, maxFontSizeMultiplier: 1 };

  if (pitch === undefined) {
    return (
      <Text
        variant="hero"
        aria-label={t('tuner.noNote')}
        centered
        style={[styles.dash, tall && styles.huge]}
        {...large}
      >
        —
      </Text>
    );
  }

  const { letter, accidental, octave } = spell(pitch);
  return (
    <View accessible aria-label={pitchName(pitch)} style={styles.row}>
      <Neighbour pitch={pitch - 1} />
      <Text variant="hero" style={tall && styles.huge} {...large}>
        {t(`music.letter.${letter}`)}
      </Text>
      <View style={[styles.marks, tall && styles.hugeMarks]}>
        {accidental ? (
          <Text variant="display" {...large}>
            {accidental}
          </Text>
        ) : null}
        <Text variant="display" tabular {...large}>
          {octave}
        </Text>
      </View>
      <Neighbour pitch={pitch + 1} />
    </View>
  );
}

function Neighbour({ pitch }: { pitch: number }) {
  const { noteName } = useMusicNames();
  return (
    <Text
      variant="strong"
      color="quiet"
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.neighbour}
    >
      {noteName(pitch)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  huge: { fontSize: 108, lineHeight: 120 },
  dash: { fontFamily: FONTS.regular },
  marks: { alignSelf: 'flex-end' },
  hugeMarks: { marginBottom: 12 },
  neighbour: { flex: 1 },
});
