import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadRecording, writeRunPaths } from './recordings';
import { get, standInStarter } from './testSupport';

interface Run {
  show: string;
  steps: { request: string; status: number; body: string; changed: Record<string, string> }[];
}

const start = standInStarter();

test.each(writeRunPaths().map((file) => [path.basename(file), file]))(
  'replays %s with every read the same after every step',
  async (_, file) => {
    const run: Run = JSON.parse(readFileSync(file, 'utf8'));
    const expected = loadRecording(run.show);
    const standIn = await start(run.show);

    for (const [step, { request, status, body, changed }] of run.steps.entries()) {
      const reply = await get(standIn, request);
      Object.assign(expected, changed);
      expect({ step, request, ...reply }).toEqual({ step, request, status, body });
      for (const [url, recorded] of Object.entries(expected)) {
        const read = url in changed ? (await get(standIn, url)).body : standIn.read(url);
        expect({ step, url, body: read }).toEqual({ step, url, body: recorded });
      }
    }
  },
);
