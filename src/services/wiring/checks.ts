import type { PortRef } from '@/types/edit';
import type { Controller, Model, Show } from '@/types/show';
import { groupBy, unique } from '@/utils/collections';
import { remoteNumber } from '@/utils/protocols';
import { inNaturalOrder, listOf, plural } from '@/utils/text';
import { type ChainFault, chainKey, isChained, linksOf, modelsOn, walkChain } from './chains';
import { portName, samePort } from './labels';
import { listingsOn } from './listings';
import { directAmongRemotes } from './mixes';
import { sharersOf } from './outputs';
import { supportsProtocol } from './plan';
import { type ChainEntry, type Port, portCount, portsOf } from './ports';
import { portOf } from './strings';

export interface Problem {
  kind:
    | ChainFault['kind']
    | 'leftOut'
    | 'overlap'
    | 'gap'
    | 'mixedProtocols'
    | 'mixedRemotes'
    | 'noSuchPort'
    | 'noSuchProtocol'
    | 'noSuchRemote'
    | 'noPort'
    | 'sharedAddress';
  /** Null for a problem of the controller as a whole. */
  port: PortRef | null;
  models: string[];
  /** One sentence on what it does to the lights. */
  message: string;
  /** A model of the chain, where relinking that chain would mend it. */
  repairFrom?: string;
}

type PortProblem = Omit<Problem, 'port'>;

const namesOf = (entries: ChainEntry[]): string[] =>
  unique(entries.map(({ modelName }) => modelName));

function describeFault(fault: ChainFault): string {
  const models = listOf(inNaturalOrder(fault.models));
  switch (fault.kind) {
    case 'beginnings':
      return `${models} each begin this chain, so they get the same channels and only one is uploaded.`;
    case 'fork':
      return `${models} each follow ${fault.after}, so all but one fall onto other models' channels.`;
    case 'loop':
      return `The links of ${models} run in a loop, so they get channels in no set order.`;
    case 'missingLink':
      return `The link from ${models} to ${fault.after} leads off this chain, so xLights will move it onto the first model's channels.`;
  }
}

function chainProblems(models: Model[]): Problem[] {
  const chains = groupBy(models, ({ wiring }) => (isChained(wiring) ? chainKey(wiring) : null));
  return [...chains.values()].flatMap((members) =>
    walkChain(linksOf(members)).faults.map((fault) => ({
      kind: fault.kind,
      port: members[0] ? portOf(members[0].wiring) : null,
      models: fault.models,
      message: describeFault(fault),
      repairFrom: fault.models[0],
    })),
  );
}

/** A model that is meant to mirror another shares its channels on purpose. */
function mirrors(model: Model | undefined): boolean {
  const typed = model?.wiring.handSetChannel;
  return typeof typed === 'string' && (typed.startsWith('@') || model?.isShadow === true);
}

function leftOut(show: Show, port: Port, controller: Controller): PortProblem[] {
  return port.models
    .filter(({ listed, modelName }) => !listed && !mirrors(show.models.get(modelName)))
    .map(({ modelName, startChannel }) => ({
      kind: 'leftOut',
      models: [modelName],
      message:
        startChannel !== null && startChannel > controller.endChannel
          ? `${modelName} starts past the last channel of ${controller.name}, so uploads leave it out and it stays dark.`
          : `${modelName} overlaps another model's channels, so uploads leave it out and it stays dark or shows the wrong effects.`,
    }));
}

function gaps(port: Port): PortProblem[] {
  if (port.kind !== 'pixel' || port.models.some(({ listed }) => !listed)) return [];
  return [...groupBy(port.models, ({ smartRemote }) => smartRemote ?? '').values()].flatMap(
    (cable) =>
      cable.flatMap((entry, index): PortProblem[] => {
        const before = cable[index - 1];
        if (!before?.listed || !entry.listed) return [];
        const size =
          entry.listed.startChannel - before.listed.startChannel - before.listed.channels;
        const message = `A gap of ${plural(size, 'channel')} lies between ${before.modelName} and ${entry.modelName}, so ${entry.modelName} may show the wrong effects.`;
        return size > 0 ? [{ kind: 'gap', models: namesOf([before, entry]), message }] : [];
      }),
  );
}

function mixes(port: Port): PortProblem[] {
  const problems: PortProblem[] = [];
  if (port.protocols.length > 1) {
    const message = `This port mixes ${listOf(port.protocols)} but speaks only one, so some lights will flicker or stay dark.`;
    problems.push({ kind: 'mixedProtocols', models: namesOf(port.models), message });
  }
  const direct = directAmongRemotes(port.models);
  if (direct.length > 0) {
    const message = `This port feeds smart remotes but has ${listOf(namesOf(direct))} on none, so data will reach the wrong lights.`;
    problems.push({ kind: 'mixedRemotes', models: namesOf(direct), message });
  }
  return problems;
}

function beyondCapabilities(show: Show, port: Port, controller: Controller): PortProblem[] {
  const { capabilities, name } = controller;
  if (!capabilities) return [];
  const lacks = (kind: Problem['kind'], entries: ChainEntry[], what: string): PortProblem[] => {
    const models = namesOf(entries);
    const message = `${name} has no ${what}, so ${listOf(models)} can't be counted on to light.`;
    return models.length > 0 ? [{ kind, models, message }] : [];
  };
  const count = portCount(controller, port.kind);
  const isCounted = port.kind === 'pixel' || port.kind === 'serial';
  if (isCounted ? port.number > count : count === 0)
    return lacks('noSuchPort', port.models, portName(port));

  const byProtocol = groupBy(
    port.models,
    ({ modelName }) => show.models.get(modelName)?.wiring.protocol ?? null,
  );
  const byRemote = groupBy(port.models, ({ smartRemote }) => smartRemote);
  return [
    ...[...byProtocol].flatMap(([protocol, entries]) =>
      supportsProtocol(controller, protocol)
        ? []
        : lacks('noSuchProtocol', entries, `protocol ${protocol}`),
    ),
    ...[...byRemote].flatMap(([remote, entries]) =>
      remoteNumber(remote) <= capabilities.smartRemotes
        ? []
        : lacks('noSuchRemote', entries, `smart remote ${remote}`),
    ),
  ];
}

/** Within one port and remote xLights drops the overlapping model; across ports it keeps both. */
function overlapsAcrossPorts(show: Show, controller: Controller): Problem[] {
  const listings = listingsOn(show, controller.name)
    .filter(({ modelName }) => !mirrors(show.models.get(modelName)))
    .sort((a, b) => a.entry.startChannel - b.entry.startChannel);
  const problems: Problem[] = [];
  let reach = { end: 0, modelName: '' };
  for (const { modelName, port, entry } of listings) {
    if (entry.startChannel < reach.end && modelName !== reach.modelName) {
      const message = `${modelName} shares channels with ${reach.modelName}, so each shows the other's effects.`;
      problems.push({ kind: 'overlap', port, models: [modelName, reach.modelName], message });
    }
    const end = entry.startChannel + entry.channels;
    if (end > reach.end) reach = { end, modelName };
  }
  return problems;
}

function withoutPort(controller: Controller, models: Model[]): Problem[] {
  const { capabilities } = controller;
  const needsNoPort = capabilities?.protocols.length === 0;
  return models
    .filter(
      ({ wiring }) =>
        wiring.controllerName !== null &&
        (wiring.port === null || wiring.protocol === null) &&
        !needsNoPort,
    )
    .map(({ name, wiring }) => ({
      kind: 'noPort',
      port: null,
      models: [name],
      message: `${name} is assigned to ${controller.name} but has no ${wiring.port === null ? 'port' : 'protocol'}, so it gets no data.`,
    }));
}

function sharedAddress(show: Show, controller: Controller): Problem[] {
  const sharers = sharersOf(show.controllers, controller);
  const [first, ...rest] = sharers;
  if (!first || rest.every(({ isPlayer }) => isPlayer)) return [];
  const message = `${listOf(sharers.map(({ name }) => name))} share the address ${controller.ip}, so uploads from here reach only ${first.name}.`;
  return [{ kind: 'sharedAddress', port: null, models: [], message }];
}

/** `isComplete` says that every model has been read; before that, no link counts as missing. */
export function checkController(
  show: Show,
  controller: Controller,
  isComplete: boolean,
): Problem[] {
  const models = modelsOn(show, controller.name);
  const isRead = (name: string | null): boolean => name === null || show.models.has(name);
  const chains = chainProblems(models).filter(
    ({ kind, models: names }) =>
      kind !== 'missingLink' ||
      isComplete ||
      names.every((name) => isRead(show.models.get(name)?.wiring.chainAfter ?? null)),
  );
  const onPorts = portsOf(show, controller)
    .filter((port) => port.models.length > 0)
    .flatMap((port) =>
      [
        ...leftOut(show, port, controller),
        ...gaps(port),
        ...mixes(port),
        ...beyondCapabilities(show, port, controller),
      ].map((problem) => ({ ...problem, port: { kind: port.kind, number: port.number } })),
    );
  return [
    ...sharedAddress(show, controller),
    ...withoutPort(controller, models),
    ...chains,
    ...onPorts,
    ...overlapsAcrossPorts(show, controller),
  ];
}

export const problemsOnPort = (problems: Problem[], port: PortRef): Problem[] =>
  problems.filter((problem) => samePort(problem.port, port));
