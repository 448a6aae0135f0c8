import type { ModelEdit } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { groupBy } from '@/utils/collections';

// Judges a move from whole reads before and after. It shares no rule with the planner.

/** A round trip through xLights changes the last digit of some positions and scales. */
const rounded = (extra: Model['extra']): string[] =>
  Object.entries(extra).map(
    ([key, value]) => `${key}=${/^-?\d+\.\d+$/.test(value) ? Number(value).toPrecision(4) : value}`,
  );

function describe({ wiring, transparency, layoutGroup, extra }: Model, withLink: boolean): string {
  const { chainAfter, protocol, ...rest } = wiring;
  return JSON.stringify([
    rest,
    protocol?.toLowerCase(),
    withLink && chainAfter,
    transparency,
    layoutGroup,
    rounded(extra),
  ]);
}

function altered(before: Show, after: Show, withLinks: boolean, except?: string): string[] {
  return [...before.models.values()].flatMap((was) => {
    const is = after.models.get(was.name);
    const [then, now] = [describe(was, withLinks), is && describe(is, withLinks)];
    return was.name === except || then === now
      ? []
      : [`${was.name} changed from ${then} to ${now}`];
  });
}

/** What differs between two reads that should show the same wiring. */
export const auditUnchanged = (before: Show, after: Show): string[] => altered(before, after, true);

/** Each chain's models in the order of their channels. */
function cables(show: Show): Model[][] {
  const channel = ({ startChannel }: Model): number => Number(startChannel?.split(':').at(-1));
  const chains = groupBy(
    show.models.values(),
    ({ wiring: { controllerName, port, protocol, smartRemote, dmxChannel } }) =>
      controllerName && port && protocol && !dmxChannel && !protocol.startsWith('LED')
        ? JSON.stringify([controllerName, port, protocol.toLowerCase(), smartRemote])
        : null,
  );
  return [...chains.values()].map((chain) => chain.sort((a, b) => channel(a) - channel(b)));
}

const isWhole = (cable: Model[]): boolean =>
  cable.every(({ wiring }, index) => wiring.chainAfter === (cable[index - 1]?.name ?? null));

function auditChains(before: Show, after: Show, moved: string): string[] {
  const others = (cable: Model[]): string =>
    cable.flatMap(({ name }) => (name === moved ? [] : name)).join(' > ');
  const whole = new Set(cables(after).filter(isWhole).map(others));
  return cables(before)
    .filter(isWhole)
    .map(others)
    .filter((order) => order !== '' && !whole.has(order))
    .map((order) => `The chain ${order} is broken or reordered`);
}

function auditMoved(before: Show, after: Show, draft: ModelEdit): string[] {
  const { modelName: name, port } = draft;
  const [was, is] = [before.models.get(name), after.models.get(name)];
  const entry = after.portMaps
    .get(draft.controllerName ?? '')
    ?.find(({ kind, number }) => kind === port?.kind && number === port.number)
    ?.entries.find(({ label }) => label === name || label === `${name}-str-1`);
  const isHandSet = is?.wiring.handSetChannel !== null;
  const expectations = {
    'its port map entry': entry !== undefined,
    'its remote': port?.kind !== 'pixel' || entry?.smartRemote === draft.smartRemote,
    'its protocol': is?.wiring.protocol?.toLowerCase() === draft.protocol?.toLowerCase(),
    'its start channel': isHandSet || is?.startChannel?.startsWith(`!${draft.controllerName}:`),
    'its transparency': is?.transparency === was?.transparency,
    'its hand-set channel': !isHandSet || is?.startChannel === was?.startChannel,
    'its DMX channel':
      isHandSet || port?.kind !== 'serial' || String(is?.wiring.dmxChannel) === draft.dmxChannel,
    'its link': isHandSet || port?.kind === 'serial' || is?.wiring.chainAfter === draft.chainAfter,
  };
  return Object.entries(expectations).flatMap(([what, holds]) =>
    holds ? [] : `${name}: ${what} is wrong`,
  );
}

/** What is wrong after a move that was reported as done. */
export const auditMove = (before: Show, after: Show, draft: ModelEdit): string[] => [
  ...auditMoved(before, after, draft),
  ...altered(before, after, false, draft.modelName),
  ...auditChains(before, after, draft.modelName),
];
