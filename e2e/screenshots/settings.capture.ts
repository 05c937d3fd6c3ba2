import { expect, test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

describeInEachLocale(() => {
  test('sign-in, first run and settings', async ({ openDevice }) => {
    const phone = await openDevice();
    const { t } = phone;
    await expect(phone.getByText(t('account:signIn.welcome'))).toBeVisible();
    await captureScreen(phone, 'settings-sign-in');
    await phone.setOnline(false);
    await captureScreen(phone, 'settings-sign-in-offline');
    await phone.setOnline(true);

    await phone.signIn('first-run');
    await expect(phone.getByText(t('account:profile.setupTitle'))).toBeVisible();
    await captureScreen(phone, 'settings-first-run');
    await phone.pressButton(t('actions.continue'));
    await captureScreen(phone, 'settings-first-run-errors');
    await phone.fillField(t('account:profile.name'), 'Malika Yusupova');
    await phone.fillField(t('account:profile.phone'), '907654321');
    await phone.pressButton(t('account:profile.region'));
    await captureScreen(phone, 'settings-region');
    await phone.getByRole('radio', t('regions.UZ-BU')).click();
    await phone.pressButton(t('actions.continue'));
    await expect(phone.getByText(t('home:firstAnimal.title'))).toBeVisible();
    await captureScreen(phone, 'home-empty');

    await phone.pressButton(t('home:openSettings'));
    await phone.pressButton(t('account:profile.editTitle'));
    await phone.fillField(t('account:profile.name'), 'Malika Abdurahmonova');
    await phone.setOnline(false);
    await phone.pressButton(t('actions.save'));
    await expect(phone.getByText(t('form.saveFailed'))).toBeVisible();
    await captureScreen(phone, 'settings-profile-failed');
    await phone.setOnline(true);
    await phone.pressButton(t('actions.save'));
    await expect(phone.getByText(t('saved'), true)).toBeVisible();
    await captureScreen(phone, 'settings');

    await phone.pressButton(new RegExp(`^${t('account:language')}`));
    await captureScreen(phone, 'settings-language');
    await phone.pressButton(t('actions.close'));
    await phone.pressButton(t('account:signOut.action'));
    await captureScreen(phone, 'settings-sign-out');
  });

  test('home', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    await expect(phone.getByText(phone.t('vets:booking.title'))).toBeVisible();
    await expect(phone.getByRole('button', `${phone.t('home:stats.animals')}: 54`)).toBeVisible();
    await captureScreen(phone, 'home');
  });
});
