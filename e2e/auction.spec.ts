import { randomUUID } from 'node:crypto';

import {
  advanceClock,
  confirmHandover,
  createRamLot,
  enterBid,
  expectStanding,
  openLot,
  placeBid,
  RAM_BREED,
} from './support/auction';
import { expect, test } from './support/fixtures';

test('acceptance 7: a bid below the step is rejected, and a valid one reaches another device', async ({
  openApi,
  openDevice,
  server,
}) => {
  const lotId = await createRamLot(server.url, 'breeder-1');
  const rival = await openApi('breeder-2');
  await rival.post(`/lots/${lotId}/bids`, { id: randomUUID(), amountUzs: 5_000_000 });
  const [bidder, watcher] = await Promise.all([
    openDevice({ subject: 'farmer-2' }),
    openDevice({ subject: 'seller-1' }),
  ]);
  await openLot(bidder, RAM_BREED);
  await openLot(watcher, RAM_BREED);

  await enterBid(bidder, '5 050 000');

  const minimum = `5 100 000 ${bidder.t('units.uzs')}`;
  await expect(bidder.getByText(bidder.t('auction:bid.tooLow', { minimum }))).toBeVisible();
  await expect(
    rival.post(`/lots/${lotId}/bids`, { id: randomUUID(), amountUzs: 5_050_000 }),
  ).rejects.toMatchObject({ response: { status: 409, data: { reason: 'bid_too_low' } } });

  await placeBid(bidder, '5 100 000');

  await expect(watcher.getByText(minimum).first()).toBeVisible({ timeout: 2000 });
});

test('acceptance 8: a bid with 30 seconds left moves the end 60 seconds later', async ({
  openApi,
  openDevice,
  server,
}) => {
  const lotId = await createRamLot(server.url, 'breeder-1');
  const api = await openApi('breeder-2');
  const getEndTime = async () => Date.parse((await api.get(`/lots/${lotId}`)).data.endsAt);
  const initialEndTime = await getEndTime();
  const phone = await openDevice({ subject: 'farmer-2' });
  await openLot(phone, RAM_BREED);
  await enterBid(phone, '5 000 000');
  const serverTime = await advanceClock(server.url, 0);
  await advanceClock(server.url, (initialEndTime - serverTime) / 1000 - 30);

  await phone.pressButton(phone.t('auction:bid.confirm'));

  await expect(phone.getByText(phone.t('auction:lot.extended.title'))).toBeVisible();
  expect((await getEndTime()) - initialEndTime).toBe(60_000);
});

test('a seller and two bidders: the winner gets the animal and its history', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const [seller, loser, winner] = await Promise.all(
    ['farmer-1', 'seller-1', 'farmer-2'].map((subject) => openDevice({ subject })),
  );
  const { t } = seller;

  await test.step('the seller lists a treated cow from its screen', async () => {
    await seller.openTab('farm');
    await seller.pressButton(/0042/);
    await seller.getByRole('button', t('tabs.auction'), true).click();
    await seller.fillField(t('auction:lot.startPrice'), '12000000');
    await seller.getByRole('radio', t('auction:form.durations.hour')).click();
    await seller.pressButton(t('auction:form.publish'));
    await expectStanding(seller, 'selling');
  });

  await test.step('a maximum bid beats the other bidder', async () => {
    await openLot(loser, 'Qora-ola');
    await openLot(winner, 'Qora-ola');
    await placeBid(loser, '12 000 000');
    await expectStanding(loser, 'leading');
    await winner.pressButton(t('auction:maximum.hint'));
    await winner.fillField(t('auction:maximum.amount'), '13 000 000');
    await winner.pressButton(t('auction:maximum.confirm'));
    await expectStanding(loser, 'outbid');
    await placeBid(loser, '12 500 000');
    await expect(seller.getByText('12 600 000').first()).toBeVisible();
  });

  await test.step('the lot ends and both parties confirm', async () => {
    await advanceClock(server.url, 3600);
    await expectStanding(loser, 'lost');
    await expect(winner.getByText('+998 90 111 00 01')).toBeVisible();
    await expect(seller.getByText('+998 90 111 00 02')).toBeVisible();
    await confirmHandover(seller);
    await confirmHandover(winner);
    await expectStanding(seller, 'sold');
  });

  await test.step("the cow and its history are on the winner's farm, also offline", async () => {
    await winner.pressButton(t('auction:actions.openAnimal'));
    await expect(winner.getByRole('heading', '0042 · Targʻil')).toBeVisible();
    await winner.setOnline(false);
    await expect(winner.getByText(/Oksitetratsiklin/).first()).toBeVisible();
    await expect(winner.getByText('Yoʻtal, isitma').first()).toBeVisible();
  });
});

test('a lot shows the bids that were placed while the connection was down', async ({
  openApi,
  openDevice,
  server,
}) => {
  const lotId = await createRamLot(server.url, 'breeder-1');
  const rival = await openApi('breeder-2');
  const phone = await openDevice({ subject: 'farmer-2' });
  await openLot(phone, RAM_BREED);
  await placeBid(phone, '5 000 000');
  await expectStanding(phone, 'leading');
  phone.link.setConnected(false);
  await expect(phone.getByText(phone.t('auction:lot.reconnecting'))).toBeVisible();
  await rival.post(`/lots/${lotId}/bids`, { id: randomUUID(), amountUzs: 5_400_000 });

  phone.link.setConnected(true);

  await expect(phone.getByText('5 400 000').first()).toBeVisible({ timeout: 30_000 });
  await expectStanding(phone, 'outbid');
});
