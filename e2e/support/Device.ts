import { expect, type Locator, type Page } from '@playwright/test';

import type { Locale } from '../../apps/mobile/src/i18n/locale';
import type { NetworkLink } from '../../dev/harness/networkLink';
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from '../../dev/mobile/browser/previewGlobals';
import type { DeviceState } from '../../dev/mobile/fakes/deviceState';
import { createTranslate, type Translate } from './translations';

type Role = Parameters<Page['getByRole']>[0];
type PickedFile = Parameters<Page['setInputFiles']>[1];

/** One phone: a browser context with its own database and its own link to the server. */
export class Device {
  readonly t: Translate;

  constructor(
    readonly page: Page,
    readonly link: NetworkLink,
    readonly locale: Locale,
  ) {
    this.t = createTranslate(locale);
  }

  /** Screens lower in the stack stay mounted, so locators keep to the visible ones. */
  getByRole(role: Role, name: string | RegExp, isExact = false): Locator {
    return this.page.getByRole(role, { name, exact: isExact }).filter({ visible: true });
  }

  getByText(text: string | RegExp, isExact = false): Locator {
    return this.page.getByText(text, { exact: isExact }).filter({ visible: true });
  }

  /** The topmost match wins, so that a sheet's button is preferred to the screen's. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).last().click();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    await this.getByRole('textbox', label).last().fill(text);
  }

  async openTab(tab: 'home' | 'farm' | 'health' | 'market' | 'auction' | 'vets'): Promise<void> {
    await this.getByRole('tab', this.t(`tabs.${tab}`))
      .last()
      .click();
  }

  async goBack(): Promise<void> {
    await this.getByRole('button', this.t('actions.back'), true).last().click();
  }

  /** Answers the open date picker with YYYY-MM-DD, or the time picker with HH:mm. */
  async answerPicker(value: string): Promise<void> {
    await this.fillField('Picker value', value);
    await this.pressButton('Confirm picker');
  }

  /** Answers the file or photo picker that `openPicker` opens. */
  async pickFile(openPicker: () => Promise<unknown>, file: PickedFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Goes through the sign-in screen. The profile of `subject` decides which screen follows. */
  async signIn(subject: string): Promise<void> {
    await this.pressButton(/Google/);
    await this.fillField('Subject', subject);
    await this.pressButton('Use this subject');
  }

  async waitForHome(): Promise<void> {
    await expect(this.getByRole('tab', this.t('tabs.home'))).toBeVisible({ timeout: 60_000 });
  }

  /** Airplane mode. The setting survives restart(). */
  async setOnline(isOnline: boolean): Promise<void> {
    this.link.setConnected(isOnline);
    await this.page.evaluate(
      ([key, isOnline]) => {
        const options = JSON.parse(localStorage.getItem(key) ?? '{}') as PreviewOptions;
        localStorage.setItem(
          key,
          JSON.stringify({ ...options, state: { ...options.state, isOnline } }),
        );
        window.fakeDevice.setOnline(isOnline);
      },
      [PREVIEW_OPTIONS_KEY, isOnline] as const,
    );
  }

  /** Kills the app and opens it again. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** What the fakes recorded: notifications, dialled numbers, calendar events. */
  readState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.fakeDevice.state);
  }
}
