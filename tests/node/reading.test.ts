import path from 'node:path';
import { readShow } from '@/services/operations/readShow';
import { universesOf } from '@/services/wiring/channels';
import { groupsHolding, resolveMember } from '@/services/wiring/groups';
import { factsOf } from '@/services/wiring/modelFacts';
import { portsOf } from '@/services/wiring/ports';
import {
  filterModels,
  NO_FILTER,
  ownersOfChannel,
  searchControllers,
  searchNames,
} from '@/services/wiring/search';
import { loadRecording, publicShowPaths, showPaths } from '../../tools/stand-in/recordings';
import { altered, cable, controllerNamed, openDesktop, portOn } from './support/desktop';

const read = async (show) => readShow((await openDesktop(show)).client);
const facts = (show, name) => factsOf(show, show.models.get(name));

it.each([...showPaths(), ...publicShowPaths()].map((file) => [path.basename(file), file]))(
  'opens %s whole',
  async (_, file) => {
    const recording = loadRecording(file);
    const show = await read(recording);
    expect(show.unreadable).toEqual([]);
    expect(show.portMaps.size).toBe(
      Object.keys(recording).filter((url) => url.includes('PortMap')).length,
    );
    expect(show.models.size + show.groups.size).toBe(JSON.parse(recording['/getModels']).length);

    const entries = show.controllers
      .flatMap((controller) => portsOf(show, controller))
      .flatMap(({ models }) => models);
    const sent = Object.entries(recording).flatMap(([url, body]) =>
      url.includes('PortMap') ? (body.match(/\{"name":/g) ?? []) : [],
    );
    expect(entries.filter(({ listed }) => listed)).toHaveLength(sent.length);
    expect(entries.filter(({ modelName }) => !show.models.has(modelName))).toEqual([]);

    for (const { modelName, string, listed } of entries.filter((entry) => entry.listed)) {
      expect(show.models.get(modelName).strings).toBeGreaterThanOrEqual(string ?? 1);
      if ((string ?? 1) === 1)
        expect(facts(show, modelName).absoluteStart).toBe(listed.startChannel);
    }
    for (const group of show.groups.values()) {
      for (const label of group.members) {
        const { kind, target } = resolveMember(show, label);
        expect((kind === 'group' ? show.groups : show.models).has(target)).toBe(true);
        expect(label === target || label.startsWith(`${target}/`)).toBe(true);
      }
    }
  },
);

describe.each(['yard', 'yard-2023.11'])('%s', (name) => {
  it('shows every port that a controller has, of all four kinds', async () => {
    const show = await read(name);
    const count = (controller) =>
      portsOf(show, controllerNamed(show, controller)).map(({ kind }) => kind);
    expect(count('Front Yard')).toEqual([...Array(32).fill('pixel'), 'serial']);
    expect(count('Window TV')).toEqual(['serial', 'panel', 'virtualMatrix']);
    expect(count('Show Player')).toEqual([]);
    expect(portOn(show, 'Front Yard', 6).models).toMatchObject([
      { modelName: 'Mega Tree', string: 2, stringCount: 4 },
    ]);
    expect(portOn(show, 'Front Yard', 17).models.map(({ smartRemote }) => smartRemote)).toEqual([
      'A',
      'A',
      'B',
    ]);
    expect(portOn(show, 'Garage', 2).pixels).toBe(40);
    expect(universesOf(show, 'Old Roof')).toEqual([200, 201]);
  });

  it("resolves a model's channels, and guesses none", async () => {
    const show = await read(name);
    expect(facts(show, 'Mega Tree')).toMatchObject({
      absoluteStart: 340,
      channelCount: 1200,
      pixelCount: 400,
    });
    expect(facts(show, 'Roof Right')).toMatchObject({
      controllerName: 'Old Roof',
      absoluteStart: 2200,
      before: 'Roof Left',
      after: null,
    });
    expect(facts(show, 'Roof Right').origin).toEqual({ kind: 'Model', name: 'Roof Left' });
    expect(facts(show, 'Chimney').universe).toEqual({ number: 201, channel: 1 });
    expect(facts(show, 'Bush A2')).toMatchObject({ before: 'Bush A1', after: null });
    expect(facts(show, 'Flood Left')).toMatchObject({ channelCount: 3, pixelCount: null });
    expect(facts(show, 'New Snowflake')).toMatchObject({
      controllerName: null,
      channelCount: null,
      universe: null,
    });
  });
});

it('reads the odd names and broken JSON of awkward exactly', async () => {
  const show = await read('awkward');
  const facade = 'Façade & Gate #1';
  expect(controllerNamed(show, facade).description).toBe('12" box\tleft\nof the gate \\ fence');
  expect(portOn(show, facade, 6).models).toMatchObject([{ modelName: 'Post-str-2', string: null }]);
  expect(portOn(show, facade, 5).models).toMatchObject([{ modelName: 'Line', string: 2 }]);
  expect(portOn(show, facade, 7).models).toMatchObject([
    { modelName: 'Both First 2' },
    { modelName: 'Both First 1', listed: null },
  ]);
  expect(cable(show, 'Second Screen', 2, 'virtualMatrix')).toEqual(['Screen Two']);
});

it('shows the rest of a show with odd parts, and names them', async () => {
  const { client, standIn } = await openDesktop();
  const replies = {
    '/getControllers': standIn
      .read('/getControllers')
      .replace('"channels":730', '"channels":"many"'),
    '/getModel?model=Wreath': '{"name":',
    '/getControllerPortMap?name=Porch': '[]',
  };
  standIn.faults.intercept = (url) => replies[url] && { status: 200, body: replies[url] };
  const show = await readShow(client);
  expect([...show.unreadable].sort()).toEqual([
    'controller Garage',
    'model Wreath',
    'the ports of Porch',
  ]);
  expect([show.controllers.length, show.portMaps.size, show.models.size]).toEqual([9, 8, 25]);
});

describe('groups', () => {
  it('finds those that hold a model directly, through a submodel and through a group', async () => {
    const show = await read('yard');
    expect(groupsHolding(show, 'Arch 1')).toEqual([
      { group: 'Arches', through: null },
      { group: 'Whole Yard', through: 'Arches' },
    ]);
    expect(groupsHolding(show, 'Tree Star')).toEqual([
      { group: 'Whole Yard', through: 'Tree Star/Inner' },
    ]);
  });

  it('copes with missing members and groups that contain each other', async () => {
    const show = await read(
      altered('yard', { Arches: { models: 'Arch 1, Whole Yard,Gone,Gone/Part' } }),
    );
    expect(
      show.groups.get('Arches').members.map((label) => resolveMember(show, label).kind),
    ).toEqual(['model', 'group', 'missing', 'missing']);
    expect(groupsHolding(show, 'Mega Tree').map(({ group }) => group)).toEqual([
      'Whole Yard',
      'Arches',
    ]);
  });
});

describe('search', () => {
  const names = [
    'Arch 10',
    'arch 2',
    'Étoile de Noël',
    'Größe',
    'Mega  Tree',
    "Santa's Sleigh (L)",
    '星',
  ];

  it.each([
    ['arch', ['arch 2', 'Arch 10']],
    ['NOEL  etoile ', ['Étoile de Noël']],
    ['grosse', ['Größe']],
    ['tree\u00a0mega', ['Mega  Tree']],
    ['megatree', ['Mega  Tree']],
    ['santa’s (l', ["Santa's Sleigh (L)"]],
    ['星', ['星']],
    ['.*', []],
  ])('finds %j', (query, found) => expect(searchNames(names, query)).toEqual(found));

  it('finds controllers, channel owners and filtered models', async () => {
    const show = await read('yard');
    expect(searchControllers(show.controllers, '0.1.12').map(({ name }) => name)).toEqual([
      'Garage',
    ]);
    expect([81, 82, 700, 3000].map((channel) => ownersOfChannel(show, channel))).toEqual([
      ['Arch 1'],
      ['Arch 2'],
      ['Mega Tree'],
      [],
    ]);
    const filtered = (filter) =>
      filterModels(show, show.modelNames, { ...NO_FILTER, ...filter }, new Set(['Wreath']));
    expect(filtered({ controllerName: 'Old Roof' })).toEqual([
      'Chimney',
      'Roof Left',
      'Roof Right',
    ]);
    expect(filtered({ layoutGroup: 'Back Yard' })).toEqual(['Back Fence', 'Back Gate']);
    expect(filtered({ unassigned: true })).toEqual(['New Snowflake']);
    expect(filtered({ hasProblem: true })).toEqual(['Wreath']);
  });
});
