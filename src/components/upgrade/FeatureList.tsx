import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSketchbook } from '../../context/SketchbookContext';
import { PRO_FEATURES, type ProFeature } from '../../pro/unlocks';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/metrics';
import Card from '../Card';
import Icon from '../Icon';
import type { IconName } from '../icons';
import Text from '../Text';

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  usbMidi: 'usb',
  export: 'share',
  library: 'library',
  chords: 'pads',
  allScales: 'music',
};

export default function FeatureList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useSketchbook();
  return (
    <Card style={styles.list}>
      {PRO_FEATURES.map(feature => (
        <View key={feature} accessible style={styles.feature}>
          <View style={styles.tile}>
            <Icon name={FEATURE_ICONS[feature]} color="gold" />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{t(`pro.feature.${feature}.name`)}</Text>
            <Text variant="detail" color="quiet">
              {t(`pro.feature.${feature}.detail`)}
            </Text>
            {feature === 'usbMidi' && (
              <Text variant="label" color="gold">
                {t(`pro.usbWorksWith.${device.platform}`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(palette => ({
  list: {
    flexGrow: 2,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    justifyContent: 'space-evenly',
  },
  feature: {
    paddingVertical: SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  tile: {
    padding: SPACE.gap,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.softGold,
  },
  words: { flex: 1 },
}));
