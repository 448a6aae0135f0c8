import { memo, type ReactElement } from 'react';
import { useRoutes } from '@/navigation/routes';
import type { RowContent } from '@/services/session/rows';
import { Badge } from '../Badge';
import { Card, LinkCard } from '../Card';
import { Text } from '../Text';

/** A model, group or member in a list. It keeps its height while its details are being read. */
export const ModelRow = memo(function ModelRow({
  title,
  screen,
  target,
  first,
  second,
  isRead,
  hasProblem,
}: RowContent): ReactElement {
  const navigation = useRoutes();
  const content = (
    <>
      <Text variant="heading">{title}</Text>
      <Text color={isRead ? 'ink' : 'quiet'}>{first}</Text>
      {second !== null && <Text color="quiet">{second || ' '}</Text>}
      {hasProblem && <Badge tone="warn" label="Has a problem" />}
    </>
  );
  if (screen === null) return <Card testID="row">{content}</Card>;
  return (
    <LinkCard
      testID={isRead ? 'row' : 'unread-row'}
      onPress={() => navigation.push(screen, { name: target })}
    >
      {content}
    </LinkCard>
  );
});
