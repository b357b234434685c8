import type { RootStackParamList } from './routes';

// Types `useNavigation` everywhere, so that no view imports the navigator.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
