import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import type { Accent } from '../../music/beats';
import { makeStyles } from '../../theme/makeStyles';
import { SPACE } from '../../theme/metrics';
import Text from '../Text';

const HEIGHTS: Record<Accent, number> = { strong: 76, medium: 66, weak: 56 };

/** One light for each click of the bar. An accented one stands taller. */
export default function BeatLights({
  accents,
}: {
  accents: readonly Accent[];
}) {
  const styles = useStyles();
  const litIndex = useLitIndex();
  return (
    <View aria-hidden style={styles.row}>
      {accents.map((accent, index) => (
        <Light key={index} accent={accent} index={index} litIndex={litIndex} />
      ))}
    </View>
  );
}

/** Reads the audio clock on each frame, so the lights follow what is heard. */
function useLitIndex() {
  const { metronome } = useSketchbook();
  const running = useStore(metronome.state, state => state.running);
  const inView = useIsFocused();
  const litIndex = useSharedValue<number | null>(null);

  useEffect(() => {
    if (!running || !inView) return;
    let frame = requestAnimationFrame(function follow() {
      litIndex.set(metronome.lastClickIndex());
      frame = requestAnimationFrame(follow);
    });
    return () => {
      cancelAnimationFrame(frame);
      litIndex.set(null);
    };
  }, [running, inView, metronome, litIndex]);

  return litIndex;
}

interface LightProps {
  accent: Accent;
  index: number;
  litIndex: SharedValue<number | null>;
}

function Light({ accent, index, litIndex }: LightProps) {
  const styles = useStyles();
  const glow = useAnimatedStyle(() => ({
    opacity: litIndex.get() === index ? 1 : 0,
  }));
  return (
    <View style={[styles.face, styles.unlit, { height: HEIGHTS[accent] }]}>
      <Text variant="subheading" color="quiet">
        {index + 1}
      </Text>
      <Animated.View
        testID="beatLight"
        style={[StyleSheet.absoluteFill, styles.face, styles.lit, glow]}
      >
        <Text variant="subheading" color="onGreen">
          {index + 1}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  face: { borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  unlit: { flex: 1, maxWidth: 64, backgroundColor: palette.control },
  lit: { backgroundColor: palette.green },
}));
