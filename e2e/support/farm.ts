import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import type { Device } from './Device';

const PHOTO_PATH = join(ROOT_DIRECTORY, 'apps', 'mobile', 'assets', 'icon.png');

/** Fills in the open animal form for a cow. */
export async function fillCowForm(phone: Device, tag: string): Promise<void> {
  await phone.fillField(phone.t('farm:fields.tag'), tag);
  await phone.getByRole('radio', phone.t('species.cattle'), true).click();
  await phone.getByRole('radio', phone.t('sex.female'), true).click();
}

export async function addGalleryPhoto(phone: Device): Promise<void> {
  await phone.pressButton(phone.t('photos:add'));
  await phone.pickFile(() => phone.pressButton(phone.t('photos:source.gallery')), PHOTO_PATH);
  await phone.getByRole('button', phone.t('photos:remove')).waitFor();
}

export async function saveForm(phone: Device): Promise<void> {
  await phone.getByRole('button', phone.t('actions.save'), true).last().click();
}

/** Goes from the Farm tab to the import's first screen. */
export async function openImport(phone: Device): Promise<void> {
  await phone.pressButton(phone.t('actions.more'));
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t('farm:importFromFile') })
    .click();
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
