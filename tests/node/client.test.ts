import { once, setMaxListeners } from 'node:events';
import { createServer } from 'node:http';
import { scanHosts, testAddress } from '@/services/xlights/scan';
import { oneTo } from '@/utils/collections';
import { loadRecording, startStandIn } from '../../tools/stand-in';
import { openDesktop } from './support/desktop';

// A scan has 60 probes listening to one signal, which Node would take for a leak.
setMaxListeners(100);

async function withServer(handler, check) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    await check({ host: '127.0.0.1', port: server.address().port });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

it('keeps four requests in flight at most, and lets a tap pass those that wait', async () => {
  const { client, standIn } = await openDesktop();
  standIn.faults.delayMs = 20;
  const behind = oneTo(20).map(() => client.getModel('Wreath', { priority: 'background' }));
  await Promise.all([...behind, client.getModel('Fogger')]);
  expect(standIn.peakInFlight).toBeLessThanOrEqual(4);
  expect(standIn.requests.indexOf('/getModel?model=Fogger')).toBeLessThan(8);
});

it.each([
  ['refuses', (standIn) => standIn.stop()],
  ['hangs', (standIn) => (standIn.faults.hang = true)],
  ['cuts the line', (standIn) => (standIn.faults.intercept = () => 'drop')],
])("gives the spec's message when the desktop %s", async (_, fail) => {
  const { client, standIn } = await openDesktop('yard', { timeoutMs: () => 100 });
  await fail(standIn);
  await expect(client.getControllers()).rejects.toThrow(
    `Can't reach the desktop at 127.0.0.1:${standIn.port}. Check it's running, the HTTP interface is on, and you're on the same network.`,
  );
});

it('asks again for a read whose connection broke, but never for a command', async () => {
  const { client, standIn } = await openDesktop();
  standIn.faults.intercept = () => (standIn.requests.length % 2 ? 'drop' : undefined);
  expect((await client.getModel('Wreath')).name).toBe('Wreath');
  await expect(client.saveLayout(() => {})).rejects.toThrow("Can't reach");
  expect(standIn.requests).toEqual([
    '/getModel?model=Wreath',
    '/getModel?model=Wreath',
    '/saveLayout',
  ]);
});

it('gives the status code and the body of a refusal', async () => {
  const { client, standIn } = await openDesktop();
  standIn.faults.intercept = () => ({ status: 500, body: 'Out of memory' });
  await expect(client.getControllers()).rejects.toThrow('The desktop answered 500: Out of memory');
});

it('refuses a reply over 16 MB and a show over 20,000 models', async () => {
  const { client, standIn } = await openDesktop();
  const answer = (body) => (standIn.faults.intercept = () => ({ status: 200, body }));
  answer(' '.repeat(17 * 1024 * 1024));
  await expect(client.getControllers()).rejects.toThrow('over 16 MB');
  answer(JSON.stringify(oneTo(20_001).map(String)));
  await expect(client.getModelNames()).rejects.toThrow('This show has 20001 models');
});

it('refuses an oversized reply from its header alone', () =>
  withServer(
    (_, response) => response.writeHead(200, { 'Content-Length': 1e9 }).write('x'),
    (address) => expect(testAddress(address, 30_000)).rejects.toThrow('over 16 MB'),
  ));

it.each([
  ['a web page', (response) => response.end('<html>Router</html>')],
  ['404', (response) => response.writeHead(404).end('<h1>Not found</h1>')],
  [
    'a redirect, which is not followed',
    (response, url) =>
      response.writeHead(url === '/getVersion' ? 302 : 200, { Location: '/moved' }).end('2026.15'),
  ],
])('calls a server that answers with %s not xLights', (_, answer) =>
  withServer(
    (request, response) => answer(response, request.url),
    (address) => expect(testAddress(address, 30_000)).rejects.toThrow("but it isn't xLights"),
  ),
);

describe('a scan', () => {
  const hosts = oneTo(40).map((last) => `127.0.77.${last}`);

  it('lists each xLights on either port, with its version and show', async () => {
    const show = loadRecording('yard');
    const desktops = await Promise.all([
      startStandIn({ show, host: '127.0.77.5', port: 49913 }),
      startStandIn({
        show,
        host: '127.0.77.38',
        port: 49914,
        faults: { version: '2023.11 64bit' },
      }),
    ]);
    desktops[0].desktop.openShow(show, 'C:\\\\Shows\\\\Christmas 2027\\\\');
    desktops[1].desktop.openShow(show, '/home/lights/Halloween');
    const [found, progress] = [[], []];
    await scanHosts(hosts, new AbortController().signal, {
      onFound: (desktop) => found.push(desktop),
      onProgress: (done) => progress.push(done),
    });
    await Promise.all(desktops.map((desktop) => desktop.stop()));
    expect(found.sort((a, b) => a.port - b.port)).toEqual([
      { host: '127.0.77.5', port: 49913, version: '2026.15', showName: 'Christmas 2027' },
      { host: '127.0.77.38', port: 49914, version: '2023.11', showName: 'Halloween' },
    ]);
    expect(progress).toEqual(oneTo(40));
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await scanHosts(hosts, controller.signal, { onFound: jest.fn(), onProgress });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
