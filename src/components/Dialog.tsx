import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import Button from './Button';
import Overlay from './Overlay';
import Text from './Text';
import { useEntrance } from './useEntrance';

interface Action {
  label: string;
  onPress: () => void;
  tone?: Tone;
  locked?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  body?: string;
  /** Two stand side by side, the main one last; more are stacked in order. */
  actions: Action[];
  /** Leave it out for a question that must be answered. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export default function Dialog(props: Props) {
  if (!props.visible) return null;
  return (
    <Overlay onDismiss={props.onDismiss}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, body, actions, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(16);
  return (
    <View
      style={[
        styles.frame,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View style={[styles.panel, entrance]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {body ? <Text color="quiet">{body}</Text> : null}
          {children}
          <View
            style={[styles.actions, actions.length === 2 && styles.sideBySide]}
          >
            {actions.map(action => (
              <Button
                key={action.label}
                tone="control"
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    padding: SPACE.page,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  content: { padding: SPACE.page + SPACE.tight, gap: SPACE.gap },
  actions: { marginTop: SPACE.tight, gap: SPACE.small },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
