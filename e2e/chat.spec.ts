import {
  attachPhoto,
  chooseMenuAction,
  createConsultation,
  openChat,
  openInbox,
  postMessage,
  sendText,
} from './support/chat';
import type { Device } from './support/Device';
import { expect, test as base } from './support/fixtures';
import { VET_NAME } from './support/vets';

const FARMER = { subject: 'chat-farmer', name: 'Jasur Rahimov' };
const VET = { subject: 'vet-1', name: VET_NAME };
const QUESTION = 'Buzoq yoʻtalyapti';

interface Consultation {
  sendReply: (text: string) => Promise<void>;
  close: () => Promise<unknown>;
}

interface ChatFixtures {
  /** The farmer's consultation, with the vet's actions through the API. */
  consultation: Consultation;
  /** The farmer's phone, showing the consultation's first message. */
  farmer: Device;
}

const test = base.extend<ChatFixtures>({
  consultation: [
    async ({ openApi }, provide) => {
      const vetApi = await openApi(VET.subject);
      const id = await createConsultation(await openApi(FARMER.subject), vetApi, QUESTION);
      await provide({
        sendReply: (text) => postMessage(vetApi, id, text),
        close: () => vetApi.post(`/conversations/${id}/close`),
      });
    },
    { auto: true },
  ],
  farmer: async ({ openDevice }, provide) => {
    const phone = await openDevice({ subject: FARMER.subject });
    await openChat(phone, VET.name);
    await expect(phone.getByRole('img', 'Yuborildi')).toBeVisible();
    await provide(phone);
  },
});

test('a farmer and a vet exchange text and a photo live', async ({ farmer, openDevice }) => {
  const vet = await openDevice({ subject: VET.subject, locale: 'ru' });
  await openChat(vet, FARMER.name);

  await sendText(vet, 'Rasmini yuboring');
  await expect(farmer.getByText('Rasmini yuboring')).toBeVisible();
  await expect(farmer.getByText('Veterinar javob berdi')).toBeVisible();
  await attachPhoto(farmer, 'apps/mobile/assets/icon.png');
  const photoResponse = vet.page.waitForResponse(
    (response) => response.url().includes('/photos/') && response.request().method() === 'GET',
  );
  await sendText(farmer, 'Mana');

  await expect(vet.getByRole('button', 'Открыть фото')).toBeVisible();
  expect((await photoResponse).status()).toBe(200);
  await expect(farmer.getByRole('img', 'Oʻqildi')).toHaveCount(2);
});

test('after a reconnect and a restart no message is missing or doubled', async ({
  farmer,
  consultation,
}) => {
  await farmer.setOnline(false);
  await expect(farmer.getByText(/^Internet kerak/)).toBeVisible();
  await sendText(farmer, 'Xabar A');
  await expect(farmer.getByRole('img', 'Yuborilmoqda')).toBeVisible();
  await consultation.sendReply('Xabar B');

  await farmer.restart();
  await farmer.waitForHome();
  await farmer.setOnline(true);
  await openChat(farmer, VET.name);

  await expect(farmer.getByRole('img', 'Yuborilmoqda')).toHaveCount(0);
  await expect(farmer.getByText(/^Xabar [AB]$/)).toHaveText(['Xabar A', 'Xabar B']);
});

test('an open chat recovers by itself after the server was unreachable', async ({
  farmer,
  consultation,
}) => {
  farmer.link.setConnected(false);
  await sendText(farmer, 'Xabar A');
  await expect(farmer.getByText('Yuborilmadi')).toBeVisible();
  await consultation.sendReply('Xabar B');

  farmer.link.setConnected(true);

  await expect(farmer.getByText(/^Internet kerak/)).toBeHidden({ timeout: 30_000 });
  await expect(farmer.getByText(/^Xabar [AB]$/)).toHaveText(['Xabar A', 'Xabar B']);
  await expect(farmer.getByText('Yuborilmadi')).toBeHidden();
});

test('scrolling up loads the whole history', async ({ openDevice, consultation }) => {
  for (let number = 1; number <= 45; number += 1) {
    await consultation.sendReply(`Javob ${number}`);
  }
  const farmer = await openDevice({ subject: FARMER.subject });
  await openChat(farmer, VET.name);
  await farmer.getByText('Javob 45', true).hover();

  await expect(async () => {
    await farmer.page.mouse.wheel(0, -600);
    await expect(farmer.getByRole('img', 'Oʻqildi')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a reply raises an alert, and its inbox entry opens the chat', async ({
  openDevice,
  consultation,
}) => {
  const farmer = await openDevice({ subject: FARMER.subject });
  await openInbox(farmer);
  await expect(farmer.getByText('Hozircha yangilik yoʻq')).toBeVisible();

  await consultation.sendReply('Haroratini oʻlchang');

  await expect
    .poll(async () => (await farmer.readState()).shownNotifications)
    .toMatchObject([{ title: VET.name, body: 'Haroratini oʻlchang' }]);
  await farmer.pressButton('Haroratini oʻlchang');
  await expect(farmer.getByRole('heading', VET.name)).toBeVisible();
  await farmer.goBack();
  await expect(farmer.getByRole('img', 'Oʻqilmagan')).toHaveCount(0);
});

test('closing a consultation ends it on the other phone', async ({ farmer, consultation }) => {
  await consultation.close();

  await expect(farmer.getByText('Maslahat yakunlangan')).toBeVisible();
  await expect(farmer.getByRole('textbox', 'Xabar')).toHaveCount(0);
});

test('a blocked user cannot write until unblocked in Settings', async ({
  farmer,
  consultation,
}) => {
  await chooseMenuAction(farmer, 'moderation:block.action');
  await farmer.getByRole('button', 'Bloklash', true).click();
  await expect(farmer.getByText('Siz bu foydalanuvchini bloklagansiz.')).toBeVisible();
  await expect(consultation.sendReply('Salom')).rejects.toMatchObject({
    response: { data: { reason: 'blocked' } },
  });

  await farmer.restart();
  await farmer.pressButton('Sozlamalar');
  await farmer.pressButton('Bloklanganlar');
  await farmer.pressButton(`Blokdan chiqarish: ${VET.name}`);
  await expect(farmer.getByText('Hech kim bloklanmagan')).toBeVisible();
  await consultation.sendReply('Salom');
});
