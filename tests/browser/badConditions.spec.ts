import { startBadLink } from './support/badLink';
import { draftMove, entriesOn, expect, modelOn, setTimeoutTo, test } from './support/fixtures';

const mostlyFine = (fine, ...mishaps) => [...Array(fine).fill('fine'), ...mishaps];

test('browsing over a bad link, through a restart, ends on the truth with no spinner', async ({
  app,
  start,
  page,
}) => {
  const standIn = await start();
  const link = await startBadLink(standIn, 1);
  await app.connect(link);
  await setTimeoutTo(app, 2);
  link.mishaps = mostlyFine(6, 'drop', 'cut', 'stall', 'late', 'late');
  for (const [round, name] of [
    'Garage',
    'Porch',
    'Front Yard',
    'Garage',
    'Old Roof',
    'Front Yard',
  ].entries()) {
    await app.openController(name);
    await app.tap('Refresh');
    if (round === 2) {
      await standIn.stop();
      standIn.desktop.edit('Arch 3', 'ModelControllerConnectionPort', '2');
      await standIn.restart();
    }
    await expect(app.button('Refresh')).toBeEnabled();
    await expect(app.part('fact Protocol')).toBeVisible();
  }
  expect([...link.met]).toEqual(expect.arrayContaining(['drop', 'cut', 'stall', 'late']));
  link.mishaps = [];
  await expect(entriesOn(app, 'pixel:2')).toHaveText([/^Arch 3/]);
  await expect(entriesOn(app, 'pixel:1')).toHaveText([/^Arch 1/, /^Arch 2/]);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  link.close();
});

test('saving again and again over a bad link ends in the wanted wiring', async ({ app, start }) => {
  const standIn = await start();
  const link = await startBadLink(standIn, 2);
  await app.connect(link);
  await draftMove(app, 'Arch 2', { Port: 'Pixel port 3', 'Chain position': 'After Cane 1' });
  const isDone = () => app.part('follow-up').isVisible();
  for (let attempt = 0; attempt < 8 && !(await isDone()); attempt++) {
    link.mishaps = attempt < 5 ? mostlyFine(25 * (attempt + 1), 'drop', 'cut', 'late') : [];
    await app.tap('Save');
    await expect(app.part('dialog')).toBeHidden({ timeout: 60_000 });
    await expect(
      app.part('follow-up').or(app.button('Save').and(app.page.locator(':enabled'))),
    ).toBeVisible();
  }
  expect(link.met.has('drop') || link.met.has('cut')).toBe(true);
  expect(['Arch 2', 'Arch 3', 'Cane 2'].map((name) => modelOn(standIn, name))).toMatchObject(
    ['>Cane 1', '>Arch 1', '>Arch 2'].map((ModelChain) => ({ ModelChain, Transparency: '0' })),
  );
  await expect(app.part('follow-up')).toContainText('Layout not saved');
  link.close();
});

test('a late reply never overwrites a newer one', async ({ app, connect }) => {
  const standIn = await connect();
  await app.openController('Front Yard');
  await expect(entriesOn(app, 'pixel:1')).toHaveCount(3);
  standIn.faults.delayMs = 2500;
  await app.tap('Refresh');
  await app.tap('Move Arch 3');
  standIn.faults.delayMs = 0;
  await app.pick('Port', 'Pixel port 2');
  await app.tap('Save');
  await expect(entriesOn(app, 'pixel:2')).toHaveText([/^Arch 3/]);
  await expect(app.button('Refresh')).toBeEnabled();
  await expect(entriesOn(app, 'pixel:1')).toHaveCount(2);
});
