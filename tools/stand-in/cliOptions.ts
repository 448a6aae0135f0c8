import { parseArgs } from 'node:util';
import type { Faults } from './http/faults';

export const USAGE = `Usage: npm run -s stand-in -- --show FILE [options]

  --show FILE          a recording, or the name of one in recordings/shows
  --port N             49913 unless given; 0 takes a free one
  --host H             127.0.0.1 unless given
  --version V          report this xLights version
  --delay MS           delay every reply
  --service MS         serve one request at a time, this long each
  --write-delay MS     make every write take this long
  --status CODE        answer everything with this HTTP status
  --hang               accept requests and never answer
  --refuse             refuse connections
  --die-after-write N  apply the Nth write, send no reply, and exit
  --ignore-write N     answer "worked" to the Nth write and change nothing
  --uploads RESULT     succeed, fail (the default), hang or drop
  --upload-delay MS    make every upload take this long`;

export interface CliOptions {
  show: string;
  host?: string;
  port: number;
  refuse: boolean;
  faults: Faults;
}

const XLIGHTS_PORT = 49913;
const LONGEST_TIMER = 2 ** 31 - 1;
const UPLOAD_RESULTS = ['succeed', 'fail', 'hang', 'drop'] as const;

export function parseCliOptions(args: string[]): CliOptions {
  const text = { type: 'string' } as const;
  const flag = { type: 'boolean' } as const;
  const { values } = parseArgs({
    args,
    options: {
      show: text,
      host: text,
      port: text,
      version: text,
      delay: text,
      service: text,
      'write-delay': text,
      status: text,
      hang: flag,
      refuse: flag,
      'die-after-write': text,
      'ignore-write': text,
      uploads: text,
      'upload-delay': text,
    },
  });
  const integer = (name: keyof typeof values, min = 0, max = LONGEST_TIMER): number | undefined => {
    const given = values[name];
    if (given === undefined) return undefined;
    const number = /^\d+$/.test(String(given)) ? Number(given) : NaN;
    if (number >= min && number <= max) return number;
    const range = max === LONGEST_TIMER ? `of ${min} or more` : `from ${min} to ${max}`;
    throw new Error(`--${name} takes a whole number ${range}, not "${given}".`);
  };
  if (!values.show) throw new Error('--show is required. --help lists the options.');
  const uploads = UPLOAD_RESULTS.find((result) => result === (values.uploads ?? 'fail'));
  if (!uploads) throw new Error(`--uploads takes one of ${UPLOAD_RESULTS.join(', ')}.`);

  return {
    show: values.show,
    host: values.host,
    port: integer('port', 0, 65535) ?? XLIGHTS_PORT,
    refuse: values.refuse ?? false,
    faults: {
      version: values.version,
      delayMs: integer('delay'),
      serviceMs: integer('service'),
      writeDelayMs: integer('write-delay'),
      status: integer('status', 200, 599),
      hang: values.hang,
      dieAfterWrite: integer('die-after-write', 1),
      ignoreWrite: integer('ignore-write', 1),
      upload: () => uploads,
      uploadDelayMs: integer('upload-delay'),
    },
  };
}
