import { advanceClock } from '../support/auction';
import { expect, test } from '../support/fixtures';
import {
  chooseOption,
  confirmAction,
  fillShopForm,
  openProduct,
  PAIL_TITLE,
  searchMarket,
  submitOrder,
  swipeRow,
} from '../support/market';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

describeInEachLocale(() => {
  test('market: catalog', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await phone.openTab('market');
    await expect(phone.getByText('Beda pichani')).toBeVisible();
    await captureScreen(phone, 'market-grid');
    await phone.pressButton(t('actions.filters'));
    await chooseOption(phone, t('market:sorts.price_descending'));
    await captureScreen(phone, 'market-filters');
    await phone.pressButton(t('market:filters.show'));
    await chooseOption(phone, t('market:categories.medicine'));
    await expect(phone.getByText('Альбендазол')).toBeVisible();
    await captureScreen(phone, 'market-grid-filtered');
    await searchMarket(phone, 'traktor');
    await expect(phone.getByText(t('states.noResultsTitle'))).toBeVisible();
    await captureScreen(phone, 'market-no-results');
    await phone.pressButton(t('states.noResultsAction'));
    await phone.pressButton('Beda pichani');
    await expect(phone.getByText('Baraka agro')).toBeVisible();
    await captureScreen(phone, 'market-product');
    await phone.getByText(t('market:delivery.pickup')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'market-product-seller');
    await phone.pressButton(t('actions.more'));
    await captureScreen(phone, 'market-product-menu');
    await phone.pressButton(t('actions.close'));
    await phone.goBack();
    await phone.setOnline(false);
    await expect(phone.getByText(t('states.staleData'))).toBeVisible();
    await captureScreen(phone, 'market-offline-cached');
  });

  test('market: orders', async ({ openDevice, openApi, server }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openProduct(phone, PAIL_TITLE);
    await phone.pressButton(t('market:product.order'));
    await submitOrder(phone, 4);
    await expect(phone.getByText(t('form.hasErrors'))).toBeVisible();
    await captureScreen(phone, 'market-order-out-of-stock');
    await submitOrder(phone, 3);
    await expect(phone.getByText(t('market:progress.buyer.place.title'))).toBeVisible();
    await expect(phone.getByText(t('market:orderForm.sent'))).toBeHidden();
    await captureScreen(phone, 'market-order-placed');
    await phone.goBack();
    await captureScreen(phone, 'market-product-sold-out');
    await phone.goBack();

    await phone.pressButton('Beda pichani');
    await phone.pressButton(t('market:product.order'));
    await captureScreen(phone, 'market-order-form');
    const seller = await openApi('seller-1');
    const [hay] = (await seller.get('/products?search=beda')).data.items;
    await seller.patch(`/products/${hay.id}`, { priceUzs: 48_000 });
    await submitOrder(phone, 10);
    await expect(phone.getByText(t('market:orderForm.confirmNewPrice'))).toBeVisible();
    await captureScreen(phone, 'market-order-price-changed');
    await seller.delete(`/products/${hay.id}`);
    await phone.pressButton(t('market:orderForm.submit'));
    await expect(phone.getByText(t('market:errors.product_unavailable'))).toBeVisible();
    await captureScreen(phone, 'market-order-refused');
    await phone.goBack();
    await phone.pressButton(t('form.discard'));
    await captureScreen(phone, 'market-product-gone');
    await phone.goBack();

    await phone.pressButton(t('market:myOrders.short'));
    await expect(phone.getByText('Kunjara')).toBeVisible();
    await captureScreen(phone, 'market-my-orders');
    await phone.pressButton('Kunjara');
    await captureScreen(phone, 'market-order-shipped');
    await confirmAction(phone, 'receive');
    await expect(phone.getByText(t('market:progress.buyer.receive.title'))).toBeVisible();
    await expect(phone.getByText(t('market:actions.receive.done'))).toBeHidden();
    await phone.getByText(t('market:statuses.received'), true).last().scrollIntoViewIfNeeded();
    await captureScreen(phone, 'market-order-timeline');
    await phone.goBack();
    await phone.pressButton('Bugʻdoy somoni');
    await captureScreen(phone, 'market-order-declined');
    await phone.goBack();

    const [{ id }] = (await seller.get('/orders?role=seller&stage=open')).data.items.filter(
      ({ status }) => status === 'accepted',
    );
    await seller.post(`/orders/${id}/ship`);
    await phone.pressButton('Omuxta yem');
    await expect(phone.getByText(t('market:progress.buyer.ready.title'))).toBeVisible();
    await captureScreen(phone, 'market-order-ready');
    await advanceClock(server.url, 7 * 24 * 3600);
    await expect(phone.getByText(t('market:statuses.closed'), true)).toBeVisible();
    await captureScreen(phone, 'market-order-closed');
  });

  test('market: seller console', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'seller-1' });
    const { t } = phone;
    await expect(phone.getByText('Beda pichani')).toBeVisible();
    await expect(phone.getByText('–', true)).toHaveCount(0);
    await captureScreen(phone, 'seller-home');
    await phone.pressButton('Beda pichani');
    await captureScreen(phone, 'seller-order');
    await phone.pressButton(t('market:actions.decline.label'));
    await captureScreen(phone, 'seller-decline');
    await phone.pressButton(t('actions.close'));
    await phone.goBack();
    await phone.openTab('market');
    await phone.pressButton(t('market:catalog.openShop'));
    await expect(phone.getByText('Gulnora Ergasheva')).toBeVisible();
    await captureScreen(phone, 'seller-orders');
    await swipeRow(phone, 'Ivermektin 1%');
    await captureScreen(phone, 'seller-orders-swiped');
    await chooseOption(phone, t('sellerConsole:sections.closed'));
    await captureScreen(phone, 'seller-archive');
    await chooseOption(phone, t('sellerConsole:sections.products'));
    await phone.pressButton(`${t('actions.more')}: Ivermektin 1%`);
    await captureScreen(phone, 'seller-product-menu');
    await phone.pressButton(t('sellerConsole:products.pause'));
    await expect(phone.getByText(t('market:listingStatuses.paused.title'), true)).toBeVisible();
    await captureScreen(phone, 'seller-products');
    await phone.pressButton(/^Ivermektin 1%/);
    await phone.getByRole('textbox', t('sellerConsole:productForm.description')).focus();
    await captureScreen(phone, 'seller-product-edit');
  });

  test('market: new seller', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'new-farmer' });
    const { t } = phone;
    await phone.openTab('market');
    await phone.pressButton(t('market:myOrders.short'));
    await expect(phone.getByText(t('market:myOrders.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'market-my-orders-empty');
    await phone.goBack();
    await phone.pressButton(t('market:catalog.sell'));
    await captureScreen(phone, 'seller-form');
    await fillShopForm(phone, 'Kitob chorva yemlari');
    await phone.fillField(t('sellerConsole:shopForm.licenceNumber'), 'VF-2026-2040');
    await phone.getByText(t('sellerConsole:shopForm.licenceHint')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'seller-form-licence');
    await phone.pressButton(t('sellerConsole:shopForm.open'));
    await chooseOption(phone, t('market:categories.medicine'));
    await expect(phone.getByText(t('sellerConsole:shopForm.opened'))).toBeHidden();
    await captureScreen(phone, 'seller-product-form');
    await phone.goBack();
    await phone.pressButton(t('form.discard'));
    await captureScreen(phone, 'seller-products-empty');
    await chooseOption(phone, t('sellerConsole:sections.open'));
    await captureScreen(phone, 'seller-orders-empty');
  });
});
