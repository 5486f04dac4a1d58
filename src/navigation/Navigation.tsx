import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type NavigationAction, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { Platform } from 'react-native';

import { linking } from '@/platform/linking';
import { dismissSheet, isAsking } from '@/shell/sheet';
import { changeToastWithScreen } from '@/shell/toast';
import { WorkspaceContext } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { StackRoutes, TabRoutes } from '@/types/routes';

import { screenLayout } from './screenLayout';
import {
  CatalogueScreen,
  DocumentsScreen,
  EditorScreen,
  PreviewScreen,
  SampleScreen,
  SettingsScreen,
} from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.color.page } };

const stackOptions = {
  headerShown: false,
  // Under a card, a browser would throw away the layout of the screen below; `screenLayout` hides it instead.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function clearOverlays() {
  dismissSheet();
  changeToastWithScreen();
}

/** A browser's Back closes a sheet and stays, as Android's does. */
const stackListeners = {
  beforeRemove(event: { data: { action: NavigationAction }; preventDefault(): void }) {
    if (!isAsking() || !['GO_BACK', 'RESET'].includes(event.data.action.type)) return;
    event.preventDefault();
    dismissSheet();
  },
};

function Tabs() {
  // 내 서류 gets ready behind the catalogue as soon as the database is open.
  const starting = !useContext(WorkspaceContext);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} options={{ lazy: starting }} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={clearOverlays}
    >
      <Stack.Navigator
        screenOptions={stackOptions}
        screenListeners={stackListeners}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Sample" component={SampleScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
