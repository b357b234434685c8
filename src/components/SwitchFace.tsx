import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS } from '../theme/metrics';

/** Only the look of a switch: the row around it takes the touch and the role. */
export default function SwitchFace({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.green },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: palette.quiet,
  },
  thumbOn: { backgroundColor: palette.onGreen },
}));
