import type { PropsWithChildren, ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Diagnosis } from '@/services/device/diagnose';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  problem: Diagnosis;
  footnote?: string;
}

export function LinkNotice({
  problem: { kind, message },
  footnote,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const isDenied = kind === 'denied';
  return (
    <Notice
      tone={kind === 'offline' ? 'warn' : 'bad'}
      lines={footnote ? [message, footnote] : [message]}
      isAlert
    >
      {(isDenied || children) && (
        <>
          {isDenied && (
            <Button
              label="Open system settings"
              icon="settings"
              kind="primary"
              onPress={() => void Linking.openSettings()}
            />
          )}
          {children}
        </>
      )}
    </Notice>
  );
}
