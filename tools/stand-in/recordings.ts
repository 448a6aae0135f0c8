import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every read of one show: the URL, and the body that xLights sent. */
export type Recording = Record<string, string>;

const repository = path.resolve(__dirname, '../..');
const showsFolder = path.join(repository, 'recordings/shows');
const writesFolder = path.join(repository, 'recordings/writes');
// Other people's shows are not ours to distribute, so they stay outside the repository.
const publicShowsFolder = path.join(repository, '../shared/xlights/public-shows');

export function loadRecording(nameOrPath: string): Recording {
  const bundled = path.join(showsFolder, `${nameOrPath}.json`);
  const file = existsSync(bundled) ? bundled : nameOrPath;
  if (!existsSync(file)) throw new Error(`There is no recording named or at "${nameOrPath}".`);
  const content = parseOrUndefined(readFileSync(file, 'utf8'));
  if (!isRecording(content)) {
    throw new Error(`"${nameOrPath}" is not a recording: a JSON object of URLs and reply bodies.`);
  }
  return content;
}

export const showPaths = (): string[] => jsonFilesIn(showsFolder);
export const writeRunPaths = (): string[] => jsonFilesIn(writesFolder);
export const publicShowPaths = (): string[] => jsonFilesIn(publicShowsFolder);

function jsonFilesIn(folder: string): string[] {
  if (!existsSync(folder)) return [];
  const names = readdirSync(folder).filter((name) => name.endsWith('.json'));
  return names.sort().map((name) => path.join(folder, name));
}

function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isRecording(content: unknown): content is Recording {
  if (typeof content !== 'object' || content === null) return false;
  const entries = Object.entries(content);
  return (
    entries.length > 0 &&
    entries.every(([url, body]) => url.startsWith('/') && typeof body === 'string')
  );
}
