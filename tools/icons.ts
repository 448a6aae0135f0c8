import { chromium } from '@playwright/test';
import { BULBS, DARK } from '@/constants/theme';
import { launchOptions } from './browser/chromium';

const SIZE = 1024;

/** Where each bulb hangs on the cable, and its tilt in degrees. */
const HANGERS = [
  [410, 494, 14],
  [545, 504, -6],
  [672, 462, -28],
] as const;

const bulb = ([x, y, tilt]: (typeof HANGERS)[number], index: number): string => `
  <g transform="translate(${x} ${y}) rotate(${tilt})">
    <path d="M0 34C62 34 62 116 0 172C-62 116-62 34 0 34Z" fill="${[BULBS[0], '#f59e0b', '#10b981'][index]}"/>
    <path d="M-20 66q-8 16-2 36" stroke="#fff" stroke-opacity=".7" stroke-width="9" stroke-linecap="round" fill="none"/>
    <rect x="-22" y="0" width="44" height="42" rx="8" fill="#64748b"/>
  </g>`;

/** A socket, its cable and three bulbs, inside the circle that Android's masks keep. */
const MARK = `
  <path d="M300 400Q500 590 750 412" stroke="#3b82f6" stroke-width="20" stroke-linecap="round" fill="none"/>
  ${HANGERS.map(bulb).join('')}
  <rect x="244" y="338" width="112" height="112" rx="28" fill="#2563eb"/>
  <circle cx="282" cy="382" r="10" fill="#fff"/><circle cx="318" cy="382" r="10" fill="#fff"/><circle cx="300" cy="413" r="10" fill="#fff"/>`;

const IMAGES = {
  'assets/mark.png': MARK,
  'assets/icon.png': `<rect width="${SIZE}" height="${SIZE}" fill="${DARK.page}"/><g transform="translate(-262 -254) scale(1.5)">${MARK}</g>`,
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [path, drawing] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
