// npm runs `prepare` to pack the package and to install it from git. It also runs it after `npm ci`,
// and once more while it sets up a git clone, where a build would only waste a minute.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, rmSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

/** `npm install -g` from git leaves a link to its temporary clone where it is about to unpack. */
function replaceLinkToClone() {
  const library = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const target = path.join(env.npm_config_global_prefix, library, env.npm_package_name);
  const isTemporaryClone = path.basename(process.cwd()).startsWith('git-clone');
  if (isTemporaryClone && existsSync(target) && realpathSync(target) === realpathSync('.')) {
    rmSync(target);
    mkdirSync(target);
  }
}

if (env.npm_command !== 'ci' && !env._PACOTE_NO_PREPARE_) {
  execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
  if (env.npm_config_global === 'true') replaceLinkToClone();
}
