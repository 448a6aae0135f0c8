import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect, moveModel, test } from './support/fixtures';

const HOST = '127.0.90.1';
const COMMAND = ['dist/serve.js', '--host', HOST, '--port', '49915'];

test('the command serves the app, which suggests its host and moves a model', async ({
  app,
  page,
  start,
  allowed,
}) => {
  allowed.push(`${HOST}:49915`);
  const server = spawn(process.execPath, COMMAND);
  try {
    const [printed] = await once(server.stdout, 'data');
    expect(String(printed)).toContain(`is at http://${HOST}:49915/`);
    expect(spawnSync(process.execPath, COMMAND, { encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: 'That port is in use. Pick another with --port.\n',
    });
    const script = page.waitForResponse(/\.js$/);
    await page.goto(`http://${HOST}:49915/`);
    expect((await script).headers()['content-encoding']).toBe('gzip');
    await expect(app.field('Host')).toHaveValue(HOST);
    await app.connect(await start('yard', { host: HOST }));
    await moveModel(app, 'Tree Star', { Port: 'Pixel port 2' });
  } finally {
    server.kill();
  }
});

test('the package holds the app and its command, and no stand-in or recording', () => {
  const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
    encoding: 'utf8',
  });
  const files = JSON.parse(listing)[0].files.map(({ path }) => path);
  expect(files).toEqual(expect.arrayContaining(['dist/serve.js', 'dist/web/index.html']));
  expect(files.filter((file) => file.endsWith('.ttf'))).toHaveLength(3);
  expect(files.filter((file) => /stand-in|recordings|^tools|^src/.test(file))).toEqual([]);
});
