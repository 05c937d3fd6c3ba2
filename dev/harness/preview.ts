import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './prerequisites';
import { startStaticServer, type StaticServer } from './staticServer';

const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'dev', 'mobile');

/** Builds the app's browser preview, unless REUSE_PREVIEW is set, and serves it. */
export function startPreview(): Promise<StaticServer> {
  if (!process.env.REUSE_PREVIEW) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  return startStaticServer(join(PROJECT_DIRECTORY, 'dist'));
}
