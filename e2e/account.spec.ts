import {
  advanceServerDays,
  confirmDeletion,
  openSettingsRow,
  receiveSharedFile,
  suspendReportedSeller,
} from './support/account';
import type { Device } from './support/Device';
import { confirmImport, fillCowForm, openImport, pickHerdFile, saveForm } from './support/farm';
import { expect, test } from './support/fixtures';

async function waitForFarm(phone: Device) {
  await phone.openTab('farm');
  await expect(phone.getByText('0042').first()).toBeVisible();
  await phone.openTab('home');
}

async function deleteAccount(phone: Device) {
  await openSettingsRow(phone, phone.t('accountDeletion:title'));
  await confirmDeletion(phone);
}

test('a spreadsheet exported offline imports into another account', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await waitForFarm(phone);
  await phone.setOnline(false);
  await openSettingsRow(phone, phone.t('dataExport:title'));
  const workbook = await receiveSharedFile(phone, phone.t('dataExport:workbook.action'));

  const otherPhone = await openDevice({ subject: 'heir', locale: 'ru' });
  await otherPhone.openTab('farm');
  await openImport(otherPhone);
  await pickHerdFile(otherPhone, workbook, 'yaylov.xlsx');
  await otherPhone.pressButton(otherPhone.t('actions.continue'));
  await confirmImport(otherPhone);
  await otherPhone.pressButton(otherPhone.t('herdImport:result.action'));

  await expect(otherPhone.getByText('0042 · Targʻil')).toBeVisible();
});

test('the JSON export holds the profile, the farm and the bookings', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await openSettingsRow(phone, phone.t('dataExport:title'));

  const file = await receiveSharedFile(phone, phone.t('dataExport:json.action'));

  expect(JSON.parse(file.toString())).toMatchObject({
    sections: {
      profiles: [{ email: 'farmer-1@example.com' }],
      animals: expect.arrayContaining([expect.objectContaining({ tag: '0042' })]),
      bookings: expect.arrayContaining([expect.objectContaining({ status: 'confirmed' })]),
    },
  });
});

test('the deletion screen warns of a record that is not sent', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'newcomer' });
  await phone.setOnline(false);
  await phone.openTab('farm');
  await phone.pressButton(phone.t('farm:addAnimal'));
  await fillCowForm(phone, '7');
  await saveForm(phone);
  await phone.openTab('home');

  await openSettingsRow(phone, phone.t('accountDeletion:title'));

  await expect(
    phone.getByText(phone.t('accountDeletion:unsent.title', { count: 1 })),
  ).toBeVisible();
});

test('signing in before the due date offers to cancel the deletion', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await deleteAccount(phone);

  await phone.signIn('farmer-1');
  await phone.pressButton(phone.t('accountDeletion:pending.cancel'));

  await waitForFarm(phone);
});

test('a deletion signs out a second phone at once and erases it later', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  const secondPhone = await openDevice({ subject: 'farmer-1' });
  await waitForFarm(secondPhone);

  await deleteAccount(phone);
  await expect(secondPhone.getByText(secondPhone.t('account:signIn.expiredTitle'))).toBeVisible();
  await advanceServerDays(server, 14);
  await secondPhone.restart();

  await expect(secondPhone.getByText(secondPhone.t('account:signIn.erasedMessage'))).toBeVisible();
});

test('after the deletion the user has two mails and starts anew', async ({
  openDevice,
  server,
  request,
}) => {
  const phone = await openDevice({ subject: 'farmer-1', locale: 'ru' });
  await deleteAccount(phone);

  await advanceServerDays(server, 0);
  await advanceServerDays(server, 14);
  await phone.signIn('farmer-1');

  await expect(phone.getByText(phone.t('account:profile.setupTitle'))).toBeVisible();
  const mail = (await (await request.get(`${server.url}/dev/mail`)).json()) as {
    recipient: string;
  }[];
  expect(mail.filter(({ recipient }) => recipient === 'farmer-1@example.com')).toMatchObject([
    { subject: 'Ваш аккаунт Yaylov будет удалён' },
    { subject: 'Ваш аккаунт Yaylov удалён' },
  ]);
});

test('a suspended account requests its deletion', async ({ openDevice, openApi }) => {
  const adminApi = await openApi('admin');
  await suspendReportedSeller(adminApi);
  const phone = await openDevice();
  await phone.signIn('seller-4');

  await confirmDeletion(phone);

  const { data } = await adminApi.get('/admin/deletions');
  expect(data.items).toMatchObject([{ account: { email: 'seller-4@example.com' } }]);
});

test('the privacy notice is readable offline before sign-in', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.getByText(phone.t('account:signIn.welcome')).waitFor();
  await phone.setOnline(false);

  await phone.pressButton(phone.t('privacy:title'));

  await expect(phone.getByText(phone.t('privacy:summary.message'))).toBeVisible();
});
