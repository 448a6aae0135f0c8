import path from 'node:path';
import { checkController } from '@/services/wiring/checks';
import { publicShowPaths } from '../../tools/stand-in';
import { altered, openDesktop } from './support/desktop';

async function flags(show, edits = []) {
  const { standIn, truth } = await openDesktop(show);
  for (const [model, key, data] of edits) standIn.desktop.edit(model, key, data);
  const whole = await truth();
  return whole.controllers.flatMap((controller) =>
    checkController(whole, controller, true).map(
      ({ kind, models }) => `${kind}: ${models.join(', ') || controller.name}`,
    ),
  );
}

const PORT = 'ModelControllerConnectionPort';

it.each(['yard', 'yard-2023.11', 'usual', 'tenfold'])('raises nothing on %s', async (name) => {
  expect(await flags(name)).toEqual([]);
});

it('flags each fault in awkward', async () => {
  expect(await flags('awkward')).toEqual([
    'noPort: No Port',
    'beginnings: Both First 1, Both First 2',
    'leftOut: Both First 1',
    'noSuchPort: Past The End',
    'sharedAddress: Twin A',
    'sharedAddress: Twin B',
  ]);
});

it.each([
  ['loop: Arch 2, Arch 3', [['Arch 2', 'ModelChain', '>Arch 3']]],
  ['fork: Arch 2, Arch 3', [['Arch 3', 'ModelChain', '>Arch 1']]],
  ['gap: Roof Right, Chimney', [['Chimney', PORT, '1']]],
  [
    'mixedProtocols: Arch 3, Arch 1, Arch 2',
    [['Arch 3', 'ModelControllerConnectionProtocol', '1']],
  ],
  ['mixedRemotes: Bush B1', [['Bush B1', 'SmartRemote', '-1']]],
  ['noSuchRemote: Porch Rail', [['Porch Rail', 'SmartRemote', '0']]],
  ['noSuchPort: Mega Tree', [['Mega Tree', PORT, '30']]],
  ['leftOut: Flood Right', [['Flood Right', 'ModelControllerConnectionDMXChannel', '2']]],
  ['overlap: Chimney, Roof Left', [['Chimney', 'ModelStartChannel', '!Old Roof:10']]],
])('flags %s', async (flag, edits) => {
  expect(await flags('yard', edits)).toContain(flag);
});

it.each([
  ['missingLink: Arch 3', { 'Arch 3': { ModelChain: '>Gone' } }],
  ['noSuchProtocol: Eave RGBW', { 'Eave RGBW': { ControllerConnection: { Protocol: 'apa102' } } }],
])('flags %s as a show file may hold it', async (flag, models) => {
  expect(await flags(altered('yard', models))).toEqual([flag]);
});

it('lets a model mirror another on purpose', async () => {
  expect(await flags('yard', [['Chimney', 'ModelStartChannel', '@Roof Left:1']])).toEqual([]);
});

const PUBLIC_FAULTS = {
  'hanson-pb16.json': { noSuchPort: 1, beginnings: 1, leftOut: 1 },
  'kir-kulp-42.json': {},
  'wizlights-dmx.json': { leftOut: 6, sharedAddress: 3 },
};

for (const file of publicShowPaths()) {
  it(`flags only the real faults of ${path.basename(file)}`, async () => {
    const counts = {};
    for (const [kind] of (await flags(file)).map((flag) => flag.split(':')))
      counts[kind] = (counts[kind] ?? 0) + 1;
    expect(counts).toEqual(PUBLIC_FAULTS[path.basename(file)]);
  });
}
