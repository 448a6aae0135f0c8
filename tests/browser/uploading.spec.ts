import { expect, moveModel, rowOf, setTimeoutTo, test } from './support/fixtures';

const uploadsTo = (standIn) =>
  standIn.requests.flatMap((url) => /^\/uploadController\?ip=(.*)/.exec(url)?.[1] ?? []);

async function upload(app, controller, button = 'Upload') {
  await app.openController(controller);
  await app.tap('Upload outputs');
  await app.confirm(button);
}

test('marks the controllers that a move changed, uploads them all, and clears the marks', async ({
  app,
  connect,
}) => {
  const standIn = await connect('yard', { faults: { upload: () => 'succeed' } });
  await moveModel(app, 'Arch 3', { Controller: 'Garage', Port: 'Pixel port 3' });
  await app.tab('Controllers');
  const marked = app.part('controller-row').filter({ hasText: 'Needs upload' });
  await expect(marked).toHaveText([/^Front Yard/, /^Old Roof/, /^Garage/]);

  await app.tap('Uploads');
  await app.tap('Upload all');
  await app.confirm('Upload');
  await expect(app.part('upload Garage')).toContainText("Uploaded to controller '127.0.1.12'");
  expect(uploadsTo(standIn)).toEqual(['127.0.1.10', '127.0.1.11', '127.0.1.12']);
  await app.tap('Done');
  await expect(rowOf(app, 'Garage')).toContainText('Uploaded');
  await expect(marked).toHaveCount(0);
});

test('stops a run of uploads after the one under way', async ({ app, connect }) => {
  const standIn = await connect('yard', {
    faults: { upload: () => 'succeed', uploadDelayMs: 4000 },
  });
  await moveModel(app, 'Arch 3', { Controller: 'Garage', Port: 'Pixel port 3' });
  await app.tap('Uploads');
  await app.tap('Upload all');
  await app.confirm('Upload');
  await app.tap('Stop after this one');
  await expect(app.part('upload Front Yard')).toContainText('Uploaded to controller');
  await expect(app.part('upload Garage')).toContainText(/Needs upload.*Stopped before its turn/);
  expect(uploadsTo(standIn)).toEqual(['127.0.1.10']);
});

test('follows a slow upload from the list, and calls a lost reply unknown', async ({
  app,
  connect,
}) => {
  const standIn = await connect('yard', { faults: { upload: () => 'hang' } });
  await setTimeoutTo(app, 2);
  await upload(app, 'Garage');
  await expect(app.text(/still running. A dialog may be open on the desktop/)).toBeVisible();
  await app.tap('Back');
  await expect(rowOf(app, 'Garage')).toContainText(/Uploading 0:\d\d/);
  await standIn.stop();
  await standIn.restart();
  await expect(rowOf(app, 'Garage')).toContainText('Upload outcome unknown');
  expect(uploadsTo(standIn)).toHaveLength(1);
});

test('asks first for an inactive controller, and says what a failure suggests', async ({
  app,
  connect,
  allowed,
}) => {
  allowed.push('127.0.1.13');
  await connect();
  await app.openController('Porch');
  await app.tap('Upload outputs');
  await expect(app.part('dialog')).toContainText('It is inactive in xLights.');
  await app.confirm('Upload anyway');
  await expect(app.part('toast')).toContainText("Upload to controller '127.0.1.13' failed.");
  await expect(app.text(/can't reach 127.0.1.13 either/)).toBeVisible();
  await expect(app.part('toast')).toBeHidden();
  await expect(app.text("Upload to controller '127.0.1.13' failed.")).toBeVisible();
});

test('names the model that an overlap would leave out, and says why where it sends nothing', async ({
  app,
  connect,
}) => {
  await connect('awkward');
  await app.openController('Façade & Gate #1');
  await app.tap('Upload outputs');
  await expect(app.part('dialog')).toContainText('will leave out Both First 1');
  await app.confirm('Cancel');
  for (const [name, reason] of [
    ['Twin B', /shares 127.0.2.11 with Twin A/],
    ['Multicast', /address is MULTICAST/],
  ]) {
    await app.openController(name);
    await expect(app.text(reason)).toBeVisible();
    await expect(app.button('Upload outputs')).toHaveCount(0);
  }
  await expect(app.button('Open web UI')).toHaveCount(0);
});
