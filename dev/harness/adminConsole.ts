import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './prerequisites';
import { startStaticServer, type StaticServer } from './staticServer';

const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'dev', 'admin');

/** Builds the admin console's dev entry, which takes a few seconds, and serves it. */
export function startAdminConsole(): Promise<StaticServer> {
  execFileSync('npx', ['vite', 'build', '--logLevel', 'error'], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
  return startStaticServer(join(PROJECT_DIRECTORY, 'dist'));
}
