import path from 'node:path';
import { loadRecording, publicShowPaths, showPaths } from './recordings';
import { renderRead } from './replies/renderRead';
import { layOut } from './rules/layout';
import { readShow } from './show/readShow';
import { get, standInStarter } from './testSupport';
import { parseCall } from './urls';

const start = standInStarter();
const shows = [...showPaths(), ...publicShowPaths()].map((file) => [path.basename(file), file]);

describe.each(shows)('%s', (_, file) => {
  const recording = loadRecording(file);

  test('is served verbatim', async () => {
    const standIn = await start(file);
    const urls = Object.keys(recording);
    expect(Object.fromEntries(urls.map((url) => [url, standIn.read(url)]))).toEqual(recording);
    for (const url of urls.slice(0, 60)) {
      expect(await get(standIn, url)).toEqual({ status: 200, body: recording[url] });
    }
  });

  test('comes out the same when the simulation lays it out and renders it', () => {
    const show = readShow(new Map(Object.entries(recording)));
    layOut(show);
    // Models are rendered in the attribute set of 2026.15 only.
    const skipped =
      recording['/getVersion'] === '2026.15' ? /^\/getVersion/ : /^\/get(Version|Model\?)/;
    for (const [url, body] of Object.entries(recording)) {
      if (!skipped.test(url)) expect(renderRead(show, parseCall(url), body)).toBe(body);
    }
  });
});
