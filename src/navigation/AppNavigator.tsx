import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayHost } from '../components/Overlay';
import AboutScreen from '../screens/AboutScreen';
import CaptureScreen from '../screens/CaptureScreen';
import GridScreen from '../screens/GridScreen';
import LibraryScreen from '../screens/LibraryScreen';
import MetronomeScreen from '../screens/MetronomeScreen';
import PlayScreen from '../screens/PlayScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TunerScreen from '../screens/TunerScreen';
import UpgradeScreen from '../screens/UpgradeScreen';
import UsbGuideScreen from '../screens/UsbGuideScreen';
import { PALETTES, useAppearance } from '../theme/palette';
import type { RootStackParamList, TabParamList } from './routes';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

// Screens draw their own headers, so the navigators need only the page colour.
const THEMES = {
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: PALETTES.dark.page },
  },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.page },
  },
};

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Play" component={PlayScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Metronome" component={MetronomeScreen} />
      <Tab.Screen name="Tuner" component={TunerScreen} />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  return (
    <NavigationContainer theme={THEMES[useAppearance()]}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {/* On the grid a sideways swipe scrolls the notes; it must not go back. */}
          <Stack.Screen
            name="Grid"
            component={GridScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="Upgrade"
            component={UpgradeScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="UsbGuide" component={UsbGuideScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
