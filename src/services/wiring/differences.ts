import type { Difference } from '@/types/edit';
import type { Wiring, WiringField } from '@/types/show';
import { sameProtocol } from '@/utils/protocols';
import { portOf } from './strings';

/** The order of writing: each field may reset those after it, never one before. */
export const WIRING_FIELDS: readonly WiringField[] = [
  'controllerName',
  'handSetChannel',
  'port',
  'protocol',
  'smartRemote',
  'cascadeRemotes',
  'cascadeOnPort',
  'dmxChannel',
  'chainAfter',
];

/** Whether a field is not as wanted. Fields that mean nothing for `wanted` never differ. */
export function differs(field: WiringField, actual: Wiring, wanted: Wiring): boolean {
  const kind = portOf(wanted)?.kind;
  const isOff = actual[field] !== wanted[field];
  switch (field) {
    case 'controllerName':
      return isOff || (actual.handSetChannel === null) !== (wanted.handSetChannel === null);
    case 'handSetChannel':
      return isOff && wanted.handSetChannel !== null;
    case 'port':
      return isOff;
    case 'protocol':
      return (
        wanted.port !== null &&
        wanted.protocol !== null &&
        !sameProtocol(actual.protocol, wanted.protocol)
      );
    case 'smartRemote':
      // xLights keeps a remote through a change to a serial or matrix protocol.
      return isOff && wanted.port !== null;
    case 'cascadeRemotes':
    case 'cascadeOnPort':
      return isOff && kind === 'pixel' && wanted.smartRemote !== null;
    case 'dmxChannel':
      return isOff && kind === 'serial' && wanted.dmxChannel !== null;
    case 'chainAfter':
      return isOff && wanted.port !== null && wanted.controllerName !== null;
  }
}

export const differences = (model: string, actual: Wiring, wanted: Wiring): Difference[] =>
  WIRING_FIELDS.filter((field) => differs(field, actual, wanted)).map((field) => ({
    model,
    field,
    actual,
    wanted,
  }));

export const sameWiring = (actual: Wiring, wanted: Wiring): boolean =>
  !WIRING_FIELDS.some((field) => differs(field, actual, wanted));

function describeField(field: WiringField, wiring: Wiring): string {
  switch (field) {
    case 'controllerName':
      if (wiring.controllerName !== null) return `on ${wiring.controllerName}`;
      return wiring.handSetChannel === null ? 'unassigned' : 'on a hand-set start channel';
    case 'handSetChannel':
      return `on start channel ${wiring.handSetChannel ?? 'automatic'}`;
    case 'port':
      return wiring.port === null ? 'on no port' : `on port ${wiring.port}`;
    case 'protocol':
      return `on ${wiring.protocol ?? 'no protocol'}`;
    case 'smartRemote':
      return wiring.smartRemote === null ? 'on no remote' : `on remote ${wiring.smartRemote}`;
    case 'cascadeRemotes':
      return `spread over ${wiring.cascadeRemotes} remotes`;
    case 'cascadeOnPort':
      return wiring.cascadeOnPort ? 'cascading on its port' : 'cascading across ports';
    case 'dmxChannel':
      return `on DMX channel ${wiring.dmxChannel ?? 'none'}`;
    case 'chainAfter':
      return wiring.chainAfter === null ? 'at the beginning' : `after ${wiring.chainAfter}`;
  }
}

/** `Arch 2 is on port 1, not on port 3` */
export const describeDifference = ({ model, field, actual, wanted }: Difference): string =>
  `${model} is ${describeField(field, actual)}, not ${describeField(field, wanted)}`;

/** `Arch 2 on port 3` */
export const describeSetting = (model: string, field: WiringField, wiring: Wiring): string =>
  `${model} ${describeField(field, wiring)}`;
