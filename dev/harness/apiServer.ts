import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { findFreePort } from './listen';
import {
  connectToPostgres,
  findServerPython,
  getDatabaseUrl,
  ROOT_DIRECTORY,
} from './prerequisites';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** The stored state of one server. */
export interface ServerData {
  databaseName: string;
  photoDirectory: string;
}

export interface ApiServerOptions {
  /** Loads the seed accounts and their data. */
  isSeeded?: boolean;
  /** Starts from a copy of a stopped server's data. */
  template?: ServerData;
  workerCount?: number;
  environment?: Record<string, string>;
}

export interface ApiServer {
  url: string;
  databaseUrl: string;
  data: ServerData;
  getProcessId(): number | undefined;
  /** Ends the process and its workers at once, as a crash would, and keeps the data. */
  kill(): Promise<void>;
  /** Starts a killed server again on the same port and data. */
  restart(): Promise<void>;
  /** Kills the server and deletes its data. */
  stop(): Promise<void>;
}

async function runStatement(sql: string): Promise<void> {
  const client = await connectToPostgres();
  await client.query(sql).finally(() => client.end());
}

async function createServerData(template?: ServerData): Promise<ServerData> {
  const databaseName = `yaylov_test_${randomUUID().replaceAll('-', '')}`;
  const photoDirectory = await mkdtemp(join(tmpdir(), 'yaylov-photos-'));
  if (template) {
    await runStatement(`CREATE DATABASE ${databaseName} TEMPLATE ${template.databaseName}`);
    await cp(template.photoDirectory, photoDirectory, { recursive: true });
  }
  return { databaseName, photoDirectory };
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  let output = '';
  child.stderr?.on('data', (chunk: Buffer) => (output = (output + chunk.toString()).slice(-4000)));
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/healthz`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server at ${url} did not become healthy:\n${output}`);
}

/** Starts the dev entry of the API on a free loopback port, with a database of its own. */
export async function startApiServer(options: ApiServerOptions = {}): Promise<ApiServer> {
  const data = await createServerData(options.template);
  const journalDirectory = await mkdtemp(join(tmpdir(), 'yaylov-deletions-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = getDatabaseUrl(data.databaseName);
  const serverArguments = ['-m', 'dev.server', '--workers', String(options.workerCount ?? 1)];
  if (!options.isSeeded) {
    serverArguments.push('--no-seed');
  }
  let child: ChildProcess | undefined;

  async function restart(): Promise<void> {
    child = spawn(findServerPython(), serverArguments, {
      cwd: ROOT_DIRECTORY,
      // A process group of its own lets kill() reach the workers.
      detached: true,
      stdio: ['ignore', process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore', 'pipe'],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PHOTO_DIRECTORY: data.photoDirectory,
        DELETION_JOURNAL_DIRECTORY: journalDirectory,
        API_PORT: String(port),
        ...options.environment,
      },
    });
    if (process.env.SHOW_SERVER_LOG) {
      child.stderr?.pipe(process.stderr);
    }
    await waitUntilHealthy(url, child);
  }

  function killProcessGroup(): void {
    if (child?.pid && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGKILL');
    }
  }

  async function kill(): Promise<void> {
    if (child?.exitCode === null && child.signalCode === null) {
      killProcessGroup();
      await once(child, 'exit');
    }
  }

  async function stop(): Promise<void> {
    process.off('exit', killProcessGroup);
    await kill();
    await runStatement(`DROP DATABASE IF EXISTS ${data.databaseName} WITH (FORCE)`);
    await rm(data.photoDirectory, { force: true, recursive: true });
    await rm(journalDirectory, { force: true, recursive: true });
  }

  process.once('exit', killProcessGroup);
  await restart().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { url, databaseUrl, data, getProcessId: () => child?.pid, kill, restart, stop };
}
