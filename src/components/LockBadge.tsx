import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS } from '../theme/metrics';
import Icon from './Icon';

export default function LockBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="lock" color="gold" size={12} />
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  badge: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.softGold,
  },
}));
