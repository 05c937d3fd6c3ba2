import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { findFreePort } from '../../dev/harness/listen';
import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';

const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=127.0.0.1';
const TEMPORARY_FILE_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

export const isNginxInstalled = spawnSync('nginx', ['-v']).status === 0;

export interface Nginx {
  httpUrl: string;
  httpsUrl: string;
  stop(): Promise<void>;
}

function writeConfiguration(directory: string, replacements: Record<string, string>): string {
  let site = readFileSync(join(ROOT_DIRECTORY, 'infra', 'nginx.conf'), 'utf8');
  for (const [productionValue, testValue] of Object.entries(replacements)) {
    expect(site).toContain(productionValue);
    site = site.replaceAll(productionValue, testValue);
  }
  const path = join(directory, 'nginx.conf');
  writeFileSync(
    path,
    `daemon off; user ${userInfo().username}; pid ${directory}/nginx.pid; events {}
    http {
      access_log off;
      types { text/html html; text/css css; application/javascript js; image/svg+xml svg; }
      ${TEMPORARY_FILE_KINDS.map((kind) => `${kind}_temp_path ${directory}/${kind};`).join(' ')}
      ${site}
    }`,
  );
  return path;
}

/** Runs infra/nginx.conf on loopback, with only its paths and ports replaced. */
export async function startNginx(apiUrl: string, consoleDirectory: string): Promise<Nginx> {
  const directory = mkdtempSync(join(tmpdir(), 'yaylov-nginx-'));
  execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), { cwd: directory, stdio: 'pipe' });
  const httpAddress = `127.0.0.1:${await findFreePort()}`;
  const httpsAddress = `127.0.0.1:${await findFreePort()}`;
  const configurationPath = writeConfiguration(directory, {
    '127.0.0.1:8000': new URL(apiUrl).host,
    'listen 80': `listen ${httpAddress}`,
    'listen 443': `listen ${httpsAddress}`,
    '/etc/yaylov/tls': directory,
    '/var/log/nginx': directory,
    '/opt/yaylov/admin': consoleDirectory,
  });
  const child = spawn('nginx', ['-e', 'stderr', '-c', configurationPath], { stdio: 'inherit' });
  const exit = once(child, 'exit');
  // nginx writes its pid file after it has bound its ports.
  await expect.poll(() => existsSync(join(directory, 'nginx.pid'))).toBe(true);
  return {
    httpUrl: `http://${httpAddress}`,
    httpsUrl: `https://${httpsAddress}`,
    async stop() {
      child.kill();
      await exit;
      rmSync(directory, { recursive: true });
    },
  };
}
