/**
 * The protocols that xLights 2026.15 knows, in the order of its picker. Names on one line are
 * interchangeable. A name marked `*` is only offered on a controller that advertises it.
 */
const PIXEL_CHIPS = `
  ws2811, apa104, apa106, cs8812, gs8202, gs8206, gs8208, ink1002, ink1003, lb1908, lpd1882, \
    lx1203, p9883, sk6812, sk6813, sk6822, sm16703, sm16711, sm16712, tm1803, tm1804, tm1809, \
    tm1812, tm1914, ucs1903, ucs1904, ucs1909, ucs1912, ucs2903, ucs2909, ucs2912, ucs9812, \
    ws2812, ws2812b, ws2813, ws2815, ws2818, *tm18xx, *ws281x, *gs820x, *gs8206/8
  9pdot
  9pdot (16)
  apa101, apa102, apa102c, hd107s, sk9822
  apa109, sk6812rgbw, sk6818, sm16704, sm16804, ucs2904, ws2814
  dm412
  *dmx512p, dmx512, ucs512, ws2822
  *dmx512p-4, ucs512c4
  gece
  gw6205
  d705, lpd1101, lpd6803, ucs6909, ucs6912s
  lpd8803, lpd8806, lpd8809, ucs8812
  mib6020
  my9221
  my9291
  p9813
  sj1221, *rgb+2
  sm16716, sm16726
  sm16714
  spxl
  spxl (16)
  cy3005, tls3001, tls3002, qed3001
  tlc5973
  tls3008
  tm1814, tm1814a
  tm1829
  rm2021
  ucs8903, *ucs8903 (16)
  ucs8904, *ucs8904 (16)
  ucs9812
  my9231
  ws2801, ws2803
  rgb+
  rgbw+
  ucs7604, *rgbw+2
  sm16825, *sm16825 (16)`;

const SERIAL_LINKS = `
  dmx, dmx512
  dmx-open, opendmx
  dmx-pro
  lor
  renard
  genericserial
  pixelnet
  pixelnet-lynx
  pixelnet-open`;

const linesOf = (table: string): string[][] =>
  table
    .trim()
    .split(/\n\s*/)
    .map((line) => line.split(/,\s*/));

const unmarked = (line: string[]): string[] => line.map((name) => name.replace('*', ''));

export const PIXEL_FAMILIES = linesOf(PIXEL_CHIPS).map(unmarked);
export const SERIAL_FAMILIES = linesOf(SERIAL_LINKS);

export const VIRTUAL_MATRIX = 'Virtual Matrix';
export const PANELS = [
  'LED Panel Matrix',
  'LED Panel Matrix - Hat/Cap/Cape',
  'LED Panel Matrix - ColorLight',
];
export const PWM = 'PWM';

export const OFFERED_WITHOUT_CAPABILITIES = [
  '',
  ...linesOf(PIXEL_CHIPS)
    .flat()
    .filter((name) => !name.startsWith('*')),
  ...SERIAL_FAMILIES.flat(),
  VIRTUAL_MATRIX,
  ...PANELS,
  PWM,
];

const FOUR_COLOURS =
  /^(apa109|dmx512(p-4)?|my9291|sk6812rgbw|sk6818|sm16[78]04|tm1814a?|ucs2904|ucs8904.*|ws2814)$/;

export function channelsPerPixel(protocol: string): number {
  if (protocol.startsWith('sm16825')) return 5;
  return FOUR_COLOURS.test(protocol) ? 4 : 3;
}
