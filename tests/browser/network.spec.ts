import { once } from 'node:events';
import { createServer } from 'node:http';
import { loadRecording } from '../../tools/stand-in';
import { draftMove, expect, rowOf, setTimeoutTo, test, writesTo } from './support/fixtures';

test('takes a pasted address, and names the cause of a near miss', async ({
  app,
  start,
  allowed,
}) => {
  const { port } = await start();
  allowed.push(`127.0.0.1:${port}`);
  await app.field('Host').fill('127,0,0,1');
  await app.tap('Test');
  await expect(app.text(/dots between the numbers, not commas/)).toBeVisible();
  await app.field('Host').fill(` HTTP://127.0.0.1:${port}/ `);
  await app.tap('Test');
  await expect(app.text('Connected, desktop version 2026.15')).toBeVisible();
  await expect(app.field('Port')).toHaveValue(String(port));
});

test("calls a web server that isn't xLights that", async ({ app }) => {
  const server = createServer((_, response) => response.end('Router')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await app.enter({ host: '127.0.0.1', port: server.address().port });
  await app.tap('Test');
  await expect(app.text(/but it isn't xLights/)).toBeVisible();
  server.close();
});

test('shows the offline banner on every tab, keeps the show, and recovers', async ({
  app,
  connect,
  context,
}) => {
  await connect();
  await expect(rowOf(app, 'Garage')).toBeVisible();
  await context.setOffline(true);
  for (const tab of ['Models', 'Settings', 'Controllers']) {
    await app.tab(tab);
    await expect(app.page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
    await expect(app.button('Retry')).toBeVisible();
  }
  await expect(rowOf(app, 'Garage')).toBeVisible();
  await expect(app.page.getByRole('alert')).toContainText('Last read less than a minute ago');
  await context.setOffline(false);
  await expect(app.button('Retry')).toBeHidden();
});

test('shows the status and body of a refusal', async ({ app, connect }) => {
  const standIn = await connect('yard', {
    faults: { intercept: () => ({ status: 500, body: 'Out of memory' }) },
  });
  await expect(app.text('The desktop answered 500: Out of memory')).toBeVisible();
  standIn.faults = {};
  await expect(rowOf(app, 'Garage')).toBeVisible();
});

test('gives up on a silent desktop at the timeout, and leaves no spinner', async ({
  app,
  connect,
}) => {
  const standIn = await connect();
  await setTimeoutTo(app, 2);
  standIn.faults.hang = true;
  await app.tap('Refresh');
  await expect(app.text(/^Can't reach the desktop/)).toBeVisible();
  await expect(app.button('Refresh')).toBeEnabled();
});

test('reads nothing from a desktop before 2023.11', async ({ app, connect }) => {
  await connect('yard', { faults: { version: '2022.20' } });
  await expect(app.text(/xLights 2022.20 is too old for this app/)).toBeVisible();
  await expect(app.part('controller-row')).toHaveCount(0);
});

test('closes an open draft when the desktop opens another show', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Arch 2', { Port: 'Pixel port 2' });
  standIn.desktop.openShow(loadRecording('awkward'), '/shows/awkward');
  await expect(rowOf(app, 'Twin A')).toBeVisible();
  await expect(app.page.getByText(/Arch 2|Front Yard/)).toHaveCount(0);
  expect(writesTo(standIn)).toEqual([]);
});

test('adds, switches, edits and deletes connections, and stores nothing of a show', async ({
  app,
  connect,
  start,
  page,
}) => {
  await connect();
  await app.openController('Garage');
  await app.tab('Settings');
  await app.tap('Add a connection');
  await app.connect(await start('awkward'), 'Laptop');
  await expect(rowOf(app, 'Twin A')).toBeVisible();
  await expect(page.getByText('Garage')).toHaveCount(0);

  await app.part('desktop-pill').click();
  await page.getByRole('radio', { name: /Show PC/ }).click();
  await expect(rowOf(app, 'Garage')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toMatch(
    /Garage|Twin|Arch/,
  );

  await app.tab('Settings');
  await app.tap('Edit or delete Show PC');
  await app.tap('Edit');
  await app.field('Label (optional)').fill('Den');
  await app.tap('Back');
  await app.confirm('Cancel');
  await app.tap('Save');
  await expect(app.part('desktop-pill')).toContainText('Den');

  for (const label of ['Den', 'Laptop']) {
    await app.tab('Settings');
    await app.tap(`Edit or delete ${label}`);
    await app.tap('Delete');
    await app.confirm('Delete');
    await expect(app.text('Request timeout')).toBeHidden();
  }
  await expect(app.button('Find my desktop')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test.describe('served from another loopback subnet', () => {
  test.use({ appHost: '127.0.88.10' });

  test('finds the desktop, and finds it again at a new address', async ({
    app,
    start,
    allowed,
  }) => {
    allowed.push(/^127\.0\.88\.\d+:4991[34]$/);
    const first = await start('yard', { host: '127.0.88.12', port: 49913 });
    await app.tap('Find my desktop');
    await expect(app.text('Asked 254 of 254 addresses')).toBeVisible();
    await app.tap(/Stand-in.*127\.0\.88\.12:49913 · xLights 2026\.15/);
    await app.tap('Save');
    await expect(rowOf(app, 'Garage')).toBeVisible();

    await first.stop();
    await start('awkward', { host: '127.0.88.200', port: 49914 });
    await app.tap('Find my desktop');
    await app.tap(/127\.0\.88\.200:49914/);
    await app.tap('Save');
    await expect(rowOf(app, 'Twin A')).toBeVisible();
  });
});

test('says what it is reading while a slow desktop answers', async ({ app, connect }) => {
  const standIn = await connect('yard', { faults: { delayMs: 2000 } });
  await expect(app.text('Reading the controllers…')).toBeVisible();
  standIn.faults.delayMs = 0;
  await expect(app.part('controller-row').first()).toBeVisible();
});
