import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseCliOptions } from './cliOptions';
import { get } from './testSupport';
import { writeUrl } from './urls';

const cli = ['--import', 'tsx', path.join(__dirname, 'cli.ts')];

test('serves a show on loopback, prints where, and exits when it dies', async () => {
  const flags = '--show yard --port 0 --version 2025.1 --die-after-write 1'.split(' ');
  const child = spawn(process.execPath, [...cli, ...flags]);
  const exited = once(child, 'exit');
  try {
    const [line] = await once(child.stdout, 'data');
    const address = { host: '127.0.0.1', port: Number(/127\.0\.0\.1:(\d+)/.exec(line)?.[1]) };
    expect((await get(address, '/getVersion')).body).toBe('2025.1');
    await expect(get(address, writeUrl('Arches', 'SubModels', '1'))).rejects.toThrow();
    expect(await exited).toEqual([0, null]);
  } finally {
    child.kill();
  }
});

test('names a missing recording and fails', () => {
  const { status, stderr } = spawnSync(process.execPath, [...cli, '--show', 'nope.json']);
  expect(String(stderr)).toContain('no recording named or at "nope.json"');
  expect(status).toBe(1);
});

test('turns flags into faults', () => {
  const flags = '--show yard --delay 5 --status 500 --hang --ignore-write 2 --uploads succeed';
  const { port, faults } = parseCliOptions(flags.split(' '));
  expect(port).toBe(49913);
  expect(faults).toMatchObject({ delayMs: 5, status: 500, hang: true, ignoreWrite: 2 });
  expect(faults.upload?.('127.0.1.10')).toBe('succeed');
});

test.each([
  ['--port 1', '--show is required'],
  ['--show yard --port 70000', '--port takes a whole number from 0 to 65535'],
  ['--show yard --delay soon', '--delay takes a whole number'],
  ['--show yard --uploads maybe', '--uploads takes one of'],
  ['--show yard --loud', "Unknown option '--loud'"],
])('refuses %s', (flags, message) => {
  expect(() => parseCliOptions(flags.split(' '))).toThrow(message);
});
