import { type ReactElement, useState } from 'react';
import { WebView } from 'react-native-webview';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { WEB_UI_UNREACHABLE } from '@/constants/messages';
import type { ScreenProps } from '@/navigation/routes';

export function ControllerWebScreen({
  navigation,
  route,
}: ScreenProps<'ControllerWeb'>): ReactElement {
  const { name, url } = route.params;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen title={name} onBack={navigation.goBack} showsLink={false}>
      {hasFailed ? (
        <EmptyState
          icon="globe-outline"
          title={WEB_UI_UNREACHABLE}
          advice={`Nothing answered at ${url}. Check the controller's power and cable.`}
        >
          <Button
            label="Try again"
            icon="refresh"
            kind="primary"
            onPress={() => setHasFailed(false)}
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
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
