import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { SPACE, useSideways } from '../../theme/metrics';
import Button from '../Button';
import StoreBanner from './StoreBanner';

export default function Checkout() {
  const { t } = useTranslation();
  const { pro } = useSketchbook();
  const { price, busyWith } = useStore(pro.state);
  const sideways = useSideways();

  return (
    <View style={styles.checkout}>
      <StoreBanner />
      <View style={[styles.buttons, sideways && styles.sideBySide]}>
        <Button
          label={t('pro.buy', { price: price ?? '—' })}
          busy={busyWith === 'buying'}
          disabled={price === null || busyWith !== null}
          onPress={() => void pro.buy()}
          style={sideways && styles.half}
        />
        <Button
          tone="plain"
          label={t('pro.restore')}
          busy={busyWith === 'restoring'}
          disabled={busyWith !== null}
          onPress={() => void pro.restore()}
          style={sideways && styles.half}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: SPACE.small },
  buttons: { gap: SPACE.tight },
  sideBySide: { flexDirection: 'row-reverse' },
  half: { flex: 1 },
});
