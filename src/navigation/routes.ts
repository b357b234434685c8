import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Capture: undefined;
  Play: undefined;
  Library: undefined;
  Metronome: undefined;
  Tuner: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Grid: { ideaId: string };
  Upgrade: undefined;
  Settings: undefined;
  UsbGuide: undefined;
  About: undefined;
};
