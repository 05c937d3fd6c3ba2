import type { Device } from './Device';

/** A seeded product with a stock of 3 that is offered for pickup only. */
export const PAIL_TITLE = 'Sogʻish chelagi';

export async function searchMarket(phone: Device, text: string): Promise<void> {
  await phone.getByRole('searchbox', phone.t('market:catalog.searchPlaceholder')).fill(text);
}

export async function openProduct(phone: Device, title: string): Promise<void> {
  await phone.openTab('market');
  await phone.pressButton(title);
}

export async function openOrder(phone: Device, title: string): Promise<void> {
  await phone.openTab('market');
  await phone.pressButton(phone.t('market:myOrders.short'));
  await phone.pressButton(title);
}

export async function chooseOption(phone: Device, label: string): Promise<void> {
  await phone.getByRole('radio', label).last().click();
}

/** Fills the open order form's quantity and sends it. */
export async function submitOrder(phone: Device, qty: number): Promise<void> {
  await phone.fillField(phone.t('market:fields.quantity'), String(qty));
  await phone.pressButton(phone.t('market:orderForm.submit'));
}

/** Presses the button of an order action, then its confirmation. */
export async function confirmAction(
  phone: Device,
  action: 'ship' | 'ready' | 'receive' | 'cancel',
): Promise<void> {
  await phone
    .getByRole('button', phone.t(`market:actions.${action}.label`), true)
    .last()
    .click();
  await phone.pressButton(phone.t(`market:actions.${action}.confirm`));
}

export async function fillShopForm(phone: Device, shopName: string): Promise<void> {
  await phone.fillField(phone.t('sellerConsole:shopForm.shopName'), shopName);
  await phone.fillField(phone.t('sellerConsole:shopForm.pickupAddress'), 'Kitob, Bozor koʻchasi 7');
}

/** Drags the row that shows `text` to the left. */
export async function swipeRow(phone: Device, text: string): Promise<void> {
  const row = phone.getByText(text, true).last();
  await row.scrollIntoViewIfNeeded();
  const y = ((await row.boundingBox())?.y ?? 0) + 10;
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 280; x >= 100; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
