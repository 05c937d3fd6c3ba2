import {
  advanceClock,
  confirmHandover,
  createRamLot,
  enterBid,
  expectStanding,
  openLot,
  postBid,
  startCowListing,
} from '../support/auction';
import { expect, test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

describeInEachLocale(() => {
  test('auction list and bidding', async ({ openDevice, openApi }) => {
    test.slow();
    const phone = await openDevice({ subject: 'farmer-2' });
    const rival = await openApi('breeder-3');
    const { t } = phone;
    await phone.openTab('auction');
    await expect(phone.getByText(t('farm:breeds.hissar'))).toBeVisible();
    await captureScreen(phone, 'auction-list');
    await phone.getByRole('checkbox', t('speciesPlural.poultry')).click();
    await expect(phone.getByText(t('auction:list.noResults'))).toBeVisible();
    await captureScreen(phone, 'auction-list-no-results');
    await phone.pressButton(t('states.noResultsAction'));
    await phone.getByRole('radio', t('auction:list.scopes.myBids')).click();
    await expect(phone.getByText(t('auction:list.empty.myBids.title'))).toBeVisible();
    await captureScreen(phone, 'auction-list-empty');
    await phone.pressButton(t('auction:list.browse'));

    await openLot(phone, 'hissar');
    await captureScreen(phone, 'auction-lot');
    await phone.pressButton(t('moderation:report.action'));
    await captureScreen(phone, 'auction-report');
    await phone.pressButton(t('actions.close'));
    await enterBid(phone, '5 050 000');
    await captureScreen(phone, 'auction-bid-too-low');
    await enterBid(phone, '51 000 000');
    await captureScreen(phone, 'auction-bid-far-above');
    await phone.pressButton(t('actions.close'));
    await enterBid(phone, '5 100 000');
    await phone.pressButton(t('auction:bid.confirm'));
    await expectStanding(phone, 'leading');
    await captureScreen(phone, 'auction-lot-leading');
    await phone.pressButton(t('auction:maximum.set'));
    await phone.fillField(t('auction:maximum.amount'), '5 500 000');
    await captureScreen(phone, 'auction-maximum');
    await phone.pressButton(t('auction:maximum.confirm'));
    await expect(phone.getByRole('button', t('auction:maximum.change'))).toBeVisible();

    const [{ id }] = (await rival.get('/lots')).data.items;
    await postBid(rival, id, 5_300_000);
    await postBid(rival, id, 5_600_000);
    await expectStanding(phone, 'outbid');
    await phone.pressButton(t('auction:bid.place'));
    await postBid(rival, id, 5_700_000);
    await expect(phone.getByText(t('auction:bid.overtaken'))).toBeVisible();
    await captureScreen(phone, 'auction-bid-overtaken');
    await phone.pressButton(t('actions.close'));
    await captureScreen(phone, 'auction-lot-outbid');
    await phone.getByText(t('auction:lot.step')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'auction-lot-details');
    await phone.pressButton(t('auction:bids.title'));
    await captureScreen(phone, 'auction-bid-history');
    await phone.goBack();
    await phone.pressButton(t('auction:health.title'));
    await captureScreen(phone, 'auction-health');
    await phone.goBack();
    phone.link.setConnected(false);
    await phone.getByText(t('auction:statuses.live')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'auction-lot-reconnecting');
  });

  test('auction of a new account', async ({ openDevice, openApi, server }) => {
    const phone = await openDevice({ subject: 'new-farmer' });
    const { t } = phone;
    await phone.openTab('auction');
    await phone.getByRole('radio', t('auction:list.scopes.myLots')).click();
    await expect(phone.getByText(t('auction:list.empty.myLots.title'))).toBeVisible();
    await captureScreen(phone, 'auction-my-lots-empty');
    await phone.pressButton(t('auction:list.sell'));
    await captureScreen(phone, 'auction-form-no-animals');
    await phone.goBack();

    const lotId = await createRamLot(server.url, 'new-farmer');
    await postBid(await openApi('breeder-2'), lotId, 5_000_000);
    await advanceClock(server.url, 600);
    await expect(phone.getByText(t('auction:standings.buyerFound'), true)).toBeVisible();
    await captureScreen(phone, 'auction-my-lots');
    await phone.pressButton(t('farm:breeds.karakul'));
    await expectStanding(phone, 'buyerFound');
    await captureScreen(phone, 'auction-lot-buyer-found');
    await phone.pressButton(t('auction:deal.confirmAs.seller'));
    await captureScreen(phone, 'auction-deal-confirmation');
  });

  test('auction selling and deal', async ({ openDevice, openApi, server }) => {
    test.slow();
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await startCowListing(phone);
    await captureScreen(phone, 'auction-form');
    await phone.getByText(t('auction:form.shared.message')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'auction-form-preview');
    await phone.pressButton(t('auction:form.publish'));
    await expectStanding(phone, 'selling');
    await captureScreen(phone, 'auction-lot-selling');
    await phone.goBack();
    await expect(phone.getByText(t('auction:openLot'))).toBeVisible();
    await captureScreen(phone, 'auction-animal-listed');
    await phone.pressButton(t('auction:openLot'));
    await phone.pressButton(t('auction:actions.withdraw.label'));
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: t('auction:actions.withdraw.label') })
      .click();
    await expectStanding(phone, 'unsold');
    await captureScreen(phone, 'auction-lot-unsold');
    await phone.goBack();
    await phone.goBack();

    const terms = { durationSeconds: 60, tag: '0114' };
    const lotId = await createRamLot(server.url, 'breeder-1', terms);
    await openLot(phone, 'karakul');
    await phone.pressButton(t('auction:bid.place'));
    await captureScreen(phone, 'auction-bid-confirmation');
    await phone.pressButton(t('auction:bid.confirm'));
    await expect(phone.getByText(t('auction:lot.extended.title'))).toBeVisible();
    await captureScreen(phone, 'auction-lot-extended');
    await advanceClock(server.url, 120);
    await expect(phone.getByText('Bahodir Normatov')).toHaveCount(2);
    await captureScreen(phone, 'auction-lot-won');
    await confirmHandover(phone, 'buyer');
    await phone.getByText(t('auction:deal.confirmed')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'auction-deal-awaiting');
    await (await openApi('breeder-1')).post(`/lots/${lotId}/confirm`);
    await expect(phone.getByText('0114-2')).toBeVisible();
    await phone.getByText(t('auction:statuses.sold'), true).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'auction-lot-bought');

    const loser = await openDevice({ subject: 'breeder-3' });
    await loser.openTab('auction');
    await loser.getByRole('radio', t('auction:list.scopes.myBids')).click();
    await expect(loser.getByText(t('auction:standings.leading'))).toBeVisible();
    await captureScreen(loser, 'auction-my-bids');
    await loser.pressButton(t('auction:standings.lost'));
    await expectStanding(loser, 'lost');
    await captureScreen(loser, 'auction-lot-lost');
  });
});
