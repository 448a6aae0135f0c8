import { z } from 'zod';
import { MAX_MODELS } from '@/constants/limits';
import type { Model, ModelGroup, Wiring } from '@/types/show';
import { DesktopError, itemName } from '@/utils/failure';
import { remoteLetter } from '@/utils/protocols';
import { parseReply } from './parseReply';

type Attributes = Record<string, string | undefined>;

const UNASSIGNED = 'No Controller';
const MAX_STRINGS = 1024;

/** Kinds that are one string on one port, however many arches, canes or channels they have. */
const ONE_STRING = /^(Arches|Candy Canes|Channel Block|Dmx.*|Image|Label|Window Frame)$/i;
const STRING_COUNT_KEYS = new Map([
  ['Custom', 'CustomStrings'],
  ['Poly Line', 'PolyStrings'],
  ['MultiPoint', 'MultiStrings'],
  ['Cube', 'Strings'],
]);

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isText = (value: unknown): boolean => typeof value === 'string';

/** z.record would check and copy each value alone, and a show has a hundred thousand of them. */
const attributesReply = z.custom<Attributes & { ControllerConnection?: Attributes }>(
  (reply) =>
    isRecord(reply) &&
    Boolean(reply.name) &&
    Object.entries(reply).every(([key, value]) =>
      key === 'ControllerConnection'
        ? isRecord(value) && Object.values(value).every(isText)
        : isText(value),
    ),
);

function readAttributes(body: string, what: string): { own: Attributes; connection: Attributes } {
  const { ControllerConnection = {}, ...own } = parseReply(attributesReply, body, what);
  return { own, connection: ControllerConnection };
}

function positive(text: string | undefined): number | null {
  const value = Number(text);
  return Number.isInteger(value) && value > 0 ? value : null;
}

function countStrings(own: Attributes, connection: Attributes): number {
  const type = own.DisplayAs ?? '';
  if (ONE_STRING.test(type)) return 1;
  const key = STRING_COUNT_KEYS.get(type);
  const strings = positive(key ? own[key] : (own.NumStrings ?? own.parm1)) ?? 1;
  const stringsPerPort = positive(connection.ts) ?? 1;
  return Math.min(MAX_STRINGS, Math.max(1, Math.floor(strings / stringsPerPort)));
}

function toWiring(own: Attributes, connection: Attributes): Wiring {
  const remote = positive(connection.SmartRemote);
  const link = own.ModelChain === 'Beginning' ? '' : own.ModelChain?.replace(/^>/, '');
  return {
    controllerName: own.Controller === UNASSIGNED ? null : own.Controller || null,
    handSetChannel: own.Controller ? null : (own.StartChannel ?? ''),
    port: positive(connection.Port),
    protocol: connection.Protocol || null,
    smartRemote: remote === null ? null : remoteLetter(remote),
    cascadeRemotes: positive(connection.SRMaxCascade) ?? 1,
    cascadeOnPort: connection.SRCascadeOnPort?.toLowerCase() === 'true',
    dmxChannel: positive(connection.channel),
    chainAfter: link || null,
  };
}

/** Attributes that have a field of their own in Model. */
const SHOWN_ELSEWHERE = new Set([
  ...['name', 'DisplayAs', 'StartChannel', 'LayoutGroup', 'StringType', 'Controller'],
  ...['ModelChain', 'Port', 'Protocol', 'SmartRemote', 'channel'],
]);

export function parseModel(body: string, name: string): Model {
  const { own, connection } = readAttributes(body, itemName('model', name));
  const extra: Record<string, string> = {};
  for (const attributes of [own, connection]) {
    for (const key in attributes) if (!SHOWN_ELSEWHERE.has(key)) extra[key] = attributes[key] ?? '';
  }
  return {
    name,
    type: own.DisplayAs ?? null,
    startChannel: own.StartChannel ?? null,
    layoutGroup: own.LayoutGroup ?? null,
    stringType: own.StringType ?? null,
    strings: countStrings(own, connection),
    transparency: positive(own.Transparency) ?? 0,
    isShadow: own.ShadowModelFor !== undefined,
    wiring: toWiring(own, connection),
    extra,
  };
}

export function parseGroup(body: string, name: string): ModelGroup {
  const { own } = readAttributes(body, itemName('group', name));
  const members = (own.models ?? '').split(',').map((member) => member.trim());
  return { name, members: members.filter(Boolean), layoutGroup: own.LayoutGroup ?? null };
}

export function parseNames(body: string, what: string): string[] {
  const names = parseReply(z.array(z.string()), body, what);
  if (names.length > MAX_MODELS) {
    throw new DesktopError({ kind: 'showTooLarge', models: names.length });
  }
  return names;
}
