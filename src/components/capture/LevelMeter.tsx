import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/metrics';

/** The RMS that lights each bar, 8 dB apart from the quietest voice we hear. */
const BAR_LEVELS = [0.001, 0.0025, 0.006, 0.016, 0.04, 0.1, 0.25];

export default function LevelMeter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder } = useSketchbook();
  const litBars = useStore(recorder.heard, ({ newReadings }) => {
    const rms = newReadings.at(-1)?.rms ?? 0;
    return BAR_LEVELS.filter(level => rms >= level).length;
  });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('capture.level')}
      aria-valuemin={0}
      aria-valuemax={BAR_LEVELS.length}
      aria-valuenow={litBars}
      style={styles.meter}
    >
      {BAR_LEVELS.map((level, index) => (
        <View key={level} style={[styles.bar, index < litBars && styles.lit]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  meter: { flexDirection: 'row', gap: SPACE.tight },
  bar: {
    width: 5,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
  lit: { backgroundColor: palette.green },
}));
