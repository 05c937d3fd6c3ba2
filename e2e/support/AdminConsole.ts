import { type Browser, expect, type Locator, type Page } from '@playwright/test';

import ru from '../../apps/admin/src/i18n/locales/ru.json';
import uz from '../../apps/admin/src/i18n/locales/uz.json';
import type { Language } from '../../apps/mobile/src/i18n/locale';
import { createNetworkLink, type NetworkLink } from '../../dev/harness/networkLink';
import { test as base } from './fixtures';

type Catalogue = typeof uz;

export const DESKTOP = { width: 1366, height: 860 };

/** One browser tab with the admin console, and its own link to the server. */
export class AdminConsole {
  readonly text: Catalogue;
  readonly dialog: Locator;

  constructor(
    readonly page: Page,
    readonly link: NetworkLink,
    readonly language: Language,
  ) {
    this.text = { uz, ru }[language];
    this.dialog = page.getByRole('dialog');
  }

  async signIn(subject: string): Promise<void> {
    await this.page.getByLabel('Subject').fill(subject);
    await this.page.getByRole('button', { name: 'Google' }).click();
  }

  async openSection(name: keyof Catalogue['pages']): Promise<void> {
    const { title } = this.text.pages[name];
    await this.page.getByRole('navigation').getByRole('link', { name: title }).click();
    await expect(this.page.getByRole('heading', { level: 1, name: title })).toBeVisible();
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** The first input with this label, which for a dosage's field is the first dosage's. */
  getInput(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).first();
  }

  getTranslatedInput(label: string, suffix: 'Uz' | 'Ru'): Locator {
    return this.getInput(`${label} · ${this.text.languages[suffix]}`);
  }

  /** A dialog follows the page in the document, so its button wins. */
  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  async openItem(section: keyof Catalogue['items']['new'], name: string): Promise<void> {
    await this.openSection(section);
    await this.search(name);
    await this.getRow(name).getByRole('link').first().click();
    await expect(this.getInput(this.text.fields.sourceName)).toBeVisible();
  }

  async openRow(text: string): Promise<void> {
    await this.getRow(text).getByRole('button').first().click();
  }

  async chooseDecision(name: keyof Catalogue['decisions']): Promise<void> {
    await this.dialog.getByRole('radio', { name: this.text.decisions[name].consequence }).check();
  }

  /** Submits the open dialog's chosen or only decision, and waits for its confirmation. */
  async submitDecision(name: keyof Catalogue['decisions'], reason?: string): Promise<void> {
    if (reason) await this.dialog.getByLabel(this.text.reason.label, { exact: true }).fill(reason);
    await this.pressButton(this.text.decisions[name].label);
    await this.waitForToast(this.text.decisions[name].done);
  }

  async publish(): Promise<void> {
    await this.pressButton(this.text.editor.review);
    await this.pressButton(this.text.publish.confirm);
    await this.waitForToast(this.text.publish.done);
  }

  async waitForToast(message: string): Promise<void> {
    await expect(this.page.getByRole('status').getByText(message)).toBeVisible();
  }
}

async function openConsole(browser: Browser, url: string, serverUrl: string, language: Language) {
  const link = await createNetworkLink(serverUrl);
  const localStorage = [
    { name: 'apiUrl', value: link.url },
    { name: 'language', value: language },
  ];
  const context = await browser.newContext({
    viewport: DESKTOP,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  context.on('close', () => void link.close());
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error('Uncaught error in the console:', error));
  await page.goto(url);
  return new AdminConsole(page, link, language);
}

interface Fixtures {
  language: Language;
  /** Opens the console on its sign-in page. */
  openConsole: () => Promise<AdminConsole>;
  /** The console, signed in as the seeded admin. */
  admin: AdminConsole;
}

export const test = base.extend<Fixtures>({
  language: ['uz', { option: true }],

  openConsole: async ({ browser, server, language }, provide) => {
    const url = process.env.ADMIN_CONSOLE_URL ?? '';
    await provide(() => openConsole(browser, url, server.url, language));
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  admin: async ({ openConsole }, provide) => {
    const admin = await openConsole();
    await admin.signIn('admin');
    await expect(admin.page.getByRole('navigation')).toBeVisible();
    await provide(admin);
  },
});
