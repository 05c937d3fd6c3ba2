import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../testing/apiStub';
import { buildLot, buildLotEvent } from '../../../testing/auctionFactories';
import { renderApp } from '../../../testing/renderApp';

async function openAuctionTab(api) {
  const app = await renderApp({ api });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Auksion' }));
  return app;
}

test("updates a lot's price in place", async () => {
  const { device } = await openAuctionTab({ 'GET /lots': buildPage([buildLot()]) });
  await screen.findByText('5 000 000 soʻm');

  await act(() =>
    device.socketServer.emit(buildLotEvent({ version: 3, currentPriceUzs: 5_100_000 })),
  );

  expect(await screen.findByText('5 100 000 soʻm')).toBeOnTheScreen();
});

test('shows no results for a species without lots', async () => {
  await openAuctionTab({
    'GET /lots': ({ query }) => buildPage(query.species === 'horse' ? [] : [buildLot()]),
  });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Otlar' }));

  expect(await screen.findByText('Boshqa tur yoki viloyatni tanlang.')).toBeOnTheScreen();
});

test('says that it needs internet while offline', async () => {
  await openAuctionTab(undefined);

  expect(await screen.findByText('Internet kerak')).toBeOnTheScreen();
});
