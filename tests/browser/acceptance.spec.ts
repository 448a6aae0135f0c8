import { readFileSync } from 'node:fs';
import { loadRecording } from '../../tools/stand-in';
import { draftMove, entriesOn, expect, pullToRefresh, test, writesTo } from './support/fixtures';

test('1. a fresh install opens on Connect, with no tabs', async ({ app, page }) => {
  await expect(app.field('Port')).toHaveValue('49913');
  await expect(app.field('Host')).toHaveValue('127.0.0.1');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(app.text(/Preferences > Output.*API Port/)).toBeVisible();
});

test('2. a valid connection shows the version, and then the controllers', async ({
  app,
  start,
  page,
}) => {
  await app.enter(await start());
  await app.tap('Test');
  await expect(app.text('Connected, desktop version 2026.15')).toBeVisible();
  await app.tap('Save');
  await expect(app.part('controller-row').first()).toContainText('Front Yard');
  await page.reload();
  await expect(app.part('desktop-pill')).toContainText(/127\.0\.0\.1.*Connected · read at/);
});

test('3. an invalid port is refused inline, and nothing is stored', async ({ app, page }) => {
  await app.field('Port').fill('70000');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText(
    'The port must be a whole number from 1 to 65535.',
  );
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('4. pulling to refresh says that a stopped desktop is out of reach', async ({
  app,
  connect,
}) => {
  const standIn = await connect();
  await expect(app.part('controller-row').first()).toBeVisible();
  await expect(app.part('load-progress')).toBeHidden();
  const readsOfList = () => standIn.requests.filter((url) => url === '/getControllers').length;
  const before = readsOfList();
  await pullToRefresh(app);
  await expect.poll(readsOfList).toBeGreaterThan(before);

  await standIn.stop();
  await pullToRefresh(app);
  await expect(
    app.text(
      `Can't reach the desktop at 127.0.0.1:${standIn.port}. Check it's running, the HTTP interface is on, and you're on the same network.`,
    ),
  ).toBeVisible();
  await app.tap('Open Settings');
  await expect(app.text('Request timeout')).toBeVisible();
});

test('5. each controller row has its fields, and one is inactive', async ({ app, connect }) => {
  const yard = loadRecording('yard');
  await connect({
    ...yard,
    '/getControllers': JSON.stringify(JSON.parse(yard['/getControllers']).slice(1, 4)),
  });
  await expect(app.part('controller-row')).toHaveText([
    /Old Roof.*Active.*127\.0\.1\.11 · Falcon F16V3.*E131 · Channels 1900–3939/,
    /Garage.*Active.*127\.0\.1\.12 · KulpLights F8-B.*DDP · Channels 3940–4669/,
    /Porch.*Inactive.*127\.0\.1\.13 · WLED.*DDP · Channels 4670–4819/,
  ]);
  await expect(app.text('Inactive')).toHaveCount(1);
});

test('6. a port lists its chain, and an empty one is Unused', async ({ app, connect }) => {
  await connect();
  await app.openController('Front Yard');
  await expect(entriesOn(app, 'pixel:1')).toHaveText([
    'Arch 1Start 7 · 75 channels',
    'Arch 2Start 82 · 75 channels',
    'Arch 3Start 157 · 75 channels',
  ]);
  await expect(app.part('port pixel:2')).toContainText('Unused');
  await app.scrollTo(app.part('port pixel:6'));
  await expect(app.part('port pixel:6')).toContainText(/100 pixels.*Mega Tree.*string 2 of 4/);
  await app.scrollTo(app.part('port serial:1'));
  await expect(entriesOn(app, 'serial:1')).toHaveText([/Flood Left/, /Flood Right/]);
});

test('7. the export has one line for each chained model', async ({ app, connect, page }) => {
  await connect();
  await app.openController('Garage');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export wiring')]);
  const [header, , ...lines] = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(header).toMatch(/^Garage,127\.0\.1\.12,\d{4}-\d\d-\d\d$/);
  expect(lines).toEqual([
    'Pixel,1,1,Door Frame,3940,135,',
    'Pixel,1,2,Wreath,4075,135,',
    'Pixel,2,1,Eave RGBW,4210,160,',
    'Pixel,4,1,Back Fence,4370,150,',
    'Pixel,4,2,Back Gate,4520,150,',
  ]);
});

test('8. a model moves to the beginning of another port', async ({ app, connect }) => {
  const standIn = await connect();
  await app.openController('Front Yard');
  await app.tap('Move Arch 2');
  await expect(app.button('Save')).toBeDisabled();
  await app.pick('Port', 'Pixel port 2');
  await app.pick('Chain position', 'Beginning');
  await app.tap('Save');
  await expect(app.part('toast')).toContainText('Moved Arch 2 to Front Yard port 2.');
  await expect(entriesOn(app, 'pixel:2')).toHaveText([/^Arch 2/]);
  await expect(entriesOn(app, 'pixel:1')).toHaveText([/^Arch 1/, /^Arch 3/]);
  expect(writesTo(standIn)).toContain(
    '/setModelProperty?model=Arch%202&key=ModelControllerConnectionPort&data=2',
  );
});

test('9. a model is not offered as its own predecessor', async ({ app, connect }) => {
  await connect();
  await draftMove(app, 'Arch 1', {});
  await expect(app.field('Chain position').locator('option')).toHaveText([
    'Beginning',
    'After Arch 2',
    'After Arch 3',
  ]);
});

test("10. each of a group's members leads to its model", async ({ app, connect, page }) => {
  await connect();
  await app.openGroup('Driveway');
  await expect(app.part('row')).toHaveCount(4);
  for (const name of ['Cane 1', 'Cane 2', 'Bush A1', 'Bush A2']) {
    await app.part('row').filter({ hasText: name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(app.part('fact String type')).toContainText('RGB Nodes');
    await app.tap('Back');
  }
});

test("11. an upload is confirmed, holds its button, and shows the desktop's words", async ({
  app,
  connect,
}) => {
  const standIn = await connect('yard', {
    faults: { upload: () => 'succeed', uploadDelayMs: 3000 },
  });
  await app.openController('Garage');
  await app.tap('Upload outputs');
  await expect(app.part('dialog')).toContainText('Garage at 127.0.1.12.');
  await app.confirm('Upload');
  await expect(app.text(/^Uploading 0:0/)).toBeVisible();
  await expect(app.button('Upload outputs')).toBeDisabled();
  await expect(app.part('toast')).toContainText("Uploaded to controller '127.0.1.12'");
  await expect(app.button('Upload outputs')).toBeEnabled();
  expect(standIn.requests.filter((url) => url.startsWith('/upload'))).toHaveLength(1);
});

test('12. an old desktop gets a notice and no Edit, but can be read', async ({ app, connect }) => {
  await connect('yard-2023.11');
  await expect(
    app.text(
      /Editing needs xLights 2026.14 or later: 2023.11 can apply a change to the wrong model/,
    ),
  ).toBeVisible();
  await app.openController('Front Yard');
  await expect(entriesOn(app, 'pixel:1')).toHaveCount(3);
  await expect(app.button(/^Move /)).toHaveCount(0);
  await app.openModel('Arch 1');
  await expect(app.part('fact Channel count')).toContainText('75');
  await expect(app.button('Edit')).toHaveCount(0);
});
