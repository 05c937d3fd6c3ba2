import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { Client } from 'pg';

export const ROOT_DIRECTORY = join(__dirname, '..', '..');

/** The message is one line that says what to do. */
export class PrerequisiteError extends Error {}

/** The environment over the committed defaults of dev/.env. */
export function readDevEnvironment(): NodeJS.ProcessEnv {
  const defaults = parseEnv(readFileSync(join(ROOT_DIRECTORY, 'dev', '.env'), 'utf8'));
  return { ...defaults, ...process.env };
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readDevEnvironment().DATABASE_URL ?? '');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Connects by default to the maintenance database, from which others are created and dropped. */
export async function connectToPostgres(databaseName = 'postgres'): Promise<Client> {
  const url = new URL(getDatabaseUrl(databaseName));
  // libpq defaults to the operating system's user; node-postgres reads only $USER.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  try {
    await client.connect();
  } catch (error) {
    throw new PrerequisiteError(
      `Cannot connect to PostgreSQL at ${url.host} (${String(error)}): start it or set DATABASE_URL.`,
    );
  }
  return client;
}

/** The interpreter of the server's Poetry environment. Cached for child processes. */
export function findServerPython(): string {
  if (!process.env.SERVER_PYTHON) {
    const { status, stdout } = spawnSync(
      'poetry',
      ['-C', 'server', 'run', 'python', '-c', 'import fastapi, sys; print(sys.executable)'],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
    );
    if (status !== 0) {
      throw new PrerequisiteError(
        "The server's packages are missing: install Poetry, then run `poetry -C server install`.",
      );
    }
    process.env.SERVER_PYTHON = stdout.trim();
  }
  return process.env.SERVER_PYTHON;
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium', 'chromium-browser'], { encoding: 'utf8' }).stdout.split(
      '\n',
    )[0];
  if (!path) {
    throw new PrerequisiteError('Chromium is missing: install it, or set CHROMIUM_PATH.');
  }
  return path;
}

export function checkNodeVersion(): void {
  if (Number.parseInt(process.versions.node, 10) < 24) {
    throw new PrerequisiteError(`Node ${process.versions.node} is too old: install Node 24.`);
  }
}
