import { parseCliOptions, USAGE } from './cliOptions';
import { loadRecording, startStandIn } from './index';

const HOUR_MS = 3_600_000;

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const { show, refuse, ...options } = parseCliOptions(args);
  const standIn = await startStandIn({ ...options, show: loadRecording(show) });
  if (refuse) {
    await standIn.stop();
    // With nothing listening, only a timer keeps the process alive until it is interrupted.
    setInterval(() => undefined, HOUR_MS);
  }
  const state = refuse ? 'refusing connections' : 'listening';
  console.log(`Stand-in xLights ${state} on http://${standIn.host}:${standIn.port}`);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const inUse = error.code === 'EADDRINUSE';
  console.error(inUse ? 'That port is in use. Choose another with --port.' : error.message);
  process.exitCode = 1;
});
