import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import Icon from './Icon';
import IconButton from './IconButton';
import type { IconName } from './icons';
import Text from './Text';

interface Props {
  icon: IconName;
  message: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A message that needs attention for longer than a toast shows. */
export default function Banner({ icon, message, onRetry, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} color="gold" size={20} />
      <Text
        role="alert"
        aria-live="polite"
        variant="detail"
        color="gold"
        style={styles.message}
      >
        {message}
      </Text>
      {onRetry && (
        <IconButton
          icon="retry"
          color="gold"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  banner: {
    paddingLeft: SPACE.page,
    paddingRight: SPACE.tight,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.softGold,
  },
  message: { flex: 1, padding: SPACE.gap },
}));
