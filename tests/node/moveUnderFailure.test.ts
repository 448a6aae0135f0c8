import { applyPlan } from '@/services/operations/applyPlan';
import { describeSetting, differences } from '@/services/wiring/differences';
import { planMove } from '@/services/wiring/planMove';
import { auditMove, auditUnchanged } from '../../tools/live/audit';
import { randomMove, seededChooser } from '../../tools/live/randomMove';
import { kindsOf, soak } from '../../tools/live/soak';
import { loadRecording } from '../../tools/stand-in';
import { openDesktop } from './support/desktop';

const SEED = Number(process.env.SEED ?? 1);
/** The kinds share out the requests to lose, unless a seed asks for a thorough run. */
const STRIDE = process.env.SEED ? 1 : 5;
const KINDS = [
  ...[
    'to pixel',
    'to serial',
    'to panel',
    'to virtualMatrix',
    'to another controller',
    'relinking others',
  ],
  ...['multi-string', 'remote changed', 'protocol changed', 'unassigned', 'hand-set'],
];
const yard = loadRecording('yard');
const isWrite = (url) => url.startsWith('/setModelProperty');

/** A random move of one kind, and a way to try it again and again on a fresh show. */
async function arrange(kind) {
  const desktop = await openDesktop(yard);
  const { standIn, client, truth } = desktop;
  const reopen = () => {
    standIn.faults = {};
    standIn.requests.length = 0;
    standIn.desktop.openShow(yard, '/shows/yard');
    standIn.desktop.showPreview('All Models');
    standIn.desktop.click('Tree Star');
  };
  reopen();
  const before = await truth();
  const choose = seededChooser(SEED * 100 + KINDS.indexOf(kind));
  let move = randomMove(before, choose);
  while (!kindsOf(move).includes(kind)) move = randomMove(before, choose);

  expect((await applyPlan(client, before, move.plan)).kind).toBe('done');
  expect(auditMove(before, await truth(), move.draft)).toEqual([]);
  const requests = [...standIn.requests];
  return {
    ...desktop,
    reopen,
    before,
    move,
    requests,
    writeCount: requests.filter(isWrite).length,
  };
}

/** All that a report calls applied is so, and every change is in the report or under its doubt. */
function expectExactReport({ report }, { changes }, now) {
  const changed = changes.flatMap(({ model, from }) =>
    differences(model, now.models.get(model).wiring, from).map(({ field, actual }) => ({
      model,
      text: describeSetting(model, field, actual),
    })),
  );
  const isInDoubt = (text) =>
    changes.some(
      ({ model }) =>
        text.startsWith(`${model} `) &&
        report.unconfirmed.some(
          (sent) => sent.startsWith(`${model} `) && !/transparency/.test(sent),
        ),
    );
  const texts = changed.map(({ text }) => text);
  expect(report.applied.filter((text) => !isInDoubt(text)).sort()).toEqual(
    texts.filter((text) => !isInDoubt(text)).sort(),
  );
}

async function expectWantedOrOld({ client, truth, before, move }, outcome) {
  const now = await truth();
  if (outcome.kind === 'done') return expect(auditMove(before, now, move.draft)).toEqual([]);
  if (outcome.kind !== 'unfinished') return expect(auditUnchanged(before, now)).toEqual([]);

  expectExactReport(outcome, move.plan, now);
  const { unfinished } = outcome;
  expect((await applyPlan(client, now, unfinished.plan, { unfinished })).kind).toBe('done');
  expect(auditMove(before, await truth(), move.draft)).toEqual([]);
}

describe.each(KINDS)('a random move: %s', (kind) => {
  it('is finished by a second save, whichever write the desktop dies after', async () => {
    const trial = await arrange(kind);
    const { standIn, client, before, move } = trial;
    for (let write = 1; write <= trial.writeCount; write++) {
      trial.reopen();
      standIn.faults.dieAfterWrite = write;
      const outcome = await applyPlan(client, before, move.plan);
      expect(outcome.kind).toBe(write === 1 ? 'failed' : 'unfinished');
      await standIn.restart();
      await expectWantedOrOld(trial, outcome);
    }
  });

  it('ends in the wanted or the old wiring, whichever write the desktop ignores', async () => {
    const trial = await arrange(kind);
    for (let write = 1; write <= trial.writeCount; write++) {
      trial.reopen();
      trial.standIn.faults.ignoreWrite = write;
      const outcome = await applyPlan(trial.client, trial.before, trial.move.plan);
      expect(['done', 'notApplied', 'outOfReach']).toContain(outcome.kind);
      await expectWantedOrOld(trial, outcome);
    }
  });

  it('survives a link that fails from any request on', async () => {
    const trial = await arrange(kind);
    for (
      let lost = 1 + (KINDS.indexOf(kind) % STRIDE);
      lost <= trial.requests.length;
      lost += STRIDE
    ) {
      trial.reopen();
      let count = 0;
      const fault = lost % 2 ? 'drop' : { status: 500, body: 'Oops' };
      trial.standIn.faults.intercept = () => (++count >= lost ? fault : undefined);
      const outcome = await applyPlan(trial.client, trial.before, trial.move.plan);
      trial.standIn.faults = {};
      await expectWantedOrOld(trial, outcome);
    }
  });

  it('plans to the same end from half-way, with no memory of the first try', async () => {
    const trial = await arrange(kind);
    const { standIn, client, truth, before, move } = trial;
    const wiringWrites = trial.requests
      .filter(isWrite)
      .flatMap((url, index) => (/SubModels|Transparency/.test(url) ? [] : index + 1));
    for (const write of wiringWrites) {
      trial.reopen();
      standIn.faults.dieAfterWrite = write;
      await applyPlan(client, before, move.plan);
      await standIn.restart();
      const half = await truth();
      const { plan } = planMove(half, half.models.get(move.model.name), move.draft);
      expect((await applyPlan(client, half, plan)).kind).toBe('done');
      expect(auditMove(before, await truth(), move.draft)).toEqual([]);
    }
  });
});

it.each(['yard', 'awkward'])(
  'keeps %s whole through a run of random moves and undos',
  async (name) => {
    const { client } = await openDesktop(name);
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const tally = await soak(client, { yes: true, moves: '30', seed: String(SEED) });
    log.mockRestore();
    expect(tally).toContain('moved: 30');
    expect(tally).not.toMatch(/failed|unfinished/);
  },
);
