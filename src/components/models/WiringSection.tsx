import type { ReactElement } from 'react';
import { useRoutes } from '@/navigation/routes';
import { placeName, portKey, stringAndRemote } from '@/services/wiring/labels';
import type { ModelFacts } from '@/services/wiring/modelFacts';
import { portOf } from '@/services/wiring/strings';
import type { Model } from '@/types/show';
import { dotted } from '@/utils/text';
import { type Fact, Facts } from '../Facts';
import { LinkRow } from '../LinkRow';
import { Section } from '../Section';
import { Text } from '../Text';

export function WiringSection({
  model: { wiring },
  facts,
}: {
  model: Model;
  facts: ModelFacts;
}): ReactElement {
  const navigation = useRoutes();
  const { controllerName, placements, before, after } = facts;
  const openController = (name: string, port?: string): void =>
    navigation.push('Controller', { name, port });
  const settings: Fact[] = [
    ['Protocol', wiring.protocol],
    portOf(wiring)?.kind === 'serial'
      ? ['DMX channel', wiring.dmxChannel]
      : ['Smart remote', wiring.smartRemote ?? 'None'],
    ['Channels set', wiring.handSetChannel === null ? 'By xLights' : 'By hand'],
  ];
  return (
    <Section title="Wiring" icon="git-commit-outline">
      {controllerName === null && (
        <Text color="quiet">
          {wiring.handSetChannel === null
            ? 'Unassigned: it is on no controller.'
            : 'Its hand-set start channel falls on no known controller.'}
        </Text>
      )}
      {controllerName !== null && placements.length === 0 && (
        <LinkRow
          icon="hardware-chip-outline"
          title={placeName(controllerName, portOf(wiring))}
          onPress={() => openController(controllerName)}
        />
      )}
      {placements.map(({ port, entry }, index) => (
        <LinkRow
          key={index}
          icon="hardware-chip-outline"
          title={placeName(port.controllerName, port)}
          note={dotted(
            `Position ${entry.position} of ${port.models.length}`,
            stringAndRemote(entry),
          )}
          onPress={() => openController(port.controllerName, portKey(port))}
        />
      ))}
      {before !== null && (
        <LinkRow
          icon="arrow-up"
          title={before}
          note="Before it on the cable"
          onPress={() => navigation.push('Model', { name: before })}
        />
      )}
      {after !== null && (
        <LinkRow
          icon="arrow-down"
          title={after}
          note="After it on the cable"
          onPress={() => navigation.push('Model', { name: after })}
        />
      )}
      {wiring.port !== null && <Facts facts={settings} />}
    </Section>
  );
}
