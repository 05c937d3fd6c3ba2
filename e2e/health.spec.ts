import type { AxiosInstance } from 'axios';

import type { Device } from './support/Device';
import { openAnimal, saveForm } from './support/farm';
import { expect, test } from './support/fixtures';
import { goOffline, createRow, fillFeedItem, getDateFromToday } from './support/health';

const SUBJECT = 'health-farmer';
const COW = { tag: '0042', species: 'cattle', sex: 'female' };

async function listServerRows(api: AxiosInstance, entityType: string) {
  const { data } = await api.post('/sync', { cursor: 0, changes: [] });
  return (data.records as { entityType: string; fields: Record<string, unknown> }[])
    .filter((record) => record.entityType === entityType && !record.fields.isDeleted)
    .map(({ fields }) => fields);
}

/** Turns the network on and waits until the server has answered the phone's push. */
async function reconnect(phone: Device): Promise<void> {
  const push = phone.page.waitForResponse(
    (response) =>
      response.url().endsWith('/sync') && response.request().method() === 'POST' && response.ok(),
  );
  await phone.setOnline(true);
  await push;
}

test('acceptance 4: a vaccination due yesterday is listed on Home as overdue', async ({
  openApi,
  openDevice,
}) => {
  const api = await openApi(SUBJECT);
  await createRow(api, 'animal', COW);
  const phone = await goOffline(await openDevice({ subject: SUBJECT }), 1);

  await openAnimal(phone, '0042');
  await phone.pressButton('Emlash qoʻshish');
  await phone.pressButton('Kuydirgi');
  await phone.pressButton('Emlash kuni');
  await phone.answerPicker(getDateFromToday(-1));
  await saveForm(phone);
  await expect(phone.getByText('Emlash rejalandi')).toBeVisible();
  await phone.restart();

  await expect(phone.getByRole('button', /Kuydirgi · 0042.*1 kun kechikdi/)).toBeVisible();
});

test('acceptance 5: 6 kg and 2 kg for 4 animals show 8, 56 and 32 kg', async ({
  openApi,
  openDevice,
}) => {
  const api = await openApi(SUBJECT);
  const groupId = await createRow(api, 'group', { name: 'Buqachalar' });
  for (const tag of ['1', '2', '3', '4']) await createRow(api, 'animal', { ...COW, tag, groupId });
  await createRow(api, 'animal', { ...COW, groupId, status: 'sold' });
  const phone = await goOffline(await openDevice({ subject: SUBJECT }), 4);

  await phone.openTab('health');
  await phone.pressButton('Ozuqa');
  await phone.pressButton('Reja tuzish');
  await phone.pressButton('Hayvon yoki guruh');
  await phone.getByRole('radio', 'Guruhlar').click();
  await phone.getByRole('radio', 'Buqachalar').click();
  await fillFeedItem(phone, 'Pichan', '6');
  await phone.pressButton('Ozuqa qoʻshish');
  await fillFeedItem(phone, 'Yem', '2');
  await saveForm(phone);

  await expect(phone.getByText('Hammasiga · 4 bosh')).toBeVisible();
  for (const total of ['8 kg', '56 kg', '32 kg']) {
    await expect(phone.getByText(total, true)).toBeVisible();
  }
});

test('a flock is one row, which one tap completes and Undo brings back', async ({ openDevice }) => {
  const phone = await goOffline(await openDevice({ subject: 'farmer-1' }), 54);
  const flockRow = phone.getByRole('button', /Oqsil · Qoʻylar.*Ertaga · 16 bosh/);
  await expect(flockRow).toBeVisible();

  await phone.getByRole('checkbox', 'Oqsil · Qoʻylar').click();
  await expect(flockRow).toBeHidden();
  await phone.pressButton('Qaytarish');

  await expect(flockRow).toBeVisible();
});

test('two offline phones that complete a repeating vaccination schedule one next dose', async ({
  openApi,
  openDevice,
}) => {
  const api = await openApi(SUBJECT);
  const animalId = await createRow(api, 'animal', COW);
  const dueDate = getDateFromToday(0);
  await createRow(api, 'vaccination', {
    animalId,
    vaccine: 'Oqsil',
    dueDate,
    repeatIntervalMonths: 6,
  });
  const phones = [
    await goOffline(await openDevice({ subject: SUBJECT }), 1),
    await goOffline(await openDevice({ subject: SUBJECT }), 1),
  ];

  for (const phone of phones) {
    await phone.getByRole('checkbox', 'Oqsil · 0042').click();
    await expect(phone.getByText('Emlash yozib qoʻyildi')).toBeVisible();
    await phone.openTab('health');
  }
  for (const phone of phones) await reconnect(phone);

  const doses = await listServerRows(api, 'vaccination');
  expect(doses.map((dose) => dose.doneDate ?? 'open').sort()).toEqual([dueDate, 'open']);
  for (const phone of phones) {
    await expect(phone.getByRole('checkbox', 'Oqsil · 0042')).toHaveCount(1);
  }
});

test("a typed medicine restricts the animal until the label's days are entered", async ({
  openApi,
  openDevice,
}) => {
  const api = await openApi(SUBJECT);
  await createRow(api, 'animal', COW);
  const phone = await goOffline(await openDevice({ subject: SUBJECT }), 1);
  await phone.pressButton('Davolash');
  await phone.getByRole('textbox', 'Dori', true).fill('Mastisan');
  await phone.fillField('Goʻsht uchun kutish', '0');
  await saveForm(phone);

  await phone.pressButton(/Sut: muddat nomaʼlum/);
  await phone.pressButton(/Mastisan/);
  await phone.fillField('Sut uchun kutish', '2,5');
  await saveForm(phone);
  await phone.setOnline(true);

  await expect(phone.getByText(/^Sut \d+-.+gacha$/).last()).toBeVisible();
  await expect
    .poll(() => listServerRows(api, 'healthRecord'))
    .toMatchObject([{ medicationName: 'Mastisan', milkWithdrawal: { days: 2.5 } }]);
});
