import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { SPACE } from '../../theme/metrics';
import Banner from '../Banner';

export default function UnreadableBanner() {
  const { t } = useTranslation();
  const { ideas } = useSketchbook();
  const count = useStore(ideas.state, state => state.unreadableCount);
  if (count === 0) return null;

  return (
    <Banner
      icon="warning"
      message={`${t('library.unreadable', { count })} ${t('library.nothingDeleted')}`}
      onRetry={() => void ideas.loadLibrary()}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.page, marginBottom: SPACE.gap },
});
