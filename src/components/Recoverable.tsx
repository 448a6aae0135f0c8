import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { messageOf } from '@/utils/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Turns a rendering error into a way back. */
export const Recoverable = ({
  onBack,
  children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactElement => (
  <ErrorBoundary
    fallbackRender={({ error, resetErrorBoundary }) => (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="bug-outline"
          title="This screen couldn't be shown."
          advice={messageOf(error)}
        >
          {onBack && <Button label="Go back" icon="arrow-back" onPress={onBack} />}
          <Button label="Try again" icon="refresh" kind="primary" onPress={resetErrorBoundary} />
        </EmptyState>
      </View>
    )}
  >
    {children}
  </ErrorBoundary>
);
