import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import Icon from './Icon';
import type { IconName } from './icons';
import Mark from './Mark';
import Text from './Text';

const SHORT_WINDOW = 700;

interface Props {
  /** Marks a problem. Without it, `picture` or else the hummingbird shows. */
  icon?: IconName;
  picture?: ReactNode;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  picture,
  title,
  body,
  children,
}: Props) {
  const styles = useStyles();
  const short = useSafeAreaFrame().height < SHORT_WINDOW;
  return (
    <View aria-live="polite" style={styles.state}>
      <View style={!short && styles.picture}>
        {icon ? (
          <View style={styles.disc}>
            <Icon name={icon} color="gold" size={28} />
          </View>
        ) : (
          (picture ?? <Mark size={short ? 64 : 108} />)
        )}
      </View>
      <Text variant={short ? 'subheading' : 'heading'} centered>
        {title}
      </Text>
      {body ? (
        <Text variant="detail" color="quiet" centered>
          {body}
        </Text>
      ) : null}
      {children ? <View style={styles.next}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  state: {
    flexGrow: 1,
    padding: SPACE.page,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  picture: { marginBottom: SPACE.page },
  disc: {
    padding: SPACE.page,
    borderRadius: RADIUS.round,
    backgroundColor: palette.softGold,
  },
  next: { minWidth: 200, marginTop: SPACE.small, gap: SPACE.tight },
}));
