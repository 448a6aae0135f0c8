import './global.css';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Recoverable } from '@/components/Recoverable';
import { Toasts } from '@/components/Toasts';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { NetworkProvider } from '@/contexts/NetworkContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { RootNavigator } from '@/navigation/RootNavigator';

export default function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    Montserrat_400Regular,
    Montserrat_600SemiBold,
    ...Ionicons.font,
  });
  // Show networks often have no internet, which must not pause anything.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );
  if (!hasFonts && !fontError) return null;
  return (
    <GestureHandlerRootView role="main" style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Recoverable>
          <QueryClientProvider client={queries}>
            <NetworkProvider>
              <SettingsProvider>
                <SessionProvider>
                  <ConfirmProvider>
                    <ActionSheetProvider>
                      <RootNavigator />
                    </ActionSheetProvider>
                  </ConfirmProvider>
                </SessionProvider>
              </SettingsProvider>
            </NetworkProvider>
          </QueryClientProvider>
        </Recoverable>
        <Toasts />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
