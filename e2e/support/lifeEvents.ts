import type { Device } from './Device';

/** Opens the animal whose tag or name is `title`, from any tab. */
export async function openAnimal(phone: Device, title: string): Promise<void> {
  await phone.openTab('farm');
  await phone.getByRole('searchbox', phone.t('farm:searchPlaceholder')).fill(title);
  await phone.pressButton(new RegExp(`^${title}`));
  await phone.getByRole('radio', phone.t('animalDetail:history')).waitFor();
}

/** Chooses an entry of the header's overflow menu. */
export async function chooseMenuAction(phone: Device, label: string): Promise<void> {
  await phone.pressButton(phone.t('actions.more'));
  await phone.page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function chooseOption(phone: Device, label: string): Promise<void> {
  await phone.getByRole('radio', label, true).last().click();
}

export async function pickEventDate(phone: Device, date: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${phone.t('farm:fields.date')}:`));
  await phone.answerPicker(date);
}
