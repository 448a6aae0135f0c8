import { applyPlan } from '@/services/operations/applyPlan';
import { describeOutcome } from '@/services/operations/describeOutcome';
import { checkController } from '@/services/wiring/checks';
import { protocolChoices } from '@/services/wiring/draft';
import { reversed, whyUnsafe } from '@/services/wiring/plan';
import { planRepair, suggestedOrder } from '@/services/wiring/planRepair';
import { auditUnchanged } from '../../tools/live/audit';
import { loadRecording } from '../../tools/stand-in';
import { altered, cable, controllerNamed, draftFor, openDesktop, planFor } from './support/desktop';

const ARCH_TO_CANES = ['Arch 2', { port: 3, chainAfter: 'Cane 1' }];
const told = (outcome) => Object.values(describeOutcome(outcome)).flat().join(' ');

describe('a move', () => {
  it('sends the writes of the recorded safe move, and leaves both chains whole', async () => {
    const { move, writes, truth } = await openDesktop();
    expect((await move(...ARCH_TO_CANES)).kind).toBe('done');
    const recorded = require('../../recordings/writes/safe-move-to-another-port.json').steps.map(
      ({ request }) => decodeURIComponent(request),
    );
    expect(writes()).toEqual(recorded.filter((url) => url.startsWith('/setModelProperty')));
    const after = await truth();
    expect(cable(after, 'Front Yard', 1)).toEqual(['Arch 1', 'Arch 3']);
    expect(cable(after, 'Front Yard', 3)).toEqual(['Cane 1', 'Arch 2', 'Cane 2']);
  });

  it.each([
    ['Arch 1', 'Arch 3', ['Arch 2', 'Arch 3', 'Arch 1']],
    ['Arch 3', null, ['Arch 3', 'Arch 1', 'Arch 2']],
    ['Arch 2', null, ['Arch 2', 'Arch 1', 'Arch 3']],
    ['Arch 1', 'Arch 2', ['Arch 2', 'Arch 1', 'Arch 3']],
  ])('puts %s after %s within its chain, and undoes that', async (name, chainAfter, order) => {
    const { move, truth, client } = await openDesktop();
    const before = await truth();
    const { plan } = await move(name, { chainAfter });
    expect(cable(await truth(), 'Front Yard', 1)).toEqual(order);
    expect((await applyPlan(client, await truth(), reversed(plan))).kind).toBe('done');
    expect(await truth()).toEqual(before);
  });

  it('sets every protocol that a Falcon V4 offers', async () => {
    const { move, truth } = await openDesktop();
    const show = await truth();
    const offered = protocolChoices(
      show,
      show.models.get('Tree Star'),
      draftFor(show, 'Tree Star', {}),
    );
    expect(offered).toEqual(expect.arrayContaining(['ws2801', 'dmx512p', 'sm16825']));
    expect(offered).not.toContain('ws2811 slow');
    for (const protocol of offered.reverse()) {
      await move('Tree Star', { protocol });
      expect((await truth()).models.get('Tree Star').wiring.protocol).toBe(protocol);
    }
  });

  it('corrects the protocol on a release whose list lacks a name that the app expects', async () => {
    const controllers = loadRecording('yard')['/getControllers'].replace(
      '"apa109",',
      '"apa109","new2099",',
    );
    const { move, truth } = await openDesktop(
      altered('yard', {}, { '/getControllers': controllers }),
    );
    expect((await move('Tree Star', { protocol: 'ws2801' })).kind).toBe('done');
    expect((await truth()).models.get('Tree Star').wiring.protocol).toBe('ws2801');
  });

  it('puts a protocol back on a controller without capabilities', async () => {
    const { move, truth, client } = await openDesktop();
    await move('Flood Left', { controller: 'No Vendor', port: 1, kind: 'serial', dmxChannel: '7' });
    const before = await truth();
    const { plan } = await move('Flood Left', { controller: 'Porch', port: 2 });
    expect((await applyPlan(client, await truth(), reversed(plan))).kind).toBe('done');
    expect(await truth()).toEqual(before);
  });

  it('clears a remote on a controller that has none', async () => {
    const { move, truth } = await openDesktop();
    await move('Bush A1', { controller: 'Porch', port: 1 });
    const after = await truth();
    expect(after.models.get('Bush A1').wiring).toMatchObject({
      smartRemote: null,
      chainAfter: 'Porch Rail',
    });
    expect(cable(after, 'Front Yard', 17)).toEqual(['Bush A2', 'Bush B1']);
  });

  it('clears a remote on the way to a serial port, where xLights would keep it', async () => {
    const { move, truth } = await openDesktop();
    await move('Bush B1', { port: 1, kind: 'serial', dmxChannel: '10' });
    expect((await truth()).models.get('Bush B1').wiring).toMatchObject({
      protocol: 'dmx',
      dmxChannel: 10,
      smartRemote: null,
    });
  });

  it('gives an unassigned model a port, without the remote that xLights hid when it was unassigned', async () => {
    const { move, truth, standIn } = await openDesktop();
    standIn.desktop.edit('Bush B1', 'Controller', '1');
    await move('Bush B1', { controller: 'Garage', port: 3 });
    expect((await truth()).models.get('Bush B1').wiring).toMatchObject({
      controllerName: 'Garage',
      port: 3,
      smartRemote: null,
    });
  });

  it('keeps a hand-set start channel, and never sends it a link', async () => {
    const { move, truth, writes } = await openDesktop();
    await move('Chimney', { port: 3, protocol: 'ws2801', remote: 'B' });
    expect((await truth()).models.get('Chimney')).toMatchObject({
      startChannel: '#201:1',
      wiring: { controllerName: null, port: 3, protocol: 'ws2801', smartRemote: 'B' },
    });
    expect(writes().join()).not.toMatch(/key=(ModelChain|Controller)&/);
  });

  it('never sends Beginning to a model that is there already, which would put it on channel 1', async () => {
    const { move, writes } = await openDesktop();
    await move('Tree Star', { port: 2, chainAfter: null });
    expect(writes().join()).not.toContain('ModelChain');
  });

  it('will not claim a follower whose protocol xLights would then replace', async () => {
    const odd = { ControllerConnection: { Protocol: 'apa102' } };
    const { truth } = await openDesktop(altered('yard', { 'Door Frame': odd, Wreath: odd }));
    const show = await truth();
    const { plan } = planFor(show, 'Door Frame', { port: 3 });
    expect(whyUnsafe(show, plan, 'Door Frame')).toMatch(
      /^Wreath would have to be relinked.*apa102/,
    );
  });

  it("grows a controller past where the next one's hand-set models were", async () => {
    const { move } = await openDesktop();
    expect((await move('Window Screen', { controller: 'Front Yard', port: 11 })).kind).toBe('done');
  });

  it('moves models with odd names', async () => {
    const { move, truth } = await openDesktop('awkward');
    await move('A+B 100%', { port: 2, chainAfter: 'Größe' });
    await move('constructor', { port: 2, chainAfter: null });
    expect(cable(await truth(), 'Façade & Gate #1', 2)).toEqual([
      'constructor',
      'Étoile de Noël',
      'Größe',
      'A+B 100%',
      '星',
    ]);
  });

  it('sends no other request meanwhile', async () => {
    const { client, truth, standIn } = await openDesktop();
    const show = await truth();
    let read;
    const onProgress = () => (read ??= client.getModel('Fogger'));
    await applyPlan(client, show, planFor(show, ...ARCH_TO_CANES).plan, { onProgress });
    await read;
    expect(standIn.requests.indexOf('/getModel?model=Fogger')).toBe(standIn.requests.length - 1);
  });

  it('waits for a write that outlasts the timeout, says so, and sends it once', async () => {
    let timeoutMs = 20_000;
    const { move, standIn, writes } = await openDesktop('yard', { timeoutMs: () => timeoutMs });
    standIn.faults.writeDelayMs = 60;
    standIn.faults.intercept = (url) => void (url.includes('SubModels') && (timeoutMs = 10));
    const onSlow = jest.fn();
    expect((await move('Tree Star', { port: 2 }, { onSlow })).kind).toBe('done');
    expect(onSlow).toHaveBeenCalledWith(true);
    expect(writes().filter((url) => url.includes('ConnectionPort'))).toHaveLength(1);
  });
});

describe('all or nothing', () => {
  async function expectUnchanged(desktop, attempt) {
    const before = await desktop.truth();
    const outcome = await attempt(before);
    expect(auditUnchanged(before, await desktop.truth())).toEqual([]);
    return outcome;
  }

  it('writes no wiring when the last model involved is out of reach', async () => {
    const desktop = await openDesktop();
    const outcome = await expectUnchanged(desktop, () =>
      desktop.move('Arch 2', { controller: 'Garage', port: 4, chainAfter: 'Back Fence' }),
    );
    expect(told(outcome)).toMatch(
      /^Back Gate is out of reach, so nothing was changed.*Preview to All Models/,
    );
    expect(desktop.writes().filter((url) => !/SubModels|Transparency/.test(url))).toEqual([]);
  });

  it('puts back a selected model that caught the proof', async () => {
    const desktop = await openDesktop(altered('yard', { 'Back Fence': { Transparency: '40' } }));
    desktop.standIn.desktop.showPreview('Back Yard');
    desktop.standIn.desktop.click('Back Fence');
    const outcome = await expectUnchanged(desktop, () => desktop.move('Tree Star', { port: 2 }));
    expect(outcome.kind).toBe('outOfReach');
    expect(desktop.writes()).toContain(
      '/setModelProperty?model=Back Fence&key=ModelPixelTransparency&data=40',
    );
  });

  it('writes nothing in a show without groups', async () => {
    const { standIn, move, writes } = await openDesktop('awkward');
    standIn.desktop.remove('Fêtes & Co');
    expect((await move('Größe', { port: 9 })).kind).toBe('outOfReach');
    expect(writes()).toEqual([]);
  });

  it('puts everything back and names what differs when a write is ignored', async () => {
    const desktop = await openDesktop();
    desktop.standIn.faults.ignoreWrite = ({ model, key }) =>
      model === 'Cane 2' && key === 'ModelChain';
    expect(told(await expectUnchanged(desktop, () => desktop.move(...ARCH_TO_CANES)))).toBe(
      'Desktop did not apply all changes. When read back: Cane 2 is after Cane 1, not after Arch 2. Everything was put back as it was.',
    );
  });

  it('puts back a hand-set start channel', async () => {
    const desktop = await openDesktop();
    desktop.standIn.faults.ignoreWrite = ({ key, data }) => key.endsWith('Port') && data === '3';
    const outcome = await expectUnchanged(desktop, () =>
      desktop.move('Chimney', { controller: 'Garage', port: 3 }),
    );
    expect(outcome.kind).toBe('notApplied');
  });

  it('puts back a model that was clicked on the desktop between claim and write', async () => {
    const desktop = await openDesktop();
    const { standIn } = desktop;
    standIn.faults.intercept = (url) => {
      if (!url.includes('ConnectionPort')) return;
      standIn.faults = {};
      standIn.desktop.click('Door Frame');
    };
    const outcome = await expectUnchanged(desktop, () => desktop.move(...ARCH_TO_CANES));
    expect(outcome.kind).toBe('notApplied');
    expect(desktop.writes()).toContain(
      '/setModelProperty?model=Wreath&key=ModelChain&data=>Door Frame',
    );
  });

  it("leaves someone's own edit on the desktop alone while it puts a move back", async () => {
    const { standIn, client, truth } = await openDesktop();
    const show = await truth();
    standIn.desktop.edit('Eave RGBW', 'ModelControllerConnectionPort', '7');
    const before = await truth();
    standIn.faults.ignoreWrite = ({ key }) => key.endsWith('Port');
    expect((await applyPlan(client, show, planFor(show, ...ARCH_TO_CANES).plan)).kind).toBe(
      'notApplied',
    );
    expect(auditUnchanged(before, await truth())).toEqual([]);
  });

  it.each([
    [
      'a model joined the destination',
      (desktop) => desktop.edit('Tree Star', 'ModelControllerConnectionPort', '3'),
    ],
    [
      'the follower left',
      (desktop) => desktop.edit('Arch 3', 'ModelControllerConnectionPort', '2'),
    ],
    ['a neighbour was renamed', (desktop) => desktop.rename('Cane 2', 'Cane Two')],
    ['the model was deleted', (desktop) => desktop.remove('Arch 2')],
  ])('writes nothing if %s since the plan was made', async (_, change) => {
    const { standIn, client, truth, writes } = await openDesktop();
    const show = await truth();
    change(standIn.desktop);
    expect((await applyPlan(client, show, planFor(show, ...ARCH_TO_CANES).plan)).kind).toBe(
      'outdated',
    );
    expect(writes()).toEqual([]);
  });

  it.each([
    [
      'another show is open',
      (standIn) => standIn.desktop.openShow(loadRecording('yard'), '/shows/other'),
      /another show/,
    ],
    [
      'xLights is too old',
      (standIn) => (standIn.faults.version = '2026.13'),
      /Editing needs xLights 2026.14/,
    ],
  ])('writes nothing if %s', async (_, change, message) => {
    const { standIn, client, truth, writes } = await openDesktop();
    const show = await truth();
    change(standIn);
    expect(told(await applyPlan(client, show, planFor(show, ...ARCH_TO_CANES).plan))).toMatch(
      message,
    );
    expect(writes()).toEqual([]);
  });

  it('says exactly what was applied when the connection drops', async () => {
    const { standIn, move } = await openDesktop();
    standIn.faults.dieAfterWrite = 8;
    expect((await move(...ARCH_TO_CANES)).report).toEqual({
      applied: ['Arch 3 after Arch 1'],
      unconfirmed: ['Arch 2 back at transparency 0', 'Arch 2 on port 3'],
      remaining: ['Arch 2 after Cane 1', 'Cane 2 after Arch 2'],
    });
  });
});

describe('a repair', () => {
  const problems = (show) => checkController(show, controllerNamed(show, 'Front Yard'), true);

  it.each([[['Arch 1', 'Arch 3']], [['Arch 3', 'Arch 1']]])(
    'mends the recorded broken chain as %j',
    async (order) => {
      const { standIn, client, truth } = await openDesktop();
      for (const { request } of require('../../recordings/writes/port-change-breaks-the-chain.json')
        .steps) {
        await (await fetch(`http://${standIn.host}:${standIn.port}${request}`)).text();
      }
      const broken = await truth();
      expect(problems(broken).map(({ kind }) => kind)).toEqual(['beginnings', 'leftOut']);
      const { repairFrom } = problems(broken)[0];
      expect(suggestedOrder(broken, repairFrom)).toEqual(['Arch 1', 'Arch 3']);

      expect((await applyPlan(client, broken, planRepair(broken, repairFrom, order))).kind).toBe(
        'done',
      );
      expect(cable(await truth(), 'Front Yard', 1)).toEqual(order);
      expect(problems(await truth())).toEqual([]);
    },
  );

  it('opens a loop', async () => {
    const { standIn, client, truth } = await openDesktop();
    standIn.desktop.edit('Arch 2', 'ModelChain', '>Arch 3');
    const show = await truth();
    const order = ['Arch 3', 'Arch 2', 'Arch 1'];
    expect((await applyPlan(client, show, planRepair(show, 'Arch 2', order))).kind).toBe('done');
    expect(cable(await truth(), 'Front Yard', 1)).toEqual(order);
  });
});
