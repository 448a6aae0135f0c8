import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser/chromium';
import { Operator } from './browser/Operator';
import { ROOT, WEB_EXPORT } from './expo';
import { serveApp } from './serve/serveApp';
import { loadRecording, startStandIn } from './stand-in';

/** Draws the README's pictures from the exported app and the stand-in. */
async function takeScreenshots(): Promise<void> {
  const standIn = await startStandIn({ show: loadRecording('yard') });
  const { server, port } = await serveApp(WEB_EXPORT, '127.0.0.1', 0);
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  const app = new Operator(page);
  const shoot = async (name: string, colorScheme: 'light' | 'dark'): Promise<void> => {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(1000);
    await page.screenshot({ path: path.join(ROOT, `docs/images/${name}.png`) });
  };

  await page.goto(`http://127.0.0.1:${port}/`);
  await app.connect(standIn, 'Show PC');
  await shoot('controllers', 'light');
  await app.openController('Front Yard');
  await app.tap('Falcon F16V4');
  await shoot('ports', 'dark');
  await app.tap('Move Arch 2');
  await app.pick('Port', 'Pixel port 3');
  await app.pick('Chain position', 'After Cane 1');
  await shoot('move', 'dark');
  await app.tap('Cancel');
  await app.openModel('Bush A2');
  await shoot('model', 'light');

  await Promise.all([browser.close(), standIn.stop()]);
  server.close();
}

void takeScreenshots();
