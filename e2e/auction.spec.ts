import type { AxiosInstance } from 'axios';

import {
  advanceClock,
  confirmHandover,
  createRamLot,
  enterBid,
  expectStanding,
  openLot,
  placeBid,
  postBid,
  startCowListing,
} from './support/auction';
import type { Device } from './support/Device';
import { test as base, expect } from './support/fixtures';

interface RamLotFixtures {
  /** A new lot at 5,000,000 with a step of 100,000. */
  lotId: string;
  /** A phone that shows the lot. */
  bidder: Device;
  rival: AxiosInstance;
}

const test = base.extend<RamLotFixtures>({
  lotId: async ({ server }, provide) => provide(await createRamLot(server.url, 'breeder-1')),
  rival: async ({ openApi }, provide) => provide(await openApi('breeder-2')),
  // Depends on `lotId` only so that the lot exists first.
  bidder: async ({ openDevice, lotId: _lotId }, provide) => {
    const phone = await openDevice({ subject: 'farmer-2' });
    await openLot(phone, 'karakul');
    await provide(phone);
  },
});

test('acceptance 7: a bid below the step is rejected, and a valid one reaches another device', async ({
  bidder,
  lotId,
  openDevice,
  rival,
}) => {
  await postBid(rival, lotId, 5_000_000);
  const watcher = await openDevice({ subject: 'seller-1' });
  await openLot(watcher, 'karakul');

  await enterBid(bidder, '5 050 000');

  const minimum = `5 100 000 ${bidder.t('units.uzs')}`;
  await expect(bidder.getByText(bidder.t('auction:bid.tooLow', { minimum }))).toBeVisible();
  await expect(postBid(rival, lotId, 5_050_000)).rejects.toMatchObject({
    response: { status: 409, data: { reason: 'bid_too_low' } },
  });

  await placeBid(bidder, '5 100 000');

  await expect(watcher.getByText(minimum).first()).toBeVisible({ timeout: 2000 });
});

test('acceptance 8: a bid with 30 seconds left moves the end 60 seconds later', async ({
  bidder,
  lotId,
  rival,
  server,
}) => {
  const getEndTime = async () => Date.parse((await rival.get(`/lots/${lotId}`)).data.endsAt);
  const initialEndTime = await getEndTime();
  await enterBid(bidder, '5 000 000');
  const serverTime = await advanceClock(server.url, 0);
  await advanceClock(server.url, (initialEndTime - serverTime) / 1000 - 30);

  await bidder.pressButton(bidder.t('auction:bid.confirm'));

  await expect(bidder.getByText(bidder.t('auction:lot.extended.title'))).toBeVisible();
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
    await startCowListing(seller);
    await seller.getByRole('radio', t('auction:form.durations.hour')).click();
    await seller.pressButton(t('auction:form.publish'));
    await expectStanding(seller, 'selling');
  });

  await test.step('a maximum bid beats the other bidder', async () => {
    await openLot(loser, 'blackPied');
    await openLot(winner, 'blackPied');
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
    await confirmHandover(seller, 'seller');
    await confirmHandover(winner, 'buyer');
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
  bidder,
  lotId,
  rival,
}) => {
  await placeBid(bidder, '5 000 000');
  await expectStanding(bidder, 'leading');
  bidder.link.setConnected(false);
  await expect(bidder.getByText(bidder.t('auction:lot.reconnecting'))).toBeVisible();
  await postBid(rival, lotId, 5_400_000);

  bidder.link.setConnected(true);

  await expect(bidder.getByText('5 400 000').first()).toBeVisible({ timeout: 30_000 });
  await expectStanding(bidder, 'outbid');
});
