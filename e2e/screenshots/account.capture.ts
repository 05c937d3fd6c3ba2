import {
  advanceServerDays,
  confirmDeletion,
  openSettingsRow,
  suspendReportedSeller,
} from '../support/account';
import { fillCowForm, saveForm } from '../support/farm';
import { test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

describeInEachLocale(() => {
  test('export and deletion', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await phone.openTab('farm');
    await phone.getByText('0042').first().waitFor();
    await phone.openTab('home');
    await phone.pressButton(t('home:openSettings'));
    await phone.getByText(t('settings:credits')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'account-settings');

    await phone.pressButton(t('dataExport:title'));
    await captureScreen(phone, 'account-export');
    await phone.page.route('**/account/export', (route) => route.abort());
    await phone.pressButton(t('dataExport:json.action'));
    await captureScreen(phone, 'account-export-loading');
    await phone.getByText(t('dataExport:failed')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'account-export-failed');
    await phone.setOnline(false);
    await captureScreen(phone, 'account-export-offline');
    await phone.setOnline(true);
    await phone.goBack();

    await phone.pressButton(t('accountDeletion:title'));
    await captureScreen(phone, 'account-deletion');
    await phone.pressButton(t('accountDeletion:title'));
    await phone.getByText(t('accountDeletion:confirm.title')).waitFor();
    await captureScreen(phone, 'account-deletion-confirm');
    await phone.pressButton(t('actions.cancel'));
    await confirmDeletion(phone);
    await captureScreen(phone, 'account-deletion-requested');

    await phone.signIn('farmer-1');
    await phone.getByText(t('accountDeletion:pending.message')).waitFor();
    await captureScreen(phone, 'account-pending');
    await phone.setOnline(false);
    await phone.pressButton(t('accountDeletion:pending.cancel'));
    await phone.getByText(t('accountDeletion:pending.failed')).waitFor();
    await captureScreen(phone, 'account-pending-failed');
  });

  test('suspension', async ({ openDevice, openApi }) => {
    await suspendReportedSeller(await openApi('admin'));
    const phone = await openDevice();
    await phone.signIn('seller-4');
    await phone.getByText(phone.t('accountDeletion:suspended.message')).waitFor();
    await captureScreen(phone, 'account-suspended');
    await phone.pressButton(phone.t('accountDeletion:title'));
    await phone.getByText(phone.t('accountDeletion:confirm.title')).waitFor();
    await captureScreen(phone, 'account-suspended-confirm');
  });

  test('unsent records, erasure and privacy', async ({ openDevice, openApi, server }) => {
    const phone = await openDevice({ subject: 'newcomer' });
    const { t } = phone;
    await phone.setOnline(false);
    await phone.openTab('farm');
    await phone.pressButton(t('farm:addAnimal'));
    await fillCowForm(phone, '0007');
    await saveForm(phone);
    await phone.openTab('home');
    await openSettingsRow(phone, t('accountDeletion:title'));
    await captureScreen(phone, 'account-deletion-offline');
    await phone.page.route(/\/(sync|account\/deletion)$/, (route) => route.abort());
    await phone.setOnline(true);
    await phone.pressButton(t('accountDeletion:title'));
    await phone.getByText(t('accountDeletion:confirm.title')).waitFor();
    await captureScreen(phone, 'account-deletion-confirm-unsent');
    await phone.pressButton(t('accountDeletion:confirm.action'));
    await phone.getByText(t('accountDeletion:failed')).waitFor();
    await captureScreen(phone, 'account-deletion-failed');

    await (await openApi('newcomer')).post('/account/deletion');
    await advanceServerDays(server, 14);
    await phone.restart();
    await phone.getByText(t('account:signIn.erasedMessage')).waitFor();
    await captureScreen(phone, 'account-erased');

    await phone.pressButton(t('privacy:title'));
    await captureScreen(phone, 'account-privacy');
    await phone.getByText('yordam@example.com').scrollIntoViewIfNeeded();
    await captureScreen(phone, 'account-privacy-end');
  });
});
