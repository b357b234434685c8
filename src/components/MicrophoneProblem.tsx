import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../context/SketchbookContext';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  problem: 'denied' | 'failed';
  onRetry: () => void;
}

export default function MicrophoneProblem({ problem, onRetry }: Props) {
  const { t } = useTranslation();
  const { device } = useSketchbook();
  return (
    <EmptyState
      icon="microphoneOff"
      title={t(`common.microphone.${problem}Title`)}
      body={t(`common.microphone.${problem}Body`)}
    >
      {problem === 'denied' ? (
        <Button
          label={t('common.microphone.openSettings')}
          onPress={() => device.openSettings()}
        />
      ) : (
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
