import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Locator } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import type { Device } from './Device';
import { SMALL_PHONE } from './openDevice';

const COW_PICTURE_PATH = join(ROOT_DIRECTORY, 'apps', 'mobile', 'assets', 'pictures', 'cow.svg');

/** Opens the animal whose tag or name is `title`, from any tab. */
export async function openAnimal(phone: Device, title: string): Promise<void> {
  await phone.openTab('farm');
  await phone.getByRole('searchbox', phone.t('farm:searchPlaceholder')).last().fill(title);
  await phone.pressButton(new RegExp(`^${title}`));
  await phone.getByRole('radio', phone.t('animalDetail:history')).waitFor();
}

/** Chooses an entry of the open screen's overflow menu. */
export async function chooseMenuAction(phone: Device, labelKey: string): Promise<void> {
  await phone.pressButton(phone.t('actions.more'));
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t(labelKey) })
    .click();
}

export async function chooseOption(phone: Device, label: string): Promise<void> {
  await phone.getByRole('radio', label, true).last().click();
}

export async function pickDate(phone: Device, labelKey: string, date: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${phone.t(labelKey)}(:|$)`));
  await phone.answerPicker(date);
}

/** Fills in the open animal form for a cow. */
export async function fillCowForm(phone: Device, tag: string): Promise<void> {
  await phone.fillField(phone.t('farm:fields.tag'), tag);
  await phone.getByRole('radio', phone.t('species.cattle'), true).click();
  await phone.getByRole('radio', phone.t('sex.female'), true).click();
}

/** Scrolls `element` to the middle of the small phone, which a capture starts with. */
export async function scrollToCenter(phone: Device, element: Locator): Promise<void> {
  await phone.page.setViewportSize(SMALL_PHONE);
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

async function drawCowPhoto(phone: Device): Promise<Buffer> {
  const page = await phone.page.context().newPage();
  await page.setViewportSize({ width: 640, height: 480 });
  await page.setContent(`<style>
    body { margin: 0; height: 480px; background: linear-gradient(#bae6fd 55%, #86b84f 55%); }
    svg { display: block; width: 420px; height: 480px; margin: auto; }
  </style>${await readFile(COW_PICTURE_PATH, 'utf8')}`);
  const image = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return image;
}

export async function addGalleryPhoto(phone: Device): Promise<void> {
  const file = { name: 'cow.jpg', mimeType: 'image/jpeg', buffer: await drawCowPhoto(phone) };
  await phone.pressButton(phone.t('photos:add'));
  await phone.pickFile(() => phone.pressButton(phone.t('photos:source.gallery')), file);
  await phone.getByRole('button', phone.t('photos:remove')).waitFor();
}

export async function saveForm(phone: Device): Promise<void> {
  await phone.getByRole('button', phone.t('actions.save'), true).last().click();
}

/** Goes from the Farm tab to the import's first screen. */
export async function openImport(phone: Device): Promise<void> {
  await chooseMenuAction(phone, 'farm:importFromFile');
}

export async function pickHerdFile(
  phone: Device,
  content: string | Uint8Array,
  name = 'poda.csv',
): Promise<void> {
  const label = new RegExp(
    `${phone.t('herdImport:pick.action')}|${phone.t('herdImport:pick.another')}`,
  );
  await phone.pickFile(() => phone.pressButton(label), {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function confirmImport(phone: Device): Promise<void> {
  await phone.getByRole('button', phone.t('herdImport:preview.action'), true).click();
  await phone.getByRole('button', phone.t('herdImport:result.action')).waitFor();
}
