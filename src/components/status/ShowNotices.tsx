import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDesktopVersion, useSupport } from '@/hooks/useLink';
import { listOf } from '@/utils/text';
import { Notice } from '../Notice';
import { VersionNotice } from './VersionNotice';

const MAX_NAMED = 5;

/** Heads a list with whatever limits the whole show. */
export function ShowNotices({
  unreadable,
}: {
  unreadable: readonly string[];
}): ReactElement | null {
  const version = useDesktopVersion();
  const isOld = (useSupport() ?? 'full') !== 'full';
  if (!isOld && unreadable.length === 0) return null;
  const rest = unreadable.length - MAX_NAMED;
  const named = listOf([...unreadable.slice(0, MAX_NAMED), ...(rest > 0 ? [`${rest} more`] : [])]);
  return (
    <View className="gap-2 pb-2">
      <VersionNotice version={version} />
      {unreadable.length > 0 && (
        <Notice tone="warn" lines={[`Couldn't read ${named}. The rest of the show is here.`]} />
      )}
    </View>
  );
}
