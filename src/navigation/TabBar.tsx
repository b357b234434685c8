import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../components/Icon';
import type { IconName } from '../components/icons';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE, useSideways } from '../theme/metrics';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Capture: 'microphone',
  Play: 'piano',
  Library: 'library',
  Metronome: 'metronome',
  Tuner: 'tuner',
};

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideways = useSideways();
  const names = state.routeNames as (keyof TabParamList)[];
  const activeName = names[state.index];

  // Sideways, the keys need all the height there is.
  if (sideways && activeName === 'Play') return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {names.map(name => {
        const active = name === activeName;
        const label = t(`common.tab.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            label={label}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, sideways && styles.tabSideways]}
          >
            <View style={[styles.pill, active && styles.activePill]}>
              <Icon
                name={TAB_ICONS[name]}
                color={active ? 'onSoftGreen' : 'quiet'}
              />
            </View>
            <Text
              variant="caption"
              color={active ? 'text' : 'quiet'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  bar: { flexDirection: 'row', backgroundColor: palette.card },
  tab: {
    flex: 1,
    paddingVertical: SPACE.small,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
  tabSideways: { flexDirection: 'row' },
  pill: {
    width: 56,
    height: 32,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
  activePill: { backgroundColor: palette.softGreen },
}));
