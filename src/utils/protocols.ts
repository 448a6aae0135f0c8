import type { PortKind } from '@/types/show';

/** What xLights gives a model on a controller that it knows nothing about. */
export const DEFAULT_PIXEL_PROTOCOL = 'ws2811';

const SERIAL = /^(dmx|dmx512|dmx-open|opendmx|dmx-pro|lor|renard|genericserial|pixelnet(-\w+)?)$/i;

export const sameProtocol = (a: string | null, b: string | null): boolean =>
  a?.toLowerCase() === b?.toLowerCase();

/** Null for PWM, whose ports xLights does not report. Unknown names count as pixels, as there. */
export function portKindOf(protocol: string | null): PortKind | null {
  if (protocol === null) return 'pixel';
  if (SERIAL.test(protocol)) return 'serial';
  if (protocol.startsWith('LED Panel Matrix')) return 'panel';
  if (protocol === 'Virtual Matrix') return 'virtualMatrix';
  return protocol === 'PWM' ? null : 'pixel';
}

export const remoteLetter = (number: number): string => String.fromCharCode(64 + number);
export const remoteNumber = (letter: string): number => letter.charCodeAt(0) - 64;
