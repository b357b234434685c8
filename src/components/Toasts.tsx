import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSketchbook } from '../context/SketchbookContext';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import Text from './Text';
import { useEntrance } from './useEntrance';

const SHOWN_MS = 4000;

/** Toasts sit at the top, clear of the keys and buttons under the thumb. */
export default function Toasts() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts } = useSketchbook();
  const messages = useStore(toasts.state, state => state.messages);
  return (
    <View style={[styles.stack, { top: insets.top + SPACE.small }]}>
      {messages.map(message => (
        <Toast key={message} message={message} />
      ))}
    </View>
  );
}

function Toast({ message }: { message: string }) {
  const styles = useStyles();
  const entrance = useEntrance(-16);
  const { toasts } = useSketchbook();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => toasts.dismiss(message), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toasts, message]);

  return (
    <Animated.View style={[styles.toast, entrance]}>
      <Text role="alert" variant="label" color="page">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(palette => ({
  stack: {
    position: 'absolute',
    left: SPACE.page,
    right: SPACE.page,
    alignItems: 'center',
    gap: SPACE.small,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 440,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.text,
  },
}));
