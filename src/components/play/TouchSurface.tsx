import { useEffect, useMemo, useRef, type ComponentType } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../useLayoutSize';
import { createTouchTracker, type TouchListener } from './touchTracker';
import { useFingers } from './useFingers';
import type { Zone } from './zones';

/** A screen reader's double tap has no position or length, so it gets these. */
const READER_FINGER = -1;
const READER_VELOCITY = 96;
const READER_HOLD_MS = 500;

export interface FaceProps {
  place: number;
  onActivate: () => void;
}

interface Props {
  zones: Zone[];
  /** Keep it the same between renders: a new one lifts every finger. */
  listener: TouchListener;
  Face: ComponentType<FaceProps>;
}

/**
 * One view follows every finger. A button for each key would not do, since only
 * one button at a time can own a touch.
 */
export default function TouchSurface({ zones, listener, Face }: Props) {
  const [size, onLayout] = useLayoutSize();
  const readerTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const tracker = useMemo(
    () => createTouchTracker(zones, listener),
    [zones, listener],
  );

  useEffect(() => tracker.liftAll, [tracker]);

  const gesture = useFingers({
    testID: 'touchSurface',
    onLand: fingers => {
      if (size) fingers.forEach(finger => tracker.land(finger, size));
    },
    onMove: fingers => {
      if (size) fingers.forEach(finger => tracker.move(finger, size));
    },
    onLift: fingers => fingers.forEach(({ id }) => tracker.lift(id)),
  });

  function playBriefly(place: number) {
    clearTimeout(readerTimer.current);
    listener.press(READER_FINGER, place, READER_VELOCITY);
    readerTimer.current = setTimeout(
      () => listener.release(READER_FINGER),
      READER_HOLD_MS,
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="touchSurface"
        collapsable={false}
        onLayout={onLayout}
        style={styles.surface}
      >
        {zones.map(zone => (
          <View key={zone.place} style={frameOf(zone)}>
            <Face
              place={zone.place}
              onActivate={() => playBriefly(zone.place)}
            />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

function frameOf({ x, y, width, height, raised }: Zone): ViewStyle {
  return {
    position: 'absolute',
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
    zIndex: raised ? 1 : 0,
  };
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
