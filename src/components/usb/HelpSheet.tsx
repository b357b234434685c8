import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSketchbook } from '../../context/SketchbookContext';
import { useSetting } from '../../context/useSetting';
import { SPACE } from '../../theme/metrics';
import Icon from '../Icon';
import Sheet, { type PickerProps } from '../Sheet';
import Text from '../Text';

const DAWS = ['ableton', 'logic', 'flStudio', 'reaper', 'cubase'] as const;

export default function HelpSheet(sheet: PickerProps) {
  const { t } = useTranslation();
  const { device } = useSketchbook();
  const [channel] = useSetting('midiChannel');
  const tips = ['track', 'name', 'record', device.platform] as const;

  return (
    <Sheet title={t('usb.help.title')} {...sheet}>
      {tips.map(tip => (
        <View key={tip} style={styles.entry}>
          <Icon name="hint" color="gold" size={20} />
          <Text variant="detail" style={styles.words}>
            {t(`usb.help.tip.${tip}`, { channel })}
          </Text>
        </View>
      ))}
      {DAWS.map(daw => (
        <View key={daw} accessible style={styles.entry}>
          <Icon name="computer" color="quiet" size={20} />
          <View style={styles.words}>
            <Text variant="strong">{t(`usb.help.daw.${daw}.title`)}</Text>
            <Text variant="detail" color="quiet">
              {t(`usb.help.daw.${daw}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.tight,
  },
  words: { flex: 1 },
});
