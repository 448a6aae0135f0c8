#!/usr/bin/env node
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { renderANSI } from 'uqr';
import { DESKTOP_PORTS } from '@/constants/limits';
import { APP_NAME } from '@/constants/messages';
import { messageOf } from '@/utils/failure';
import { parseAddress } from '../parseAddress';
import { EVERY_NETWORK, reachableHosts } from './addresses';
import { serveApp } from './serveApp';

const DEFAULT_PORT = 49915;
const USAGE = `Usage: light-controller-companion [--host H] [--port N]

Serves the app to phones on this network. Run it on the computer that runs xLights.
  --host  the address to listen on (default: every network)
  --port  the port to listen on (default: ${DEFAULT_PORT})`;

const LISTEN_ERRORS: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Pick another with --port.',
  EACCES: 'That port needs more rights than you have. Pick one above 1023 with --port.',
  EADDRNOTAVAIL: 'This computer does not have that address. Check --host.',
  ENOTFOUND: 'That host name is not known. Check --host.',
};

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: EVERY_NETWORK },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  const { host, port } = parseAddress(values.host, values.port);
  if (DESKTOP_PORTS.includes(port))
    throw new Error(`Port ${port} is xLights' own. Pick another with --port.`);

  // The bundled command sits beside the exported app.
  await serveApp(path.join(__dirname, 'web'), host, port);
  const [first = '', ...others] = reachableHosts(host, networkInterfaces()).map(
    (each) => `http://${each}:${port}/`,
  );
  console.log(`${renderANSI(first, { border: 2 })}\n\n${APP_NAME} is at ${first}`);
  for (const url of others) console.log(`On another of this computer's networks: ${url}`);
  console.log("Scan the code with the phone's camera. Press Ctrl+C to stop.");
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(LISTEN_ERRORS[error.code ?? ''] ?? messageOf(error));
  if (error.code?.startsWith('ERR_PARSE_ARGS')) console.error(`\n${USAGE}`);
  process.exitCode = 1;
});
