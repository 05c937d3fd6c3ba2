import type { AxiosInstance } from 'axios';

import { addGalleryPhoto } from './support/farm';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  confirmAction,
  fillShopForm,
  openOrder,
  openProduct,
  PAIL_TITLE,
  searchMarket,
  submitOrder,
  swipeRow,
} from './support/market';

async function findProduct(api: AxiosInstance, search: string) {
  return (await api.get('/products', { params: { search } })).data.items[0];
}

test('a product goes from listing to received on two devices', async ({ openDevice, openApi }) => {
  test.slow();
  const title = 'Yantoq pichani';
  const seller = await openDevice({ subject: 'farmer-2', locale: 'uz' });
  const buyer = await openDevice({ subject: 'farmer-1', locale: 'ru' });

  await test.step('a farmer opens a shop and lists a product', async () => {
    await seller.openTab('market');
    await seller.pressButton('Sotish');
    await fillShopForm(seller, 'Kitob yemlari');
    await seller.pressButton('Doʻkon ochish');
    await seller.getByRole('textbox', 'Nomi', true).fill(title);
    await addGalleryPhoto(seller);
    await chooseOption(seller, 'toy');
    await seller.fillField('Narxi', '30 000');
    await seller.fillField('Qoldiq', '10');
    await seller.getByRole('switch', 'Yetkazib beraman').click();
    await seller.pressButton('Bozorga chiqarish');
    await expect(seller.getByRole('button', title).first()).toContainText('10 toy');
    await chooseOption(seller, 'Buyurtma');
  });

  await test.step('the buyer finds it in Cyrillic, and the grid loads only its thumbnail', async () => {
    const photoRequest = buyer.page.waitForResponse(/\/photos\//);
    await buyer.openTab('market');
    await searchMarket(buyer, 'ЯНТОҚ');
    await expect(buyer.getByText('Beda pichani')).toBeHidden();
    await expect(buyer.getByText(title)).toBeVisible();
    expect((await photoRequest).url()).toContain('size=thumbnail');
  });

  await test.step('the buyer orders delivery to the remembered address', async () => {
    await buyer.pressButton(title);
    await buyer.pressButton('Заказать');
    await expect(buyer.getByRole('textbox', 'Адрес')).toHaveValue(/Tayloq tumani/);
    await buyer.fillField('Количество', '4');
    await expect(buyer.getByText('120 000 сум')).toBeVisible();
    await buyer.pressButton('Отправить заказ');
    await expect(buyer.getByText('Ждём ответа продавца')).toBeVisible();
  });

  await test.step('the seller sees the order arrive, accepts it and ships it', async () => {
    await expect(seller.getByText('+998 90 111 00 01')).toBeVisible();
    await expect(seller.getByText(/Tayloq tumani/)).toBeVisible();
    await seller.pressButton('Qabul qilish');
    await expect(buyer.getByText('Продавец готовит заказ')).toBeVisible();
    await confirmAction(seller, 'ship');
    await expect(buyer.getByText('Заказ едет к вам')).toBeVisible();
  });

  await test.step('the buyer confirms receipt', async () => {
    await confirmAction(buyer, 'receive');
    await expect(buyer.getByText('Заказ выполнен')).toBeVisible();
    await chooseOption(seller, 'Arxiv');
    await expect(seller.getByRole('button', title).last()).toContainText('Olindi');
    expect((await findProduct(await openApi('farmer-1'), title)).stock).toBe(6);
  });
});

test('acceptance 9: an order of 4 from a stock of 3 is refused with a stock message', async ({
  openDevice,
  openApi,
}) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await openProduct(phone, PAIL_TITLE);
  await phone.pressButton('Buyurtma berish');

  await submitOrder(phone, 4);

  await expect(phone.getByText('Faqat 3 dona qoldi')).toBeVisible();
  expect((await findProduct(await openApi('farmer-1'), PAIL_TITLE)).stock).toBe(3);
});

test('a seller declines with a swipe, and the buyer reads the reason', async ({ openDevice }) => {
  const seller = await openDevice({ subject: 'seller-1' });
  const buyer = await openDevice({ subject: 'farmer-1' });
  await openOrder(buyer, 'Ivermektin 1%');
  await seller.openTab('market');
  await seller.pressButton('Doʻkonim');
  await expect(seller.getByText('Gulnora Ergasheva')).toBeVisible();

  await swipeRow(seller, 'Ivermektin 1%');
  // The swipe's buttons precede the card's own.
  await seller.getByRole('button', 'Rad etish', true).first().click();
  await seller.pressButton('Mahsulot tugadi');
  await seller.pressButton('Buyurtmani rad etish');

  await expect(buyer.getByText('Sababi: Mahsulot tugadi', true)).toBeVisible();
});

test('a buyer cancels a placed order, and the stock returns', async ({ openDevice, openApi }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await openOrder(phone, 'Ivermektin 1%');

  await confirmAction(phone, 'cancel');

  await expect(phone.getByText('Siz buyurtmani bekor qildingiz')).toBeVisible();
  expect((await findProduct(await openApi('farmer-1'), 'ivermektin')).stock).toBe(48);
});

test('a message about a product reaches its seller', async ({ openDevice, openApi }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  await openProduct(phone, PAIL_TITLE);

  await phone.pressButton('Yozish');
  await phone.fillField(phone.t('chat:composer.label'), 'Chelak bormi?');
  await phone.pressButton('Yuborish');

  const seller = await openApi('seller-4');
  await expect
    .poll(async () => (await seller.get('/conversations')).data.items[0]?.lastMessage?.text)
    .toBe('Chelak bormi?');
});

test('the market needs internet and recovers by itself', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.setOnline(false);
  await phone.openTab('market');
  await expect(phone.getByText('Internet kerak', true)).toBeVisible();

  await phone.setOnline(true);

  await expect(phone.getByText('Beda pichani')).toBeVisible();
});

test('the grid loads further pages while it scrolls', async ({ openDevice, openApi }) => {
  const seller = await openApi('seller-1');
  for (let index = 0; index < 30; index += 1) {
    const fields = { category: 'feed', priceUzs: 1000, stock: 1, unit: 'kg' };
    await seller.post('/products', { ...fields, id: crypto.randomUUID(), title: `Suli ${index}` });
  }
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.openTab('market');
  await phone.getByText('Suli 29').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getByText('Buzoq emizgichi')).toBeVisible({ timeout: 500 });
  }).toPass();
});
