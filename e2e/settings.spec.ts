import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function openSettings(phone: Device) {
  await phone.pressButton(phone.t('home:openSettings'));
}

async function switchToUzbek(phone: Device) {
  await openSettings(phone);
  await phone.pressButton(/^Язык/);
  await phone.getByRole('radio', 'Oʻzbekcha').click();
}

async function editName(phone: Device, name: string) {
  await openSettings(phone);
  await phone.pressButton(phone.t('account:profile.editTitle'));
  await phone.fillField(phone.t('account:profile.name'), name);
}

test('acceptance 11: switching from Russian to Uzbek re-renders every screen', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'farmer-1', locale: 'ru' });
  // Mounts every tab, so that the switch has to reach screens that are already rendered.
  for (const tab of (await phone.page.getByRole('tab').all()).reverse()) {
    await tab.click();
  }

  await switchToUzbek(phone);

  await expect(phone.getByRole('heading', 'Sozlamalar')).toBeVisible();
  await phone.pressButton('Orqaga');
  await expect(phone.getByText(/^Xayrli/)).toBeVisible();
  for (const tab of await phone.page.getByRole('tab').all()) {
    await tab.click();
    await expect(tab).not.toHaveText(/[а-я]/i);
    await expect(phone.getByRole('heading', /[а-я]/i)).toHaveCount(0);
  }
});

test('a language chosen offline survives a restart and reaches the profile', async ({
  openDevice,
  openApi,
}) => {
  const api = await openApi('farmer-2');
  const phone = await openDevice({ subject: 'farmer-2', locale: 'ru' });
  await phone.setOnline(false);

  await switchToUzbek(phone);
  await expect(phone.getByRole('heading', 'Sozlamalar')).toBeVisible();
  await phone.restart();

  await expect(phone.getByRole('tab', 'Asosiy')).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(async () => (await api.get('/profile')).data.language).toBe('uz');
});

test('a new user completes the profile and reaches Home', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.signIn('first-run');

  await phone.fillField('Ism va familiya', 'Malika Yusupova');
  await phone.fillField('Telefon raqami', '90 765-43-21');
  await phone.pressButton('Viloyat');
  await phone.getByRole('searchbox', 'Qidirish').fill('фарғ');
  await phone.getByRole('radio', 'Fargʻona viloyati').click();
  await phone.pressButton('Davom etish');

  await expect(phone.getByRole('heading', 'Malika')).toBeVisible();
  await openSettings(phone);
  await expect(phone.getByText('+998 90 765 43 21')).toBeVisible();
  await expect(phone.getByText('Fargʻona viloyati')).toBeVisible();
});

test('a profile edit that fails offline is kept and saves on retry', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  await editName(phone, 'Bobur Aliyev');
  await phone.setOnline(false);

  await phone.pressButton('Saqlash');
  await expect(phone.getByText('Saqlanmadi')).toBeVisible();
  await phone.setOnline(true);
  await phone.pressButton('Saqlash');

  await expect(phone.getByRole('button', 'Bobur Aliyev')).toBeVisible();
});

test('leaving a changed profile asks first', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  await editName(phone, 'Bobur Aliyev');

  await phone.goBack();
  await phone.pressButton('Qolish');

  await expect(phone.getByRole('textbox', 'Ism va familiya')).toHaveValue('Bobur Aliyev');
});

test('signing out returns to sign-in, also after a restart', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  await openSettings(phone);

  await phone.pressButton('Hisobdan chiqish');
  await phone.getByRole('button', 'Chiqish', true).click();

  await expect(phone.getByText('Xush kelibsiz')).toBeVisible();
  await phone.restart();
  await expect(phone.getByText('Xush kelibsiz')).toBeVisible();
});
