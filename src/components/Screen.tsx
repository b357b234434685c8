import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme/metrics';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  /** Words, or a control that stands in their place. */
  title?: ReactNode;
  /** How a stacked screen is left. A tab has none, and links to Settings instead. */
  leave?: 'back' | 'close';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** For a screen that lays itself out: no scrolling, margins or bottom inset. */
  bare?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export default function Screen({
  title,
  leave,
  actions,
  bare,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // Under a tab, the tab bar keeps clear of the home bar.
    paddingBottom: leave && !bare ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <View style={styles.header}>
        {leave && (
          <IconButton
            icon={leave}
            label={t(`common.${leave}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.title, !leave && styles.tabTitle]}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={leave ? 'subheading' : 'title'}
              numberOfLines={1}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
        {!leave && (
          <IconButton
            icon="settings"
            color="quiet"
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
      {bare ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 56,
    paddingHorizontal: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.tight },
  tabTitle: { flexShrink: 0, paddingLeft: SPACE.page },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.page,
    paddingBottom: SPACE.gap,
    gap: SPACE.gap,
  },
  footer: {
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    gap: SPACE.tight,
  },
});
