import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import Toasts from './src/components/Toasts';
import { fallSilent } from './src/context/lifecycle';
import { createSketchbook } from './src/context/sketchbook';
import { SketchbookProvider } from './src/context/SketchbookContext';
import AppNavigator from './src/navigation/AppNavigator';
import type { Services } from './src/services/services';
import { makeStyles } from './src/theme/makeStyles';
import { useAppearance } from './src/theme/palette';

export default function App({ services }: { services: Services }) {
  const [sketchbook] = useState(() => createSketchbook(services));
  const appearance = useAppearance();
  const styles = useStyles();

  return (
    <GestureHandlerRootView style={styles.app}>
      <SketchbookProvider sketchbook={sketchbook}>
        <SafeAreaProvider>
          <ErrorBoundary onError={() => fallSilent(sketchbook)}>
            <StatusBar
              barStyle={
                appearance === 'dark' ? 'light-content' : 'dark-content'
              }
            />
            <AppNavigator />
            <Toasts />
          </ErrorBoundary>
        </SafeAreaProvider>
      </SketchbookProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(palette => ({
  app: { flex: 1, backgroundColor: palette.page },
}));
