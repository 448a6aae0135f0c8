import type { Controller } from '@/types/show';
import { portKindOf, sameProtocol } from '@/utils/protocols';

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

/**
 * What each index sets on a controller without capabilities, as measured; 0 is no protocol. Only
 * putting a model back needs more than the first.
 */
const WITHOUT_CAPABILITIES = `,
  ws2811, apa104, apa106, cs8812, gs8202, gs8206, gs8208, ink1002, ink1003, lb1908, lpd1882,
  lx1203, p9883, sk6812, sk6813, sk6822, sm16703, sm16711, sm16712, tm1803, tm1804, tm1809,
  tm1812, tm1914, ucs1903, ucs1904, ucs1909, ucs1912, ucs2903, ucs2909, ucs2912, ucs9812,
  ws2812, ws2812b, ws2813, ws2815, ws2818, 9pdot, 9pdot (16), apa101, apa102, apa102c, hd107s,
  sk9822, apa109, sk6812rgbw, sk6818, sm16704, sm16804, ucs2904, ws2814, dm412, dmx512, ucs512,
  ws2822, ucs512c4, gece, gw6205, d705, lpd1101, lpd6803, ucs6909, ucs6912s, lpd8803, lpd8806,
  lpd8809, ucs8812, mib6020, my9221, my9291, p9813, sj1221, sm16716, sm16726, sm16714, spxl,
  spxl (16), cy3005, tls3001, tls3002, qed3001, tlc5973, tls3008, tm1814, tm1814a, tm1829,
  rm2021, ucs8903, ucs8904, ucs9812, my9231, ws2801, ws2803, rgb+, rgbw+, ucs7604, sm16825,
  dmx, dmx512, dmx-open, opendmx, dmx-pro, lor, renard, genericserial, pixelnet, pixelnet-lynx,
  pixelnet-open, Virtual Matrix, LED Panel Matrix`.split(/,\s+/);

/** They follow the plain panel protocol, from 2026.15 on. */
const PANEL_VARIANTS = ['LED Panel Matrix - Hat/Cap/Cape', 'LED Panel Matrix - ColorLight'];

/** The desktop's own list, repeats included, so that a position here is its index there. */
export const settableProtocols = (advertised: string[]): string[] =>
  advertised.filter((name) => !UNKNOWN_TO_XLIGHTS.has(name.toLowerCase()));

function desktopList(host: Controller | undefined): string[] {
  if (host?.type === 'Serial') return [host.protocol];
  const list = host?.capabilities?.protocols ?? WITHOUT_CAPABILITIES;
  return portKindOf(list.at(-1) ?? null) === 'panel' ? [...list, ...PANEL_VARIANTS] : list;
}

export function protocolIndex(host: Controller | undefined, protocol: string | null): number {
  return desktopList(host).findIndex((name) => sameProtocol(name, protocol));
}

/** How many places another release's list may be off from the one expected. */
export const MAX_DRIFT = 3;

/**
 * The step from an index that set `actual` towards the one for `wanted`. It is 0 when they are the
 * same, and when they lie so far apart that the write must have been ignored.
 */
export function correction(
  host: Controller | undefined,
  wanted: string | null,
  actual: string | null,
): number {
  const expected = protocolIndex(host, wanted);
  const [nearest = 0] = desktopList(host)
    .flatMap((name, index) => (sameProtocol(name, actual) ? expected - index : []))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return Math.abs(nearest) > MAX_DRIFT ? 0 : Math.sign(nearest);
}
