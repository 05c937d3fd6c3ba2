import type { Device } from './Device';

/** Opens the medication or the guide list from the Health tab. */
export async function openReferenceList(
  phone: Device,
  list: 'medications' | 'guides',
): Promise<void> {
  await phone.openTab('health');
  await phone.pressButton(phone.t(`health:tiles.${list}`));
}

export async function searchFor(phone: Device, text: string): Promise<void> {
  await phone.getByRole('searchbox', /./).last().fill(text);
}

/** Opens the picker from the row named `rowName`, and picks the first match of `search`. */
export async function pickOption(
  phone: Device,
  rowName: string | RegExp,
  search: string,
): Promise<void> {
  await phone.pressButton(rowName);
  await searchFor(phone, search);
  await phone.page.getByRole('dialog').getByRole('radio').first().click();
}
