import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  onError: () => void;
  children: ReactNode;
}

/** The features live above this boundary, so unsaved work outlasts a broken screen. */
export default class ErrorBoundary extends Component<Props> {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.broken) return this.props.children;
    return <Apology onRetry={() => this.setState({ broken: false })} />;
  }
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
