import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { Dialogs } from '@/components/Dialogs';
import { APP_NAME } from '@/constants/messages';
import { DARK } from '@/constants/theme';
import { useOpenShowKey } from '@/hooks/useOpenShowKey';
import { usePalette } from '@/hooks/usePalette';
import { ChainRepairScreen } from '@/screens/ChainRepairScreen';
import { ConnectScreen } from '@/screens/ConnectScreen';
import { ControllerWebScreen } from '@/screens/ControllerWebScreen';
import { ModelEditScreen } from '@/screens/ModelEditScreen';
import { UploadsScreen } from '@/screens/UploadsScreen';
import type { Routes } from './routes';
import { screenLayout } from './screenLayout';
import { TabsNavigator } from './TabsNavigator';

const Stack = createNativeStackNavigator<Routes>();

/** Makes a browser's Back button work, while nothing of the show goes into its address bar. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const DOCUMENT_TITLE = { formatter: () => APP_NAME };

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const showKey = useOpenShowKey();
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  const base = palette === DARK ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: palette.page } };
  // A new key closes every screen, so nothing of another desktop or show stays open.
  return (
    <NavigationContainer
      key={showKey}
      theme={theme}
      linking={BROWSER_HISTORY}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {showKey !== null && (
          <>
            <Stack.Screen name="Tabs" component={TabsNavigator} />
            <Stack.Screen name="ModelEdit" component={ModelEditScreen} />
            <Stack.Screen name="ChainRepair" component={ChainRepairScreen} />
            <Stack.Screen name="ControllerWeb" component={ControllerWebScreen} />
            <Stack.Screen name="Uploads" component={UploadsScreen} />
          </>
        )}
        <Stack.Screen name="Connect" component={ConnectScreen} />
      </Stack.Navigator>
      <Dialogs />
    </NavigationContainer>
  );
}
