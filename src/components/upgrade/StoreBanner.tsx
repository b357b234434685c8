import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import Banner from '../Banner';

/** Says what stands between the user and Pro, if anything does. */
export default function StoreBanner() {
  const { t } = useTranslation();
  const { pro, device } = useSketchbook();
  const { storeUnreachable, awaitingApproval } = useStore(pro.state);

  if (awaitingApproval) {
    return <Banner icon="waiting" message={t('pro.awaitingApproval')} />;
  }
  if (!storeUnreachable) return null;

  // The Android release has no store to reach, so trying again cannot help.
  return device.platform === 'android' ? (
    <Banner icon="info" message={t('pro.notOnAndroid')} />
  ) : (
    <Banner
      icon="warning"
      message={t('pro.unreachable')}
      onRetry={() => void pro.refresh()}
    />
  );
}
