import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Controller } from '@/types/show';
import { plural } from '@/utils/text';
import { Badge } from '../Badge';
import { UploadBadges } from './UploadStatus';

export const ActiveBadge = ({ controller }: { controller: Controller }): ReactElement =>
  controller.active ? (
    <Badge tone="good" label="Active" />
  ) : (
    <Badge tone="bad" icon="pause-circle" label="Inactive" />
  );

interface Props {
  controller: string;
  problemCount: number;
}

/** Whatever about a controller wants attention. Empty, and of no height, when nothing does. */
export const AttentionBadges = ({ controller, problemCount }: Props): ReactElement => (
  <View className="flex-row flex-wrap gap-1">
    {problemCount > 0 && <Badge tone="warn" label={plural(problemCount, 'problem')} />}
    <UploadBadges controller={controller} />
  </View>
);
