import type { AxiosInstance } from 'axios';

import type { Device } from './support/Device';
import {
  addGalleryPhoto,
  confirmImport,
  fillCowForm,
  openImport,
  pickHerdFile,
  saveForm,
} from './support/farm';
import { expect, test } from './support/fixtures';

const IMPORTED_ANIMAL_COUNT = 110;

/** Shaped like a scale vendor's export: 15-digit ids, no species, and birth weights. */
function buildHerdFile(): string {
  const rows = Array.from({ length: IMPORTED_ANIMAL_COUNT }, (_, index) => {
    const day = String((index % 28) + 1).padStart(2, '0');
    return [
      860_000_500_000_001 + index,
      `2024-03-${day}`,
      index % 3 === 0 ? 'M' : 'F',
      '38,5',
    ].join(';');
  });
  return ['National ID;Date of birth;Sex;Birth weight, kg', ...rows].join('\r\n');
}

async function listServerTags(api: AxiosInstance): Promise<string[]> {
  const { data } = await api.post('/sync', { cursor: 0, changes: [] });
  return data.records.flatMap((record: { fields: { tag?: string } }) => record.fields.tag ?? []);
}

async function importHerdFile(phone: Device): Promise<void> {
  await openImport(phone);
  await pickHerdFile(phone, buildHerdFile());
  await phone.getByRole('radio', phone.t('species.cattle'), true).click();
  await phone.pressButton(phone.t('actions.continue'));
  await confirmImport(phone);
  await phone.pressButton(phone.t('herdImport:result.action'));
}

test('acceptance 1: a new account sees the empty state and the add button on Farm', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'new-farmer' });

  await phone.openTab('farm');

  await expect(phone.getByText(phone.t('farm:empty.title'))).toBeVisible();
  await expect(phone.getByRole('button', phone.t('farm:addAnimal'))).toBeVisible();
});

test('acceptance 2: an animal added in airplane mode shows at once and reaches the server later', async ({
  openDevice,
  openApi,
}) => {
  const phone = await openDevice({ subject: 'new-farmer' });
  const api = await openApi('new-farmer');
  await phone.setOnline(false);
  await phone.openTab('farm');

  await phone.pressButton(phone.t('farm:addAnimal'));
  await fillCowForm(phone, '0042');
  await saveForm(phone);

  await expect(phone.getByRole('button', /^0042/)).toBeVisible();
  expect(await listServerTags(api)).toEqual([]);
  await phone.setOnline(true);
  await expect.poll(() => listServerTags(api)).toEqual(['0042']);
});

test('a second phone shows an animal with a photo and 110 imported ones that were added offline', async ({
  openDevice,
  openApi,
}) => {
  const phone = await openDevice({ subject: 'new-farmer' });
  await phone.setOnline(false);
  await phone.openTab('farm');
  await phone.pressButton(phone.t('farm:addAnimal'));
  await fillCowForm(phone, '0042');
  await addGalleryPhoto(phone);
  await saveForm(phone);
  await importHerdFile(phone);

  await phone.setOnline(true);
  const api = await openApi('new-farmer');
  await expect.poll(() => listServerTags(api)).toHaveLength(111);
  const secondPhone = await openDevice({ subject: 'new-farmer' });
  await secondPhone.openTab('farm');

  await expect(
    secondPhone.getByText(secondPhone.t('counts.head', { count: 111 }), true),
  ).toBeVisible();
  const photo = secondPhone.getByRole('button', /^0042/).locator('img[src^="blob:"]');
  await expect(photo).toBeVisible();
  await secondPhone.getByRole('searchbox', secondPhone.t('farm:searchPlaceholder')).fill('0110');
  await expect(secondPhone.getByRole('button', /^860000500000110/)).toBeVisible();
});

test('an animal that was added offline survives a restart', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'new-farmer' });
  await phone.setOnline(false);
  await phone.pressButton(phone.t('home:quickActions.addAnimal'));
  await fillCowForm(phone, '0042');
  await saveForm(phone);
  await phone.waitForHome();

  await phone.restart();
  await phone.openTab('farm');

  await expect(phone.getByRole('button', /^0042/)).toBeVisible();
});

test('scrolling reaches the last animal of a long list', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'new-farmer' });
  await phone.openTab('farm');
  await importHerdFile(phone);

  await phone.page.mouse.move(180, 400);

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getByRole('button', /^860000500000110/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
