import path from 'node:path';
import { buildSync } from 'esbuild';
import { expo, ROOT, WEB_EXPORT } from './expo';

if (process.argv.includes('--phones')) {
  console.log('Exporting the iOS and Android bundles…');
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('export', '--platform=ios', '--platform=android', '--output-dir=build/phones', ...bytecode);
} else {
  console.log('Exporting the web app…');
  expo('export', '--platform=web', `--output-dir=${WEB_EXPORT}`);
  buildSync({
    entryPoints: [path.join(ROOT, 'tools/serve/cli.ts')],
    outfile: path.join(ROOT, 'dist/serve.js'),
    bundle: true,
    platform: 'node',
    minify: true,
  });
}
