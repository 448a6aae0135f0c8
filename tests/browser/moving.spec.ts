import {
  draftMove,
  entriesOn,
  expect,
  modelOn,
  moveModel,
  setTimeoutTo,
  test,
  writesTo,
} from './support/fixtures';

const TO_CANES = { Port: 'Pixel port 3', 'Chain position': 'After Cane 1' };
const links = (standIn) =>
  ['Arch 2', 'Arch 3', 'Cane 2'].map((name) => modelOn(standIn, name).ModelChain);
const [OLD_LINKS, NEW_LINKS] = [
  ['>Arch 1', '>Arch 2', '>Cane 1'],
  ['>Cane 1', '>Arch 1', '>Arch 2'],
];

test('shows both chains as they will be, and Cancel writes nothing', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Arch 2', TO_CANES);
  await expect(app.part('preview Front Yard pixel:3')).toContainText('1Cane 12Arch 23Cane 2');
  await expect(app.part('preview Front Yard pixel:1')).toContainText('1Arch 12Arch 3');
  await app.pick('Controller', 'Garage');
  await expect(app.field('Port')).toHaveValue('');
  await expect(app.button('Save')).toBeDisabled();
  await app.pick('Controller', 'Old Roof');
  await expect(app.text(/Old Roof has Auto Layout Models turned off/)).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button('Edit')).toBeVisible();
  expect(writesTo(standIn)).toEqual([]);
});

test('offers Undo, and keeps a reminder until the layout is saved', async ({ app, connect }) => {
  const standIn = await connect();
  await moveModel(app, 'Arch 2', TO_CANES);
  expect(links(standIn)).toEqual(NEW_LINKS);
  await app.tap('Undo');
  await app.confirm('Undo');
  await expect(app.part('toast')).toContainText('Put the wiring back');
  expect(links(standIn)).toEqual(OLD_LINKS);

  await app.tab('Settings');
  await expect(app.part('follow-up')).toContainText('Layout not saved');
  await app.tap('Save layout');
  await expect(app.part('dialog')).toContainText('also saves any other unsaved changes');
  await app.confirm('Save layout');
  await expect(app.part('follow-up')).toBeHidden();
  expect(standIn.desktop.saves).toBe(1);
});

test('a double tap on Save moves once', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Tree Star', { Port: 'Pixel port 2' });
  await expect(app.button('Save')).toBeEnabled();
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.part('toast')).toContainText('Moved Tree Star');
  expect(writesTo(standIn)).toHaveLength(4);
});

test('asks again when the chain changed on the desktop', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Arch 2', TO_CANES);
  await expect(app.button('Save')).toBeEnabled();
  standIn.desktop.edit('Tree Star', 'ModelControllerConnectionPort', '3');
  await app.tap('Save');
  await expect(app.text('The wiring changed on the desktop.')).toBeVisible();
  await expect(app.part('preview Front Yard pixel:3')).toContainText('3Cane 24Tree Star');
  expect(writesTo(standIn)).toEqual([]);
  await app.tap('Save');
  await expect(app.part('toast')).toContainText('Moved Arch 2');
});

test('warns when a write is ignored, and keeps the draft', async ({ app, connect }) => {
  const standIn = await connect();
  standIn.faults.ignoreWrite = ({ key }) => key.endsWith('Port');
  await draftMove(app, 'Arch 2', TO_CANES);
  await app.tap('Save');
  await expect(app.text('Desktop did not apply all changes.')).toBeVisible();
  await expect(app.text(/Arch 2 is on port 1, not on port 3/)).toBeVisible();
  await expect(app.field('Port')).toHaveValue('pixel:3');
  expect(links(standIn)).toEqual(OLD_LINKS);
});

for (const way of ['the draft', 'the reminder']) {
  test(`finishes a move from ${way} after the desktop restarts`, async ({ app, connect }) => {
    const standIn = await connect();
    await draftMove(app, 'Arch 2', TO_CANES);
    standIn.faults.dieAfterWrite = 6;
    await app.tap('Save');
    await expect(app.text('Applied: Arch 3 after Arch 1.')).toBeVisible();
    await standIn.restart();
    if (way === 'the draft') await app.tap('Save');
    else {
      await app.tap('Cancel');
      await app.tap('Finish it');
      await app.confirm('Finish');
    }
    await expect(app.part('toast')).toContainText('Moved Arch 2');
    expect(links(standIn)).toEqual(NEW_LINKS);
    expect(modelOn(standIn, 'Arch 2').Transparency).toBe('0');
  });
}

test('says that xLights is still working, and Back does not leave', async ({
  app,
  connect,
  page,
}) => {
  const standIn = await connect();
  await setTimeoutTo(app, 2);
  await draftMove(app, 'Tree Star', { Port: 'Pixel port 2' });
  standIn.faults.writeDelayMs = 5000;
  await app.tap('Save');
  await expect(app.part('dialog')).toContainText('xLights is still working');
  standIn.faults.writeDelayMs = 0;
  await page.goBack();
  await expect(app.part('toast')).toContainText('Moved Tree Star');
  await expect(app.button('Edit')).toBeVisible();
  expect(writesTo(standIn)).toHaveLength(4);
});

test('says what to do about a model that is out of reach', async ({ app, connect }) => {
  await connect();
  await draftMove(app, 'Back Gate', { Port: 'Pixel port 5' });
  await app.tap('Save');
  await expect(app.text('Back Gate is out of reach, so nothing was changed.')).toBeVisible();
  await expect(app.text(/Preview to All Models/)).toBeVisible();
});

test('asks before it replaces a hand-set start channel', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Chimney', { Controller: 'Garage', Port: 'Pixel port 3' });
  await app.tap('Save');
  await expect(app.part('dialog')).toContainText('replaces it for good');
  expect(writesTo(standIn)).toEqual([]);
  await app.confirm('Move anyway');
  await expect(app.part('toast')).toContainText('Moved Chimney');
  await expect(app.button('Undo')).toHaveCount(0);
});

test('edits a DMX channel, and refuses an overlap', async ({ app, connect }) => {
  const standIn = await connect();
  await draftMove(app, 'Flood Left', {});
  await app.field('DMX channel').fill('3');
  await expect(app.text('Channels 3–5 overlap Flood Right.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.field('DMX channel').fill(' 20');
  await app.tap('Save');
  await expect(app.part('toast')).toContainText('Moved Flood Left');
  expect(modelOn(standIn, 'Flood Left').ControllerConnection.channel).toBe('20');
});

test('flags a broken chain, and repairs it in the order picked', async ({ app, start }) => {
  const standIn = await start();
  standIn.desktop.edit('Arch 2', 'ModelControllerConnectionPort', '2');
  await app.connect(standIn);
  await expect(app.part('controller-row').first()).toContainText('2 problems');
  await app.openController('Front Yard');
  await expect(entriesOn(app, 'pixel:1')).toHaveText([
    /^Arch 1/,
    /^Arch 3.*Left out of the port map/,
  ]);
  await app.tap('Repair');
  await app.tap('Put Arch 3 earlier');
  await app.tap('Save');
  await expect(entriesOn(app, 'pixel:1')).toHaveText([
    'Arch 3Start 7 · 75 channels',
    'Arch 1Start 82 · 75 channels',
  ]);
  await expect(app.button('Repair')).toHaveCount(0);
});
