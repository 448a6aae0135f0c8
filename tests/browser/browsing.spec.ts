import path from 'node:path';
import { loadRecording, publicShowPaths, showPaths } from '../../tools/stand-in/recordings';
import { expect, rowOf, test } from './support/fixtures';

const search = (app, text) => app.page.getByRole('searchbox').fill(text);

/** The list recycles its rows, so the order on screen is not the order in the page. */
const titles = (app) =>
  app
    .part('row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );

for (const file of [...showPaths(), ...publicShowPaths()]) {
  test(`opens ${path.basename(file)} whole, down to its last model and group`, async ({
    app,
    connect,
  }) => {
    const recording = loadRecording(file);
    const standIn = await connect(recording);
    const items = Object.keys(recording).filter((url) =>
      /^\/(getModel|getControllerPortMap)\?/.test(url),
    );
    const countUnread = (asked) =>
      items.filter((url) => !asked.has(decodeURIComponent(url))).length;
    await expect
      .poll(() => countUnread(new Set(standIn.requests.map(decodeURIComponent))), {
        timeout: 100_000,
      })
      .toBe(0);
    await expect(app.part('load-progress')).toBeHidden();
    await expect(app.text(/Couldn't read/)).toHaveCount(0);
    await app.openModel(JSON.parse(recording['/getModels?groups=false']).at(-1));
    await expect(app.part('fact Type')).not.toContainText('Not reported');
    await app.openGroup(JSON.parse(recording['/getModels?models=false']).at(-1));
    await expect(app.text(/^\d+ members? · /)).toBeVisible();
    expect(standIn.peakInFlight).toBeLessThanOrEqual(4);
  });
}

test('searches by name and channel, and filters', async ({ app, connect }) => {
  await connect('awkward');
  await app.tab('Models');
  await search(app, 'NOEL etoile');
  await expect.poll(() => titles(app)).toEqual(['Étoile de Noël']);
  await search(app, '9,520');
  await expect(app.part('row')).toHaveText([/^Left Twin.*Twin A · port 1.*Has channel 9520/]);
  await app.tap('Clear the search');
  await app.tap('Filter');
  await app.page.getByRole('checkbox', { name: 'Has a problem' }).click();
  await app.tap('Done');
  await expect
    .poll(() => titles(app))
    .toEqual(['Both First 1', 'Both First 2', 'No Port', 'Past The End']);
});

test('fills the rows in view first, and says when a result is incomplete', async ({
  app,
  connect,
}) => {
  const standIn = await connect('tenfold', { faults: { serviceMs: 30 } });
  await app.tab('Models');
  await expect(app.part('row').nth(5)).toContainText(/port \d/);
  expect(standIn.requests.filter((url) => url.startsWith('/getModel?')).length).toBeLessThan(1000);
  await search(app, '400000');
  await expect(app.part('load-progress')).toContainText('This result is still incomplete.');
});

test("links a model to its neighbours, groups and port, and follows the browser's Back", async ({
  app,
  connect,
  page,
}) => {
  await connect();
  await app.openModel('Bush A2');
  await expect(app.part('fact Start channel')).toContainText('!Front Yard:1690');
  await expect(app.part('fact Universe')).toContainText('1, channel 1690');
  await app.tap(/^Bush A1 Before it/);
  await app.tap(/^Whole Yard Through Driveway/);
  await app.part('row').filter({ hasText: 'Tree Star/Inner' }).click();
  await expect(page.getByRole('heading', { name: 'Tree Star' })).toBeVisible();
  await page.goBack();
  await page.goBack();
  await app.tap(/^Front Yard · port 17/);
  await expect(app.part('port pixel:17')).toBeInViewport();
});

test('a long list under another screen still draws only a screenful', async ({
  app,
  connect,
  page,
}) => {
  await connect('tenfold', { faults: { serviceMs: 30 } });
  await app.tab('Models');
  await app.part('row').first().click();
  await expect(app.part('fact Channel count')).toContainText(/\d/);
  expect(
    await page.locator('[data-testid="row"], [data-testid="unread-row"]').count(),
  ).toBeLessThan(40);
});

test('says that a model was renamed while it was open', async ({ app, connect }) => {
  const standIn = await connect();
  await app.openModel('Wreath');
  standIn.desktop.rename('Wreath', 'Garland');
  await expect(
    app.text('Wreath is no longer in the show. It was renamed or deleted on the desktop.'),
  ).toBeVisible();
  await expect(app.button('Edit')).toHaveCount(0);
});

test('shows the rest of a show with an odd model, and names it', async ({ app, connect }) => {
  await connect('yard', {
    faults: {
      intercept: (url) => (url.endsWith('=Wreath') ? { status: 200, body: '{' } : undefined),
    },
  });
  await expect(app.text("Couldn't read model Wreath. The rest of the show is here.")).toBeVisible();
  await expect(rowOf(app, 'Garage')).toBeVisible();
});

test("has the spec's words for an empty show", async ({ app, connect }) => {
  const lists = [
    '/getControllers',
    '/getModels',
    '/getModels?groups=false',
    '/getModels?models=false',
  ];
  await connect({
    '/getVersion': '2026.15',
    ...Object.fromEntries(lists.map((url) => [url, '[]'])),
  });
  await expect(app.text('No controllers in this show.')).toBeVisible();
  await app.tab('Models');
  await expect(app.text('No models in layout.')).toBeVisible();
});

test('prints all 48 ports, with the controller named on every page', async ({
  app,
  connect,
  page,
  context,
}) => {
  await connect('usual');
  await app.openController('Zone 2');
  await app.tap('Print wiring');
  const paper = await context.newPage();
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  const ports = await paper
    .locator('tr:has(td:text-is("Pixel")) td:nth-child(2)')
    .allTextContents();
  expect(new Set(ports).size).toBe(48);
  const pageCount = (await paper.pdf({ format: 'Letter' }))
    .toString('latin1')
    .match(/\/Type \/Page\b/g).length;
  await expect(paper.locator('.title')).toHaveText(
    Array(pageCount).fill(/^Zone 2 · 127\.0\.3\.2 · /),
  );
});

test("opens a controller's web interface in a tab, and says when it is unreachable", async ({
  app,
  connect,
  context,
  allowed,
}) => {
  allowed.push('127.0.1.12');
  await connect();
  await app.openController('Garage');
  const opened = context.waitForEvent('request', (request) => request.isNavigationRequest());
  await app.tap('Open web UI');
  expect((await opened).url()).toBe('http://127.0.1.12/');
  await expect(app.part('toast')).toContainText('Controller web interface unreachable.');
});

test('makes room for a row that grows', async ({ app, connect }) => {
  await connect();
  await expect(app.part('load-progress')).toBeHidden();
  const rows = app.part('controller-row');
  await rows.first().evaluate((row) => (row.style.minHeight = '300px'));
  const topOf = async (index) => (await rows.nth(index).boundingBox()).y;
  await expect.poll(async () => (await topOf(1)) - (await topOf(0))).toBe(308);
});
