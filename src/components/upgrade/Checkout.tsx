import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';
import StoreBanner from './StoreBanner';

export default function Checkout() {
  const { t } = useTranslation();
  const { pro } = useSketchbook();
  const { price, busyWith } = useStore(pro.state);

  return (
    <View style={styles.checkout}>
      <StoreBanner />
      <Button
        label={t('pro.buy', { price: price ?? '—' })}
        busy={busyWith === 'buying'}
        disabled={price === null || busyWith !== null}
        onPress={() => void pro.buy()}
      />
      <Button
        tone="plain"
        label={t('pro.restore')}
        busy={busyWith === 'restoring'}
        disabled={busyWith !== null}
        onPress={() => void pro.restore()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: SPACE.small },
});
