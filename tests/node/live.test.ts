import { execFile } from 'node:child_process';
import { cable, openDesktop } from './support/desktop';

const live = ({ host, port }, ...args) =>
  new Promise((resolve) => {
    const command = [
      require.resolve('tsx/cli'),
      'tools/live/cli.ts',
      ...args,
      '--host',
      host,
      '--port',
      String(port),
    ];
    execFile(process.execPath, command, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err }),
    );
  });

it("prints the show in the spec's data model", async () => {
  const { standIn } = await openDesktop();
  const { controllers, models, groups } = JSON.parse((await live(standIn, 'show')).out);
  expect(controllers[0]).toMatchObject({
    name: 'Front Yard',
    ip: '127.0.1.10',
    active: true,
    startChannel: 1,
    endChannel: 1899,
  });
  expect(controllers[0].ports[5].models).toMatchObject([
    { modelName: 'Mega Tree', position: 1, startChannel: 640, channels: 300 },
  ]);
  expect(models.find(({ name }) => name === 'Bush A2')).toMatchObject({
    absoluteStart: 1690,
    port: 17,
    chainAfter: 'Bush A1',
    smartRemote: 'A',
  });
  expect(groups[0]).toEqual({
    name: 'Arches',
    members: ['Arch 1', 'Arch 2', 'Arch 3'],
    layoutGroup: 'Default',
  });
});

it('exits 0 only for a verified move', async () => {
  const { standIn, truth } = await openDesktop();
  const move = (...args) =>
    live(standIn, 'move', '--model=arch 2', '--controller=GARAGE', '--remote=none', ...args);
  expect(await move('--to-port=99', '--after=')).toMatchObject({
    code: 1,
    err: 'Garage has no port 99.\n',
  });
  standIn.faults.ignoreWrite = ({ key }) => key === 'Controller';
  expect(await move('--to-port=1', '--after=')).toMatchObject({
    code: 1,
    err: expect.stringContaining('Desktop did not apply all changes.'),
  });
  standIn.faults = {};
  expect((await move('--to-port=1', '--after=')).code).toBe(0);
  expect(cable(await truth(), 'Garage', 1)).toEqual(['Arch 2', 'Door Frame', 'Wreath']);
});

it.each([
  ['Tree Star', 'Front Yard', 8, 'Mega Tree'],
  ['Chimney', 'Old Roof', 1, 'Roof Right'],
])(
  'hangs %s on %s port %i after %s, which takes no link',
  async (model, controller, port, after) => {
    const { standIn, truth } = await openDesktop();
    await live(
      standIn,
      'move',
      `--model=${model}`,
      `--controller=${controller}`,
      `--to-port=${port}`,
      `--after=${after}`,
    );
    expect(cable(await truth(), controller, port).slice(-2)).toEqual([after, model]);
  },
);

it('exits 0 only for a successful upload', async () => {
  const { standIn } = await openDesktop();
  expect((await live(standIn, 'upload', '--controller=Garage')).code).toBe(1);
  standIn.faults.upload = () => 'succeed';
  expect(await live(standIn, 'upload', '--controller=Garage')).toMatchObject({
    code: 0,
    out: "Uploaded to controller '127.0.1.12'\n",
  });
});
