import type { Controller } from '@/types/show';
import { DEFAULT_PIXEL_PROTOCOL, portKindOf, sameProtocol } from '@/utils/protocols';

/** Names that controllers advertise but xLights leaves out of its own list. */
const UNKNOWN_TO_XLIGHTS = new Set([
  'ccb',
  'ccr',
  'mb16020',
  'mbi6020',
  'qed3110',
  'sm16825 16 bit',
  'twinkly',
  'ucs8903 16 bit',
  'ucs8904 16 bit',
  'ws2811 slow',
]);

/** Without capabilities the desktop's list opens with a blank, then the default. */
const WITHOUT_CAPABILITIES = ['', DEFAULT_PIXEL_PROTOCOL];

/** They follow the plain panel protocol, from 2026.15 on. */
const PANEL_VARIANTS = ['LED Panel Matrix - Hat/Cap/Cape', 'LED Panel Matrix - ColorLight'];

/** The desktop's own list, repeats included, so that a position here is its index there. */
export const settableProtocols = (advertised: string[]): string[] =>
  advertised.filter((name) => !UNKNOWN_TO_XLIGHTS.has(name.toLowerCase()));

function desktopList(host: Controller | undefined): string[] {
  const list = host?.capabilities?.protocols ?? WITHOUT_CAPABILITIES;
  return portKindOf(list.at(-1) ?? null) === 'panel' ? [...list, ...PANEL_VARIANTS] : list;
}

export function protocolIndex(host: Controller | undefined, protocol: string | null): number {
  return desktopList(host).findIndex((name) => sameProtocol(name, protocol));
}
