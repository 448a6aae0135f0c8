import type { Capabilities, Controller, Model } from '../show/types';
import {
  OFFERED_WITHOUT_CAPABILITIES,
  PANELS,
  PIXEL_FAMILIES,
  PWM,
  SERIAL_FAMILIES,
  VIRTUAL_MATRIX,
} from './protocolNames';

export type PortKind = 'pixel' | 'serial' | 'virtualMatrix' | 'panel' | 'pwm';

const PIXEL_NAMES = new Set(['', ...PIXEL_FAMILIES.flat()]);
const SERIAL_NAMES = new Set(SERIAL_FAMILIES.flat());

export const isPixelName = (protocol: string): boolean => PIXEL_NAMES.has(protocol.toLowerCase());
const isSerialName = (protocol: string): boolean => SERIAL_NAMES.has(protocol.toLowerCase());

/** The kind of port a model is on. An unknown or empty protocol counts as pixels. */
export function portKindOf({ port, protocol }: Model): PortKind | undefined {
  if (port === 0) return undefined;
  if (isSerialName(protocol)) return 'serial';
  if (protocol === VIRTUAL_MATRIX) return 'virtualMatrix';
  if (PANELS.includes(protocol)) return 'panel';
  return protocol === PWM ? 'pwm' : 'pixel';
}

/** The list that a protocol index points into. */
export function offeredProtocols(controller?: Controller): string[] {
  if (controller?.type === 'Serial') return [controller.protocol];
  if (!controller?.capabilities) return OFFERED_WITHOUT_CAPABILITIES;
  return advertisedProtocols(controller.capabilities).filter(
    (name) =>
      isPixelName(name) || isSerialName(name) || name === VIRTUAL_MATRIX || PANELS.includes(name),
  );
}

export function defaultProtocol(controller?: Controller): string {
  if (!controller?.capabilities) return 'ws2811';
  return advertisedProtocols(controller.capabilities)[0] ?? '';
}

/** The protocol itself where the controller offers it, else an equivalent, else none. */
export function protocolKeptOn(controller: Controller | undefined, protocol: string): string {
  if (controller?.type === 'Serial') return protocol;
  const lowerCase = protocol.toLowerCase();
  const offered = offeredProtocols(controller);
  if (offered.includes(protocol) || offered.includes(lowerCase)) return protocol;
  if (!controller?.capabilities) return '';
  const advertised = advertisedProtocols(controller.capabilities);
  // Letter case is forgiven for serial protocols only.
  const families =
    isPixelName(protocol) && protocol === lowerCase ? PIXEL_FAMILIES : SERIAL_FAMILIES;
  const equivalents = families.filter((family) => family.includes(lowerCase)).flat();
  return [protocol, lowerCase, ...equivalents].find((name) => advertised.includes(name)) ?? '';
}

function advertisedProtocols(capabilities: Capabilities): string[] {
  return [
    ...capabilities.pixelProtocols,
    ...capabilities.serialProtocols,
    ...(capabilities.virtualMatrix ? [VIRTUAL_MATRIX] : []),
    ...(capabilities.panels ? PANELS : []),
  ];
}
