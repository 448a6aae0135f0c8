import type { ReactElement } from 'react';
import { describeOldVersion, supportFor } from '@/utils/version';
import { Notice } from '../Notice';

export function VersionNotice({ version }: { version: string | null }): ReactElement | null {
  if (version === null || supportFor(version) === 'full') return null;
  const isReadable = supportFor(version) === 'readOnly';
  return (
    <Notice
      tone={isReadable ? 'warn' : 'bad'}
      title={isReadable ? 'Editing is off: this xLights is too old' : 'This xLights is too old'}
      lines={[describeOldVersion(version)]}
    />
  );
}
