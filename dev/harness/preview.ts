import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './prerequisites';
import { startStaticServer, type StaticServer } from './staticServer';

const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'dev', 'mobile');

/**
 * Builds the app's browser preview, unless REUSE_PREVIEW is set, and serves it. Tests keep readable
 * stack traces; benchmarks pass `isMinified`, as in a release.
 */
export function startPreview({ isMinified = false } = {}): Promise<StaticServer> {
  if (!process.env.REUSE_PREVIEW) {
    const minifyFlags = isMinified ? [] : ['--no-minify'];
    execFileSync('npx', ['expo', 'export', '--platform', 'web', ...minifyFlags], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  return startStaticServer(join(PROJECT_DIRECTORY, 'dist'));
}
