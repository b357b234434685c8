import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import Icon from './Icon';
import type { IconName } from './icons';
import LockBadge from './LockBadge';
import SwitchFace from './SwitchFace';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  detail?: string;
  value?: string;
  /** Makes the whole row a switch. */
  checked?: boolean;
  /** The icon at the end; null for a row that acts rather than leads somewhere. */
  trailing?: IconName | null;
}

export default function Row({
  icon,
  detail,
  value,
  checked,
  trailing = 'forward',
  label,
  ...touchable
}: Props) {
  const isSwitch = checked !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      style={styles.row}
      {...touchable}
    >
      <Icon name={icon} color="quiet" />
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="detail" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="detail" color="quiet" tabular>
          {value}
        </Text>
      ) : null}
      {touchable.locked && <LockBadge />}
      {isSwitch && <SwitchFace on={checked} />}
      {!isSwitch && trailing && (
        <Icon name={trailing} color="quiet" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  words: { flex: 1 },
});
