import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { makeStyles } from '../theme/makeStyles';

interface Props {
  /** Called for a tap outside and for Android's back button. */
  onDismiss?: () => void;
  children: ReactNode;
}

type Layers = Map<string, Props>;

const SetLayers = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/**
 * Shows every sheet and dialog in one native modal. iOS refuses to present a
 * modal while another is closing, as when a menu leads to a dialog.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [layers, setLayers] = useState<Layers>(() => new Map());
  const top = [...layers.values()].at(-1);

  return (
    <SetLayers value={setLayers}>
      {children}
      {top && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => top.onDismiss?.()}
        >
          {[...layers].map(([id, layer]) => (
            <View
              key={id}
              aria-hidden={layer !== top}
              onAccessibilityEscape={layer.onDismiss}
              style={[StyleSheet.absoluteFill, styles.scrim]}
            >
              <KeyboardAvoidingView behavior="padding" style={styles.content}>
                <Pressable
                  accessible={false}
                  tabIndex={-1}
                  onPress={layer.onDismiss}
                  style={StyleSheet.absoluteFill}
                />
                {layer.children}
              </KeyboardAvoidingView>
            </View>
          ))}
        </Modal>
      )}
    </SetLayers>
  );
}

/** Lifts its children above the app for as long as it is mounted. */
export default function Overlay({ onDismiss, children }: Props) {
  const id = useId();
  const setLayers = use(SetLayers);
  if (!setLayers) throw new Error('An Overlay needs an OverlayHost above it');

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, { onDismiss, children }));
  }, [setLayers, id, onDismiss, children]);

  useLayoutEffect(
    () => () =>
      setLayers(
        layers => new Map([...layers].filter(([other]) => other !== id)),
      ),
    [setLayers, id],
  );

  return null;
}

const useStyles = makeStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  content: { flex: 1, alignItems: 'center' },
}));
