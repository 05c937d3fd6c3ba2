import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

const LIST_ENDPOINT = /\/(bookings|conversations|lots|notifications|orders|products)\b/;

/** Visits the online lists of a farmer, and captures each once `waitForState` resolves. */
async function captureLists(
  phone: Device,
  stateName: string,
  waitForState: () => Promise<unknown>,
): Promise<void> {
  const { t } = phone;
  const captureList = async (listName: string) => {
    await waitForState();
    await captureScreen(phone, `network-${listName}-${stateName}`);
  };
  await phone.restart();

  await phone.pressButton(t('notifications:title'));
  await captureList('inbox');
  await phone.pressButton(t('notifications:openConversations'));
  await captureList('conversations');
  await phone.goBack();
  await phone.goBack();
  await phone.pressButton(t('home:stats.appointments'));
  await captureList('bookings');
  await phone.goBack();
  await phone.openTab('auction');
  await captureList('auction');
  await phone.openTab('market');
  await captureList('market');
  await phone.pressButton(t('market:myOrders.short'));
  await captureList('orders');
}

describeInEachLocale(() => {
  test('network states', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'new-farmer' });
    const { page, t } = phone;

    await page.route(LIST_ENDPOINT, () => undefined);
    await captureLists(phone, 'loading', () =>
      phone.getByRole('progressbar', t('states.loading')).last().waitFor(),
    );

    await page.route(LIST_ENDPOINT, (route) => route.fulfill({ status: 400 }));
    await captureLists(phone, 'error', () =>
      phone.getByText(t('states.errorTitle')).last().waitFor(),
    );

    await phone.setOnline(false);
    await captureLists(phone, 'offline', () =>
      phone.getByText(t('states.needsInternetTitle')).last().waitFor(),
    );
  });
});
