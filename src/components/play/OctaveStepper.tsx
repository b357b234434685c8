import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_OCTAVE_SHIFT } from '../../play/instrument';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/metrics';
import IconButton from '../IconButton';
import { signed } from '../signed';
import Text from '../Text';
import { useInstrument } from './useInstrument';
import { usePressWhilePlaying } from './usePressWhilePlaying';

export default function OctaveStepper() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [, { octaveShift }] = useInstrument();

  return (
    <View style={styles.stepper}>
      <View style={styles.face} />
      <OctaveButton step={-1} />
      <Text
        variant="label"
        centered
        tabular
        aria-live="polite"
        style={styles.value}
      >
        {t('play.octave', { shift: signed(octaveShift) })}
      </Text>
      <OctaveButton step={1} />
    </View>
  );
}

function OctaveButton({ step }: { step: -1 | 1 }) {
  const { t } = useTranslation();
  const [instrument, { octaveShift }] = useInstrument();
  const { gesture, onPress } = usePressWhilePlaying(() =>
    instrument.setOctaveShift(octaveShift + step),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        label={t(step > 0 ? 'play.octaveUp' : 'play.octaveDown')}
        disabled={octaveShift === step * MAX_OCTAVE_SHIFT}
        onPress={onPress}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles(palette => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.tight,
  },
  // It looks like a chip, inside its buttons' larger touch area.
  face: {
    position: 'absolute',
    inset: SPACE.tight,
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
  // Wide enough for a sign, so that the buttons hold still.
  value: { minWidth: 66, marginHorizontal: -10, pointerEvents: 'none' },
}));
