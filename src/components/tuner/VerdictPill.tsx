import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { TONES } from '../../theme/tones';
import Icon from '../Icon';
import Text from '../Text';
import { useVerdict } from './useVerdict';

export default function VerdictPill() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { verdict, tone, icon } = useVerdict();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }]}>
      <Icon name={icon} color={ink} size={16} />
      <Text variant="label" color={ink}>
        {t(`tuner.verdict.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
});
