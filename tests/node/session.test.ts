import { problemsOf } from '@/services/session/problems';
import { Session } from '@/services/session/Session';
import { failureFor } from '@/services/session/snapshot';
import { visitController, visitModel } from '@/services/session/visits';
import { listingsOn } from '@/services/wiring/listings';
import { reversed } from '@/services/wiring/plan';
import { inNaturalOrder } from '@/utils/text';
import { loadRecording } from '../../tools/stand-in';
import { modelUrl } from '../../tools/stand-in/urls';
import { cable, controllerNamed, openDesktop, planFor, until } from './support/desktop';

const started = [];
afterEach(() => started.splice(0).forEach((session) => session.stop()));

async function openSession(name, clientOptions) {
  const desktop = await openDesktop(name, clientOptions);
  const session = new Session(desktop.client);
  started.push(session);
  session.start();
  const snapshot = () => session.cache.store.getState();
  await until(() => snapshot().isComplete);
  return {
    ...desktop,
    session,
    snapshot,
    move: (model, picks) => session.edits.apply((show) => planFor(show, model, picks).plan),
    upload: (controller) => session.uploads.start(controllerNamed(snapshot().show, controller)),
    marked: () => [...session.edits.store.getState().needsUpload.keys()],
    uploadsSent: () => desktop.standIn.requests.filter((url) => url.startsWith('/upload')),
  };
}

describe('reading', () => {
  it('keeps what was read when the link drops, and recovers by itself', async () => {
    const { session, standIn, snapshot } = await openSession();
    await standIn.stop();
    await session.refresh();
    expect(session.link.getState().error.message).toMatch(/^Can't reach/);
    expect(snapshot().show.models.size).toBe(26);

    standIn.desktop.rename('Wreath', 'Garland');
    await standIn.restart();
    await until(() => snapshot().show.models.has('Garland'));
    expect(session.link.getState().error).toBeNull();
    expect(failureFor(snapshot(), 'model', 'Wreath').message).toMatch(/renamed or deleted/);
  });

  it.each([
    ['its controller', (session) => visitController(session, 'Front Yard')],
    ['the model', (session) => visitModel(session, 'Arch 3')],
  ])(
    'never shows a false fault while catching up with a desktop edit through %s',
    async (_, visit) => {
      const { session, standIn, snapshot } = await openSession();
      const seen = [];
      session.cache.store.subscribe((each) =>
        seen.push(...each.show.controllers.flatMap((controller) => problemsOf(each, controller))),
      );
      standIn.faults.delayMs = 30;
      standIn.desktop.edit('Arch 3', 'Controller', '3');
      await visit(session);
      await until(() => cable(snapshot().show, 'Garage', 1).includes('Arch 3'));
      expect(seen).toEqual([]);
    },
  );

  it('reads the top of the Models list ahead of the other models', async () => {
    const { standIn } = await openSession('usual');
    const models = standIn.requests.filter((url) => url.startsWith('/getModel?'));
    const top = inNaturalOrder(JSON.parse(standIn.read('/getModels?groups=false'))).slice(0, 8);
    expect(models.slice(0, 12)).toEqual(expect.arrayContaining(top.map(modelUrl)));
  });

  it("keeps a port map's listings while only models arrive, and not past a change to it", async () => {
    const { session, standIn } = await openSession();
    const listings = () => listingsOn(session.cache.current.show, 'Front Yard');
    const first = listings();
    standIn.desktop.edit('Arch 3', 'ModelPixelTransparency', '7');
    expect((await session.cache.read('model', 'Arch 3')).transparency).toBe(7);
    expect(listings()).toBe(first);

    standIn.desktop.edit('Arch 3', 'ModelControllerConnectionPort', '2');
    await session.cache.read('portMap', 'Front Yard');
    expect(listings().find(({ modelName }) => modelName === 'Arch 3').port.number).toBe(2);
  });

  it('reads the rows in view again on a pull, and not once they have left the screen', async () => {
    const { session, standIn } = await openSession();
    const leave = session.loader.keepInView([['model', 'Wreath']]);
    await session.loader.loadVisible([]);
    standIn.requests.length = 0;
    await session.loader.reloadInView();
    leave();
    await session.loader.reloadInView();
    expect(standIn.requests.filter((url) => url.startsWith('/getModel'))).toEqual([
      modelUrl('Wreath'),
    ]);
  });

  it('forgets the show, its marks and its undo when the desktop opens another', async () => {
    const { session, standIn, snapshot, move } = await openSession();
    await move('Tree Star', { port: 2 });
    standIn.desktop.openShow(loadRecording('awkward'), '/shows/awkward');
    await until(() => session.link.getState().showNumber === 1 && snapshot().isComplete);
    expect(snapshot().show.models.has('Tree Star')).toBe(false);
    expect(snapshot().show.models.size).toBe(23);
    expect(session.edits.store.getState()).toMatchObject({
      undoable: null,
      isUnsaved: false,
      needsUpload: new Map(),
    });
  });
});

describe('edits', () => {
  it('marks the controllers whose outputs changed, and clears them on undo', async () => {
    const { session, move, marked } = await openSession();
    const { plan } = await move('Arch 3', { controller: 'Garage', port: 3 });
    expect(marked()).toEqual(['Front Yard', 'Old Roof', 'Garage']);
    await session.edits.apply(() => reversed(plan), { isUndo: true });
    expect(marked()).toEqual([]);
  });

  it('marks a controller again when a move that it got is undone', async () => {
    const { session, standIn, move, marked, upload } = await openSession();
    standIn.faults.upload = () => 'succeed';
    const { plan } = await move('Tree Star', { port: 10 });
    await upload('Front Yard');
    expect(marked()).toEqual([]);
    await session.edits.apply(() => reversed(plan), { isUndo: true });
    expect(marked()).toEqual(['Front Yard']);
  });

  it('takes one of two taps', async () => {
    const { move, writes } = await openSession();
    const outcomes = await Promise.all([
      move('Tree Star', { port: 2 }),
      move('Tree Star', { port: 2 }),
    ]);
    expect(outcomes.map((outcome) => outcome?.kind)).toEqual(['done', undefined]);
    expect(writes()).toHaveLength(4);
  });

  it('allows no other edit and no upload while one is unfinished', async () => {
    const { standIn, move, upload, uploadsSent } = await openSession();
    standIn.faults.dieAfterWrite = 4;
    await move('Arch 2', { port: 2 });
    await standIn.restart();
    expect((await move('Wreath', { port: 3 })).error.message).toMatch(
      /earlier change is unfinished/,
    );
    expect((await move('Wreath', {})).error.message).toMatch(/earlier change is unfinished/);
    expect((await upload('Garage')).kind).toBe('notSent');
    expect(uploadsSent()).toEqual([]);
  });

  it('keeps the reminder until the desktop says that it has saved', async () => {
    const { session, standIn, move } = await openSession();
    await move('Tree Star', { port: 2 });
    standIn.faults.intercept = (url) => (url === '/saveLayout' ? 'drop' : undefined);
    await expect(session.edits.saveLayout()).rejects.toThrow("Can't reach");
    expect(session.edits.store.getState().isUnsaved).toBe(true);
    standIn.faults = {};
    expect(await session.edits.saveLayout()).toBe('Layout and controller tab saved.');
    expect(session.edits.store.getState().isUnsaved).toBe(false);
  });
});

describe('uploads', () => {
  it.each([
    ['awkward', 'Twin B', /shares 127.0.2.11 with Twin A/],
    ['awkward', 'Multicast', /MULTICAST/],
    ['yard', 'Spare', /no network address/],
    ['yard', 'No Vendor', /doesn't know its make/],
    ['yard', 'Show Player', /player/],
  ])('sends none in %s to %s', async (show, controller, reason) => {
    const { upload, uploadsSent } = await openSession(show);
    expect(await upload(controller)).toEqual({
      kind: 'notSent',
      text: expect.stringMatching(reason),
    });
    expect(uploadsSent()).toEqual([]);
  });

  it.each([
    [
      'the address has changed',
      (body) => body.replace('127.0.1.12', '127.0.1.99'),
      /has changed to 127.0.1.99/,
    ],
    [
      'an earlier controller took the address',
      (body) => body.replace('127.0.1.10', '127.0.1.12'),
      /shares/,
    ],
  ])('sends none if %s since the question', async (_, change, reason) => {
    const { standIn, upload, uploadsSent } = await openSession();
    standIn.faults.intercept = (url) =>
      url === '/getControllers' ? { status: 200, body: change(standIn.read(url)) } : undefined;
    expect((await upload('Garage')).text).toMatch(reason);
    expect(uploadsSent()).toEqual([]);
  });

  it('sends none to another show', async () => {
    const { standIn, upload, uploadsSent } = await openSession();
    standIn.desktop.openShow(loadRecording('yard'), '/shows/other');
    expect((await upload('Garage')).kind).toBe('notSent');
    expect(uploadsSent()).toEqual([]);
  });

  it('sends one request for two taps, and runs several in turn until stopped', async () => {
    const { session, standIn, upload, uploadsSent } = await openSession();
    standIn.faults.upload = () => {
      session.uploads.stop();
      return 'succeed';
    };
    const outcomes = await Promise.all(['Garage', 'Garage', 'Front Yard'].map(upload));
    expect(outcomes).toEqual([
      { kind: 'uploaded', text: "Uploaded to controller '127.0.1.12'" },
      null,
      null,
    ]);
    expect(uploadsSent()).toHaveLength(1);
    expect(session.uploads.store.getState().get('Front Yard').outcome.text).toBe(
      'Stopped before its turn.',
    );
  });

  it.each(['drop', 'hang'])(
    'calls a reply lost to a %s unknown, keeps the mark and tries nothing more',
    async (fault) => {
      const { standIn, upload, uploadsSent, move, marked } = await openSession('yard', {
        uploadPatienceMs: 300,
      });
      await move('Arch 3', { controller: 'Garage', port: 3 });
      standIn.faults.upload = () => fault;
      const [first] = await Promise.all(['Front Yard', 'Garage'].map(upload));
      expect(first).toEqual({ kind: 'unknown', text: expect.stringMatching(/^Outcome unknown/) });
      expect(uploadsSent()).toHaveLength(1);
      expect(marked()).toContain('Front Yard');
    },
  );

  it("gives the desktop's words for a failure, and what the phone's own try suggests", async () => {
    const { session, upload } = await openSession();
    expect(await upload('Garage')).toEqual({
      kind: 'failed',
      text: "Upload to controller '127.0.1.12' failed.",
    });
    const suggestion = () => session.uploads.store.getState().get('Garage').suggestion;
    await until(suggestion);
    expect(suggestion()).toMatch(/can't reach 127.0.1.12 either.*power and cable.*FPP proxy/);
  });
});
