import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useRoutes } from '@/navigation/routes';
import type { Problem } from '@/services/wiring/checks';
import { portKey, portTitle, stringAndRemote } from '@/services/wiring/labels';
import type { ChainEntry, Port } from '@/services/wiring/ports';
import { isSame } from '@/utils/collections';
import { dotted, plural } from '@/utils/text';
import { Badge } from '../Badge';
import { CableLink, Socket } from '../Cable';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProblemNotices } from '../status/ProblemNotices';
import { Text } from '../Text';

function Entry({ entry, canEdit }: { entry: ChainEntry; canEdit: boolean }): ReactElement {
  const navigation = useRoutes();
  const { modelName: name, startChannel, listed } = entry;
  const place = stringAndRemote(entry);
  return (
    <>
      <Pressable
        role="button"
        testID="chain-entry"
        onPress={() => navigation.push('Model', { name })}
        className="min-h-12 flex-1 justify-center py-1 active:opacity-70"
      >
        <Text variant="heading">{name}</Text>
        {place !== '' && (
          <Text variant="tag" color="accent">
            {place}
          </Text>
        )}
        <Text color="quiet">
          {dotted(
            startChannel !== null && `Start ${startChannel}`,
            listed && plural(listed.channels, 'channel'),
          )}
        </Text>
        {!listed && <Badge tone="warn" label="Left out of the port map" />}
      </Pressable>
      {canEdit && (
        <IconButton
          label={`Move ${name}`}
          icon="swap-horizontal"
          onPress={() => navigation.navigate('ModelEdit', { name })}
        />
      )}
    </>
  );
}

interface Props {
  port: Port;
  problems: Problem[];
  canEdit: boolean;
}

function Cable({ port, problems, canEdit }: Props): ReactElement {
  const { number, models, pixels, protocols } = port;
  const head = { number, title: portTitle(port) };
  if (models.length === 0) {
    return (
      <View testID={`port ${portKey(port)}`} className="px-[14px]">
        <Socket {...head} note="Unused" isUsed={false} />
      </View>
    );
  }
  return (
    <Card testID={`port ${portKey(port)}`}>
      <View>
        <Socket
          {...head}
          note={dotted(...protocols, pixels !== null && plural(pixels, 'pixel'))}
          isUsed
        />
        {models.map((entry, index) => (
          <CableLink
            key={index}
            position={entry.position}
            isLast={index === models.length - 1}
            look={entry.listed ? 'lit' : 'dark'}
          >
            <Entry entry={entry} canEdit={canEdit} />
          </CableLink>
        ))}
      </View>
      {problems.length > 0 && <ProblemNotices problems={problems} />}
    </Card>
  );
}

/** Ports are worked out anew for each snapshot, so they are compared by what they say. */
export const PortCard = memo(Cable, isSame);
