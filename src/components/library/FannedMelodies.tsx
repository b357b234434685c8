import { View } from 'react-native';
import type { Note } from '../../ideas/idea';
import { makeStyles } from '../../theme/makeStyles';
import { SPACE } from '../../theme/metrics';
import LockBadge from '../LockBadge';
import MelodyPicture from '../MelodyPicture';

function tuneOf(...pitches: number[]): Note[] {
  return pitches.map((pitch, startBeat) => ({
    pitch,
    startBeat,
    lengthBeats: 0.9,
    velocity: 100,
  }));
}

const RISING = tuneOf(60, 62, 64, 67, 69);
const FALLING = tuneOf(69, 65, 67, 62, 60);
const ARCH = tuneOf(60, 65, 69, 65, 62);

/** The locked Library's illustration: three melodies held like a hand of cards. */
export default function FannedMelodies() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.behind, styles.left]}>
        <MelodyPicture notes={RISING} />
      </View>
      <View style={[styles.behind, styles.right]}>
        <MelodyPicture notes={FALLING} />
      </View>
      <View style={styles.front}>
        <MelodyPicture notes={ARCH} />
        <View style={styles.lock}>
          <LockBadge />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  fan: {
    marginVertical: SPACE.wide,
    alignItems: 'center',
    transform: [{ scale: 1.25 }],
  },
  behind: { position: 'absolute', top: SPACE.gap, opacity: 0.7 },
  left: { transform: [{ translateX: -64 }, { rotate: '-12deg' }] },
  right: { transform: [{ translateX: 64 }, { rotate: '12deg' }] },
  front: { padding: 3, borderRadius: 17, backgroundColor: palette.card },
  lock: { position: 'absolute', top: -SPACE.tight, right: -SPACE.tight },
}));
