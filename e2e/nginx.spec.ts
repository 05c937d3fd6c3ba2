import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import text from '../apps/admin/src/i18n/locales/uz.json';
import { ROOT_DIRECTORY } from '../dev/harness/prerequisites';
import { test as base, expect } from './support/fixtures';
import { isNginxInstalled, type Nginx, startNginx } from './support/nginx';

const OVERSIZED_BODY_BYTES = 12 * 1024 * 1024;

/** Answers in place of Google's script, with a button that signs in the seeded admin. */
const GOOGLE_SCRIPT = `
  let onCredential;
  window.google = { accounts: { id: {
    initialize: ({ callback }) => { onCredential = callback; },
    renderButton: (parent) => parent.replaceChildren(Object.assign(document.createElement('button'), {
      textContent: 'Google',
      onclick: () => onCredential({ credential: 'dev:admin' }),
    })),
    cancel() {},
  } } };`;

const test = base.extend<{ nginx: Nginx }, { consoleDirectory: string }>({
  consoleDirectory: [
    async ({}, provide) => {
      const directory = mkdtempSync(join(tmpdir(), 'yaylov-console-'));
      execFileSync('npx', ['vite', 'build', '--logLevel', 'error', '--outDir', directory], {
        cwd: join(ROOT_DIRECTORY, 'apps', 'admin'),
        env: { ...process.env, VITE_GOOGLE_CLIENT_ID: 'example.apps.googleusercontent.com' },
      });
      await provide(directory);
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  nginx: async ({ server, consoleDirectory }, provide) => {
    const nginx = await startNginx(server.url, consoleDirectory);
    await provide(nginx);
    await nginx.stop();
  },
});

test.skip(!isNginxInstalled, 'nginx is not on PATH');
// One worker runs the file, so the console is built once.
test.describe.configure({ mode: 'default' });
test.use({ ignoreHTTPSErrors: true });

test('serves the API over TLS with HSTS', async ({ nginx, request }) => {
  const response = await request.get(`${nginx.httpsUrl}/api/healthz`);

  await expect(response).toBeOK();
  expect(response.headers()['strict-transport-security']).toBe('max-age=63072000');
});

test('redirects http to https', async ({ nginx, request }) => {
  const response = await request.get(`${nginx.httpUrl}/api/healthz`, { maxRedirects: 0 });

  expect(response.headers().location).toBe('https://yaylov.example.com/api/healthz');
});

test('refuses an oversized body in the error format of the API', async ({ nginx, request }) => {
  const data = Buffer.alloc(OVERSIZED_BODY_BYTES);

  const response = await request.post(`${nginx.httpsUrl}/api/sync`, { data });

  expect(await response.json()).toMatchObject({ reason: 'payload_too_large' });
});

test('upgrades the WebSocket', async ({ nginx, request, page }) => {
  const data = { idToken: 'dev:farmer-1' };
  const signIn = await request.post(`${nginx.httpsUrl}/api/auth/google`, { data });
  const { accessToken } = await signIn.json();
  await page.goto(`${nginx.httpsUrl}/api/healthz`);

  const reply = await page.evaluate(
    (message) =>
      new Promise<string>((resolve) => {
        const socket = new WebSocket(`wss://${location.host}/api/ws`);
        socket.onopen = () => socket.send(JSON.stringify(message));
        socket.onmessage = (event) => resolve(event.data);
      }),
    { type: 'auth', accessToken, requestId: '1' },
  );

  expect(JSON.parse(reply)).toMatchObject({ type: 'ack' });
});

test('the release console works within the content security policy', async ({ nginx, page }) => {
  const violations: string[] = [];
  await page.exposeFunction('recordViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) =>
      recordViolation(event.violatedDirective + ' ' + event.blockedURI))`,
  );
  await page.route('https://accounts.google.com/**', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: GOOGLE_SCRIPT }),
  );

  await page.goto(`${nginx.httpsUrl}/medications`);
  await page.getByRole('button', { name: 'Google' }).click();
  await page
    .getByRole('link', { name: /Albendazol/ })
    .first()
    .click();
  await page.getByLabel(text.fields.reviewedBy).fill('D. Yusupov');
  await page.getByRole('button', { name: text.editor.saveDraft }).click();
  await page.getByText(text.editor.draftSaved).waitFor();
  await page.getByRole('link', { name: text.pages.overview.title }).click();
  await page.getByText(text.overview.series.orders, { exact: true }).waitFor();

  expect(violations).toEqual([]);
});
