import { setTimeout as sleep } from 'node:timers/promises';
import { get, modelOf, standInStarter } from '../testSupport';
import { modelUrl, portMapUrl, writeUrl } from '../urls';

const start = standInStarter();
const toPort = (model: string, port: number) =>
  writeUrl(model, 'ModelControllerConnectionPort', String(port));
const portOf = (standIn, model: string) => modelOf(standIn, model)?.connection.Port;
const briefly = () => ({ signal: AbortSignal.timeout(150) });
const timedOut = { name: 'TimeoutError' };
const cut = { message: 'fetch failed' };
const upload = (ip: string) => `/uploadController?ip=${ip}`;

async function msTaken(action: () => Promise<unknown>) {
  const began = performance.now();
  await action();
  return performance.now() - began;
}

describe('transport', () => {
  test('allows any origin, forbids caching, and logs requests', async () => {
    const standIn = await start();
    const { headers } = await fetch(`http://${standIn.host}:${standIn.port}/getControllers`);
    standIn.read('/getVersion');
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('cache-control')).toContain('max-age=0');
    expect(standIn.requests).toEqual(['/getControllers']);
  });

  test('sends no CORS header for an unknown command', async () => {
    const { host, port } = await start();
    const { status, headers } = await fetch(`http://${host}:${port}/nothing`);
    expect([status, headers.get('access-control-allow-origin')]).toEqual([404, null]);
  });

  test('wraps replies for a client that asks for JSON', async () => {
    const standIn = await start();
    const ask = async (url) =>
      JSON.parse((await get(standIn, url, { headers: { Accept: 'application/json' } })).body);
    expect(await ask('/getVersion')).toEqual({ version: '2026.15' });
    expect(await ask(modelUrl('Wreath'))).toMatchObject({ model: { name: 'Wreath' } });
    expect(await ask(modelUrl('Nope'))).toEqual({ msg: 'Unknown model.' });
  });

  test('never answers for the port map of an unknown controller, and serves others', async () => {
    const standIn = await start();
    const waiting = get(standIn, portMapUrl('Nope'), briefly());
    expect((await get(standIn, '/getVersion')).body).toBe('2026.15');
    await expect(waiting).rejects.toMatchObject(timedOut);
  });

  test('stops by cutting and refusing, and restarts on its port with its state', async () => {
    const standIn = await start();
    await get(standIn, toPort('Wreath', 3));
    const open = get(standIn, portMapUrl('Nope')).catch((error) => error);
    while (standIn.requests.length < 2) await sleep(5);
    await standIn.stop();
    expect(await open).toMatchObject(cut);
    await expect(get(standIn, '/getVersion')).rejects.toMatchObject(cut);
    const { host, port } = standIn;
    await standIn.restart();
    expect((await get({ host, port }, modelUrl('Wreath'))).body).toContain('"Port":"3"');
  });
});

describe('faults', () => {
  test('a version before 2026.14 is reported, and cannot release the selection', async () => {
    const standIn = await start('yard', { version: '2026.9' });
    await get(standIn, toPort('Wreath', 3));
    await get(standIn, writeUrl('Arches', 'SubModels', '1'));
    await get(standIn, toPort('Tree Star', 5));
    expect((await get(standIn, '/getVersion')).body).toBe('2026.9');
    expect([portOf(standIn, 'Wreath'), portOf(standIn, 'Tree Star')]).toEqual(['5', '9']);
  });

  test('delayed replies wait side by side', async () => {
    const standIn = await start('yard', { delayMs: 200 });
    const ms = await msTaken(() => Promise.all([1, 2, 3].map(() => get(standIn, '/getVersion'))));
    expect(ms).toBeGreaterThan(195);
    expect(standIn.peakInFlight).toBe(3);
  });

  test('a service time makes requests queue', async () => {
    const standIn = await start('yard', { serviceMs: 50 });
    const ms = await msTaken(() => Promise.all([1, 2, 3].map(() => get(standIn, '/getVersion'))));
    expect(ms).toBeGreaterThan(145);
  });

  test('a status or a hang keeps a write from the desktop, until the fault is lifted', async () => {
    const standIn = await start('yard', { status: 500 });
    expect((await get(standIn, toPort('Wreath', 3))).status).toBe(500);
    standIn.faults = { hang: true };
    await expect(get(standIn, toPort('Wreath', 3), briefly())).rejects.toMatchObject(timedOut);
    standIn.faults.hang = false;
    expect((await get(standIn, modelUrl('Wreath'))).body).toContain('"Port":"1"');
  });

  test('dies after applying the Nth write from when the fault was set', async () => {
    const standIn = await start();
    await get(standIn, toPort('Wreath', 2));
    standIn.faults.dieAfterWrite = 2;
    await get(standIn, toPort('Wreath', 3));
    await expect(get(standIn, toPort('Wreath', 5))).rejects.toMatchObject(cut);
    await expect(get(standIn, '/getVersion')).rejects.toMatchObject(cut);
    expect(portOf(standIn, 'Wreath')).toBe('5');
    await standIn.restart();
    expect((await get(standIn, toPort('Wreath', 6))).status).toBe(200);
  });

  test.each([
    ['the Nth write', 2],
    ['matching writes', ({ data }) => data === '3'],
  ])('ignores %s and answers "worked"', async (_, ignoreWrite) => {
    const standIn = await start('yard', { ignoreWrite });
    const ports: unknown[] = [];
    for (const port of [2, 3, 5]) {
      expect((await get(standIn, toPort('Wreath', port))).body).toContain('"worked":"true"');
      ports.push(portOf(standIn, 'Wreath'));
    }
    expect(ports).toEqual(['2', '2', '5']);
  });

  test('a slow write is applied after its client has given up', async () => {
    const standIn = await start('yard', { writeDelayMs: 600 });
    await expect(get(standIn, toPort('Wreath', 3), briefly())).rejects.toMatchObject(timedOut);
    await sleep(700);
    expect(portOf(standIn, 'Wreath')).toBe('3');
  });

  test('an interceptor answers, cuts or passes on a request', async () => {
    const outcomes = { '/getModels': { status: 200, body: '[' }, '/getControllers': 'drop' };
    const standIn = await start('yard', { intercept: (url) => outcomes[url] });
    expect((await get(standIn, '/getModels')).body).toBe('[');
    await expect(get(standIn, '/getControllers')).rejects.toMatchObject(cut);
    expect((await get(standIn, '/getVersion')).body).toBe('2026.15');
  });
});

describe('uploads', () => {
  test('succeed only where xLights could upload', async () => {
    const standIn = await start('yard', { upload: () => 'succeed', uploadDelayMs: 30 });
    expect(await get(standIn, upload('127.0.1.10'))).toEqual({
      status: 200,
      body: "Uploaded to controller '127.0.1.10'",
    });
    const [player, noVendor, unknown] = ['127.0.1.16', '127.0.1.17', '127.9.9.9'];
    for (const ip of [player, noVendor, unknown]) {
      expect((await get(standIn, upload(ip))).status).toBe(503);
    }
    expect(await msTaken(() => get(standIn, upload('127.0.1.10')))).toBeGreaterThan(25);
  });

  test('hang for MULTICAST, and hang or lose their reply when told to', async () => {
    const results = { '127.0.2.10': 'hang', '127.0.2.11': 'drop' };
    const standIn = await start('awkward', { upload: (ip) => results[ip] ?? 'succeed' });
    await expect(get(standIn, upload('MULTICAST'), briefly())).rejects.toMatchObject(timedOut);
    await expect(get(standIn, upload('127.0.2.10'), briefly())).rejects.toMatchObject(timedOut);
    await expect(get(standIn, upload('127.0.2.11'))).rejects.toMatchObject(cut);
  });
});
