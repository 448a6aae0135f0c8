import { loadRecording } from '../recordings';
import { get, modelOf, standInStarter } from '../testSupport';
import { modelUrl, portMapUrl, writeUrl } from '../urls';

const start = standInStarter();
const PORT = 'ModelControllerConnectionPort';
const portOf = (standIn, model: string) => modelOf(standIn, model)?.connection.Port;

test('a click makes the next write land on the clicked model', async () => {
  const standIn = await start();
  standIn.desktop.click('Wreath');
  await get(standIn, writeUrl('Tree Star', PORT, '3'));
  expect([portOf(standIn, 'Wreath'), portOf(standIn, 'Tree Star')]).toEqual(['3', '9']);
});

test('All Models brings a model of another preview within reach', async () => {
  const standIn = await start();
  standIn.desktop.showPreview('All Models');
  await get(standIn, writeUrl('Back Gate', PORT, '7'));
  expect(portOf(standIn, 'Back Gate')).toBe('7');
});

test('a group outside the shown preview releases nothing', async () => {
  const standIn = await start();
  standIn.desktop.showPreview('Back Yard');
  await get(standIn, writeUrl('Back Gate', PORT, '7'));
  await get(standIn, writeUrl('Arches', 'SubModels', '1'));
  await get(standIn, writeUrl('Back Fence', PORT, '8'));
  expect([portOf(standIn, 'Back Gate'), portOf(standIn, 'Back Fence')]).toEqual(['8', '4']);
});

test('an edit at the desktop reaches its own model and leaves the selection', async () => {
  const standIn = await start();
  standIn.desktop.click('Wreath');
  standIn.desktop.edit('Tree Star', PORT, '10');
  await get(standIn, writeUrl('Tree Star', PORT, '3'));
  expect([portOf(standIn, 'Wreath'), portOf(standIn, 'Tree Star')]).toEqual(['3', '10']);
});

test('a rename carries through chains, start channels, groups and port maps', async () => {
  const standIn = await start();
  standIn.desktop.rename('Arch 1', 'Zig');
  standIn.desktop.rename('Roof Left', 'Gable');
  expect((await get(standIn, modelUrl('Arch 1'))).status).toBe(503);
  expect(modelOf(standIn, 'Arch 2')?.attributes.ModelChain).toBe('>Zig');
  expect(modelOf(standIn, 'Roof Right')?.attributes.StartChannel).toBe('>Gable:1');
  expect(modelOf(standIn, 'Arches')?.attributes.models).toBe('Zig,Arch 2,Arch 3');
  expect(standIn.read(portMapUrl('Front Yard'))).toContain('"name":"Zig"');
  expect(JSON.parse(standIn.read('/getModels')).pop()).toBe('Zig');
});

test('a removal leaves the chain broken and the selection empty', async () => {
  const standIn = await start();
  standIn.desktop.click('Arch 2');
  standIn.desktop.remove('Arch 2');
  await get(standIn, writeUrl('Wreath', PORT, '3'));
  expect(standIn.read('/getModels')).not.toContain('"Arch 2"');
  expect(modelOf(standIn, 'Arches')?.attributes.models).toBe('Arch 1,Arch 3');
  expect(standIn.read(portMapUrl('Front Yard'))).not.toContain('Arch 3');
  expect(portOf(standIn, 'Wreath')).toBe('3');
});

test('opening another show changes the folder and every read, and saves are counted', async () => {
  const standIn = await start();
  const awkward = loadRecording('awkward');
  expect((await get(standIn, '/getShowFolder')).body).toBe('/shows/Stand-in');
  await get(standIn, '/saveLayout');
  standIn.desktop.openShow(awkward, '/shows/Other');
  expect(standIn.read('/getShowFolder')).toBe('/shows/Other');
  expect(standIn.read('/getControllers')).toBe(awkward['/getControllers']);
  expect(standIn.desktop.saves).toBe(1);
});

test('an unreadable reply is still served as recorded after a write', async () => {
  const standIn = await start();
  const odd = { [modelUrl('Mailbox')]: '{"name":', [portMapUrl('Spare')]: 'nonsense' };
  standIn.desktop.openShow({ ...loadRecording('yard'), ...odd }, '/shows/Odd');
  await get(standIn, writeUrl('Wreath', PORT, '3'));
  expect(portOf(standIn, 'Wreath')).toBe('3');
  expect(Object.keys(odd).map((url) => standIn.read(url))).toEqual(Object.values(odd));
});
