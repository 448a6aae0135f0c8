import {
  chainChoices,
  pickController,
  portChoices,
  protocolChoices,
  remoteChoices,
} from '@/services/wiring/draft';
import { portKey } from '@/services/wiring/labels';
import { previewPlan } from '@/services/wiring/preview';
import { stringPlaces } from '@/services/wiring/strings';
import { draftFor, openDesktop, planFor } from './support/desktop';

let show;
beforeEach(async () => {
  show ??= await (await openDesktop()).truth();
});

const choices = (list, name, picks = {}) =>
  list(show, show.models.get(name), draftFor(show, name, picks));
const preview = (name, picks) =>
  previewPlan(show, planFor(show, name, picks).plan).map(({ number, models }) => [
    number,
    ...models.map(({ modelName, string }) => modelName + (string ? ` #${string}` : '')),
  ]);

it('resets the port, position and protocol with the controller', () => {
  expect(pickController(draftFor(show, 'Arch 2', {}), 'Garage')).toMatchObject({
    port: null,
    chainAfter: null,
    protocol: null,
  });
});

it('offers the chain without the model itself, one remote at a time', () => {
  expect(choices(chainChoices, 'Arch 2')).toEqual(['Arch 1', 'Arch 3']);
  expect(choices(chainChoices, 'Arch 2', { port: 17, remote: 'A' })).toEqual([
    'Bush A1',
    'Bush A2',
  ]);
  expect(choices(chainChoices, 'Arch 2', { port: 17, remote: 'B' })).toEqual(['Bush B1']);
});

it('offers only ports where every string fits', () => {
  expect(choices(portChoices, 'Mega Tree', { controller: 'Porch' }).map(portKey)).toEqual(
    [1, 2, 3, 4, 5].map((number) => `pixel:${number}`),
  );
});

it("offers the controller's own remotes, on pixel ports only", () => {
  expect(choices(remoteChoices, 'Arch 1').join('')).toBe('ABCDEF');
  expect(choices(remoteChoices, 'Chimney').join('')).toBe('ABC');
  expect(choices(remoteChoices, 'Porch Rail')).toEqual([]);
  expect(choices(remoteChoices, 'Flood Left')).toEqual([]);
});

it("keeps the model's protocol on a controller without capabilities", () => {
  expect(
    choices(protocolChoices, 'Flood Left', { controller: 'No Vendor', port: 1, kind: 'serial' }),
  ).toEqual(['dmx']);
  expect(
    choices(portChoices, 'Arch 1', { controller: 'No Vendor' }).every(
      ({ kind }) => kind === 'pixel',
    ),
  ).toBe(true);
});

it('shows both chains as they will be, and what each string lands beside', () => {
  expect(preview('Arch 2', { port: 3, chainAfter: 'Cane 1' })).toEqual([
    [3, 'Cane 1', 'Arch 2', 'Cane 2'],
    [1, 'Arch 1', 'Arch 3'],
  ]);
  expect(preview('Mega Tree', { port: 6 })).toEqual([
    [6, 'Mega Tree #1'],
    [7, 'Mega Tree #2'],
    [8, 'Mega Tree #3'],
    [9, 'Mega Tree #4', 'Tree Star'],
    [5],
  ]);
});

it('warns of what cannot be undone', () => {
  expect(planFor(show, 'Chimney', { controller: 'Garage', port: 3 }).plan.loss).toMatch(
    /#201:1.*for good/,
  );
  expect(planFor(show, 'Chimney', { port: 3 }).plan.loss).toBeNull();
});

it('plans no write for an untouched draft', () => {
  const planned = show.modelNames.map((name) => planFor(show, name, {}).plan).filter(Boolean);
  expect(planned).toHaveLength(25);
  expect(planned.flatMap(({ changes }) => changes)).toEqual([]);
});

it.each([
  ['Arch 1', { controller: 'Old Roof', port: 3 }, /Old Roof has Auto Layout Models turned off/],
  ['Arch 1', { controller: 'Show Player' }, /is a player/],
  ['Arch 1', { controller: 'Nope' }, /no controller called Nope/],
  ['Arch 1', { controller: 'Garage' }, /Pick a port/],
  ['Arch 1', { port: 33 }, /Front Yard has no port 33/],
  ['Mega Tree', { port: 30 }, /4 strings of Mega Tree don't fit/],
  ['Arch 1', { chainAfter: 'Arch 1' }, /can't follow itself/],
  ['Arch 1', { chainAfter: 'Cane 1' }, /Cane 1 is not on port 1/],
  ['Wreath', { protocol: 'apa102' }, /Garage can't be set to apa102/],
  ['Porch Rail', { remote: 'A' }, /Porch has no smart remote A/],
  ['Flood Left', { remote: 'A' }, /Only a pixel protocol/],
  ['Flood Left', { dmxChannel: '2' }, /Channels 2–4 overlap Flood Right/],
  ['Flood Left', { dmxChannel: '511' }, /needs 3 channels/],
  ['Flood Left', { dmxChannel: '1.5' }, /whole number from 1 to 512/],
  [
    'Window Screen',
    { controller: 'Tune To Sign', port: 1, kind: 'panel' },
    /takes one model, and Sign Panel/,
  ],
  [
    'Roof Left',
    { controller: 'Garage', port: 3 },
    /Roof Right is set from Roof Left, and would be dragged/,
  ],
])('refuses %s with %j', (name, picks, message) => {
  expect(planFor(show, name, picks).refusal.message).toMatch(message);
});

it.each([
  ['Arch 2', { port: 3 }, []],
  [
    'Arch 2',
    { protocol: 'apa102' },
    [/^This port will mix (apa102 and ws2811|ws2811 and apa102),/i],
  ],
  ['Arch 2', { remote: 'A' }, [/^This port will mix models with and without a smart remote/]],
])('warns of what %s with %j would mix on a port', (name, picks, warnings) => {
  const ports = previewPlan(show, planFor(show, name, picks).plan);
  expect(ports.flatMap((port) => port.warnings)).toEqual(warnings.map(expect.stringMatching));
});

it('refuses to join a broken chain, but lets a model leave one', async () => {
  const awkward = await (await openDesktop('awkward')).truth();
  expect(planFor(awkward, 'Größe', { port: 7 }).refusal.message).toMatch(/broken. Repair it first/);
  expect(planFor(awkward, 'Both First 1', { port: 9 }).plan.changes).toHaveLength(1);
});

it.each([
  [23, 2, false, '23A 24A 21B 22B'],
  [23, 1, false, '23A 24A 25A 26A'],
  [17, 2, true, '17A 17B 18A 18B'],
])(
  'spreads strings from port %i over %i remotes as xLights does',
  (port, cascadeRemotes, cascadeOnPort, places) => {
    const wiring = { port, protocol: 'ws2811', smartRemote: 'A', cascadeRemotes, cascadeOnPort };
    expect(
      stringPlaces(wiring, 4)
        .map((place) => place.port.number + place.smartRemote)
        .join(' '),
    ).toBe(places);
  },
);
