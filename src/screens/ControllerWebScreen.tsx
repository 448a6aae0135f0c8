import { type ReactElement, useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { WEB_UI_UNREACHABLE } from '@/constants/messages';
import { useSettings } from '@/contexts/SettingsContext';
import type { ScreenProps } from '@/navigation/routes';

/** Web views report a tenth before anything has arrived. */
const FIRST_BYTES = 0.15;

export function ControllerWebScreen({
  navigation,
  route,
}: ScreenProps<'ControllerWeb'>): ReactElement {
  const { name, url } = route.params;
  const { timeoutSeconds } = useSettings();
  const [phase, setPhase] = useState<'asking' | 'answered' | 'failed'>('asking');
  // Left alone, a web view waits a minute or more for a controller that is off.
  useEffect(() => {
    if (phase !== 'asking') return;
    const timer = setTimeout(() => setPhase('failed'), timeoutSeconds * 1000);
    return () => clearTimeout(timer);
  }, [phase, timeoutSeconds]);
  const noteAnswer = (): void => setPhase((now) => (now === 'asking' ? 'answered' : now));

  return (
    <Screen title={name} onBack={navigation.goBack} showsLink={false}>
      {phase === 'failed' ? (
        <EmptyState
          icon="globe-outline"
          title={WEB_UI_UNREACHABLE}
          advice={`Nothing answered at ${url}. Check the controller's power and cable.`}
        >
          <Button
            label="Try again"
            icon="refresh"
            kind="primary"
            onPress={() => setPhase('asking')}
          />
        </EmptyState>
      ) : (
        <WebView
          testID="web-ui"
          source={{ uri: url }}
          startInLoadingState
          allowsBackForwardNavigationGestures
          setSupportMultipleWindows={false}
          // Links that miss the whitelist would open in another app, so they are refused here.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={(request) => /^(http:|about:)/.test(request.url)}
          fraudulentWebsiteWarningEnabled={false}
          onLoad={noteAnswer}
          onLoadProgress={({ nativeEvent }) => nativeEvent.progress > FIRST_BYTES && noteAnswer()}
          onError={() => setPhase('failed')}
        />
      )}
    </Screen>
  );
}
