import { parseArgs } from 'node:util';
import { DEFAULT_PORT, TIMEOUT_SECONDS } from '@/constants/limits';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import { createHttpClient } from '@/services/xlights/httpClient';
import { DesktopError, messageOf } from '@/utils/failure';
import { supportFor } from '@/utils/version';
import { parseAddress } from '../parseAddress';
import { move } from './move';
import { type Options, OPTIONS, USAGE } from './options';
import { show } from './show';
import { soak } from './soak';
import { upload } from './upload';

type Command = (client: DesktopClient, options: Options) => Promise<string>;

const COMMANDS = new Map<string, Command>(Object.entries({ show, move, upload, soak }));

async function main(): Promise<string> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return USAGE;
  const command = COMMANDS.get(positionals.join(' '));
  if (!command) throw new Error(USAGE);

  const { host = '127.0.0.1', port = String(DEFAULT_PORT) } = values;
  const address = parseAddress(host, port);
  const client = createHttpClient({ address, timeoutMs: () => TIMEOUT_SECONDS.default * 1000 });

  const { version } = await client.getStatus();
  if (supportFor(version) === 'none') throw new DesktopError({ kind: 'tooOld', version });
  return command(client, values);
}

main().then(console.log, (error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
