import open from 'open';
import { DEFAULT_PORT } from '@/constants/limits';
import { WEB_EXPORT } from './expo';
import { serveApp } from './serve/serveApp';
import { loadRecording, startStandIn } from './stand-in';

const HOST = '127.0.0.1';
/** Never xLights' own port, so that a demo cannot be mistaken for a real show on this computer. */
const STAND_IN_PORT = DEFAULT_PORT + 10;
const APP_PORT = STAND_IN_PORT + 1;

/** The usual port keeps the browser's saved connection good; any free one will do otherwise. */
const onPort = <T>(port: number, start: (port: number) => Promise<T>): Promise<T> =>
  start(port).catch(() => start(0));

async function demo(): Promise<void> {
  const show = loadRecording('yard');
  const standIn = await onPort(STAND_IN_PORT, (port) =>
    startStandIn({
      show,
      host: HOST,
      port,
      faults: { upload: () => 'succeed', uploadDelayMs: 1500 },
    }),
  );
  standIn.desktop.showPreview('All Models');
  const app = await onPort(APP_PORT, (port) => serveApp(WEB_EXPORT, HOST, port));
  const url = `http://${HOST}:${app.port}/`;
  console.log(`The app is at ${url}`);
  console.log(`In Connect, enter host ${HOST} and port ${standIn.port} for the stand-in desktop.`);
  console.log('Press Ctrl+C to stop.');
  await open(url).catch(() => console.log('Open that address in a browser.'));
}

void demo();
