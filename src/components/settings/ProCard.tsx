import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { SPACE } from '../../theme/metrics';
import Card from '../Card';
import Icon from '../Icon';
import LockBadge from '../LockBadge';
import Mark from '../Mark';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

export default function ProCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pro } = useSketchbook();
  const { isPro, awaitingApproval, busyWith } = useStore(pro.state);

  if (isPro) {
    return (
      <Card accessible style={styles.row}>
        <ProStatus words={t('settings.pro.unlocked')} />
        <Icon name="verified" color="gold" size={26} />
      </Card>
    );
  }

  const words = t(
    awaitingApproval ? 'settings.pro.awaitingApproval' : 'settings.pro.offer',
  );
  return (
    <Card>
      <Touchable
        label={t('settings.pro.name')}
        accessibilityHint={words}
        onPress={() => navigation.navigate('Upgrade')}
        style={[styles.row, styles.aboveRestore]}
      >
        <ProStatus words={words} />
        <LockBadge />
        <Icon name="forward" color="quiet" size={18} />
      </Touchable>
      <Row
        icon="retry"
        label={t(
          busyWith === 'restoring'
            ? 'settings.pro.restoring'
            : 'settings.pro.restore',
        )}
        trailing={null}
        disabled={busyWith !== null}
        onPress={() => void pro.restore()}
      />
    </Card>
  );
}

function ProStatus({ words }: { words: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Mark size={46} />
      <View style={styles.words}>
        <Text variant="strong">{t('settings.pro.name')}</Text>
        <Text variant="detail" color="quiet">
          {words}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: SPACE.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  aboveRestore: { paddingBottom: SPACE.tight },
  words: { flex: 1 },
});
