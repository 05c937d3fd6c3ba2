import { readFile } from 'node:fs/promises';

import type { Device } from './Device';
import { chooseMenuAction, saveForm } from './farm';

/** Opens the tag range form from the Farm tab and fills it in for ewes. */
export async function fillEweRange(
  phone: Device,
  firstTag: string,
  lastTag: string,
): Promise<void> {
  await chooseMenuAction(phone, 'bulkActions:range.title');
  await phone.fillField(phone.t('bulkActions:range.firstTag'), firstTag);
  await phone.fillField(phone.t('bulkActions:range.lastTag'), lastTag);
  await phone.getByRole('radio', phone.t('species.sheep'), true).click();
  await phone.getByRole('radio', phone.t('sex.female'), true).click();
}

export async function addEweRange(phone: Device, firstTag: string, lastTag: string): Promise<void> {
  await fillEweRange(phone, firstTag, lastTag);
  await saveForm(phone);
}

export async function selectAllAnimals(phone: Device): Promise<void> {
  await chooseMenuAction(phone, 'bulkActions:selection.menu');
  await phone.getByRole('button', phone.t('bulkActions:selection.selectAll'), true).click();
}

export async function scanCode(phone: Device, code: string): Promise<void> {
  await phone.fillField('Scanned code', code);
  await phone.page.keyboard.press('Enter');
}

export async function enterWeight(phone: Device, weightText: string): Promise<void> {
  await phone.fillField(phone.t('farm:fields.weightKg'), weightText);
  await phone.pressButton(phone.t('weighingMode:saveAndNext'));
}

/** Returns the page that `shareDocument` hands to the PDF renderer. */
export async function readSharedDocument(
  phone: Device,
  shareDocument: () => Promise<void>,
): Promise<string> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), shareDocument()]);
  return readFile(await download.path(), 'utf8');
}
