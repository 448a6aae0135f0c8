// npm runs `prepare` to pack the package and to install it from git, but also after `npm ci`,
// where a build would only waste a minute.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
