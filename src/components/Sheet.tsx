import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';
import { useEntrance } from './useEntrance';

export interface PickerProps {
  visible: boolean;
  onClose: () => void;
}

interface Props extends PickerProps {
  title: string;
  children: ReactNode;
}

export default function Sheet(props: Props) {
  if (!props.visible) return null;
  return (
    <Overlay onDismiss={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(80);
  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACE.page }]}>
      <Animated.View style={[styles.panel, entrance]}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            color="quiet"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACE.page },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.small,
    paddingLeft: SPACE.page + SPACE.tight,
    paddingRight: SPACE.small,
  },
  title: { flex: 1 },
  content: {
    paddingTop: SPACE.tight,
    paddingHorizontal: SPACE.page,
    gap: SPACE.page,
  },
}));
