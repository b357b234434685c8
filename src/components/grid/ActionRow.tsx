import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Icon from '../Icon';
import LockBadge from '../LockBadge';
import Text from '../Text';
import Touchable from '../Touchable';
import type { IdeaAction } from './useIdeaActions';

export default function ActionRow({ actions }: { actions: IdeaAction[] }) {
  return (
    <View style={styles.row}>
      {actions.map(({ icon, ...action }) => (
        <Touchable key={icon} style={styles.action} {...action}>
          <View>
            <Icon name={icon} />
            {action.locked && (
              <View style={styles.badge}>
                <LockBadge />
              </View>
            )}
          </View>
          <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.small,
    gap: SPACE.small,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.small,
    alignItems: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: -6, left: 20 },
});
