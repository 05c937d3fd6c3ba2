import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { StubbedError } from '../../../testing/apiStub';
import { buildLot, buildLotEvent, buildLotState, LOT_ID } from '../../../testing/auctionFactories';
import { OWN_ID } from '../../../testing/chatFactories';
import { pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

const PATH = `/lots/${LOT_ID}`;
const WON_FIELDS = {
  status: 'ended',
  leaderId: OWN_ID,
  confirmBy: '2027-01-14T05:00:00Z',
  deal: { counterparty: { ...buildLot().seller, phone: '+998901110021' } },
};

/** Assigning to `server.lot` changes what the next request returns. */
async function renderLot(fields, api) {
  const server = { lot: buildLot(fields) };
  const { device, requests } = await renderApp({
    route: { name: 'Lot', params: { lotId: LOT_ID } },
    api: { [`GET ${PATH}`]: () => server.lot, ...api },
  });
  const { socketServer } = device;
  const listMessages = (type) =>
    socketServer.receivedMessages.filter((message) => message.type === type);
  await screen.findByText('Lot haqida');
  await waitFor(() => expect(listMessages('join')).toHaveLength(1));
  const emitState = (state) => act(() => socketServer.emit(buildLotEvent(state)));
  return { device, requests, server, socketServer, listMessages, emitState };
}

async function enterBid(text) {
  await fireEvent.changeText(screen.getByLabelText('Taklifingiz, soʻm'), text);
  await pressLastControl('button', 'Narx taklif qilish');
}

test('counts down to the end', async () => {
  const { device } = await renderLot();

  device.setTime('2027-01-11T05:00:17Z');

  expect(await screen.findByText('0:30')).toBeOnTheScreen();
});

test('keeps the newer price when an older event arrives', async () => {
  const { emitState } = await renderLot();

  await emitState({ version: 4, currentPriceUzs: 5_300_000 });
  await emitState({ version: 3, currentPriceUzs: 5_200_000 });

  expect(await screen.findByText('5 300 000 soʻm')).toBeOnTheScreen();
});

test('tells the leader when they are outbid', async () => {
  const { emitState } = await renderLot({ leaderId: OWN_ID });

  await emitState({ version: 3, currentPriceUzs: 5_100_000 });

  expect(await screen.findByText('Endi kamida 5 200 000 soʻm')).toBeOnTheScreen();
});

test('refuses an amount below the step and names the minimum', async () => {
  await renderLot();

  await enterBid('5 050 000');

  expect(screen.getByText('Kamida 5 100 000 soʻm')).toBeOnTheScreen();
});

test('spells out a bid and warns when it is far above the price', async () => {
  await renderLot();

  await enterBid('51200000');

  expect(await screen.findByText('51 million 200 ming soʻm')).toBeOnTheScreen();
  expect(screen.getByText('Bu hozirgi narxdan ancha baland')).toBeOnTheScreen();
});

test('sends the amount that the step button chose', async () => {
  const { listMessages } = await renderLot();
  await pressLastControl('button', 'Koʻpaytirish');
  await pressLastControl('button', 'Narx taklif qilish');

  await pressLastControl('button', 'Taklifni tasdiqlash');

  await screen.findByText('Taklif qabul qilindi');
  expect(listMessages('bid')).toMatchObject([{ lotId: LOT_ID, amountUzs: 5_200_000 }]);
});

test('never raises an amount that awaits confirmation', async () => {
  const { emitState } = await renderLot();
  await pressLastControl('button', 'Narx taklif qilish');

  await emitState({ version: 3, currentPriceUzs: 5_400_000 });

  expect(await screen.findByText('Narx hozirgina oshdi')).toBeOnTheScreen();
  expect(screen.getByText('5 million 100 ming soʻm')).toBeOnTheScreen();
});

test("shows the server's reason for a rejected bid", async () => {
  const { socketServer } = await renderLot();
  socketServer.answerMessage = () => ({ reason: 'lot_closed', detail: '' });
  await pressLastControl('button', 'Narx taklif qilish');

  await pressLastControl('button', 'Taklifni tasdiqlash');

  expect(await screen.findByText('Bu lot boʻyicha savdo tugagan.')).toBeOnTheScreen();
});

test('repeats an unanswered bid over HTTP with the same id', async () => {
  const state = buildLotState({ version: 3, currentPriceUzs: 5_100_000, leaderId: OWN_ID });
  const { socketServer, listMessages, requests } = await renderLot(
    {},
    { [`POST ${PATH}/bids`]: state },
  );
  socketServer.answerMessage = ({ type }) => (type === 'bid' ? 'ignore' : 'ack');
  await pressLastControl('button', 'Narx taklif qilish');
  await pressLastControl('button', 'Taklifni tasdiqlash');

  await act(() => socketServer.disconnect());

  await screen.findByText('Siz oldindasiz');
  const { body } = requests.find(({ route }) => route === `POST ${PATH}/bids`);
  expect(body).toEqual({ id: listMessages('bid')[0].id, amountUzs: 5_100_000 });
});

test('sends a maximum without an amount', async () => {
  const { listMessages } = await renderLot({ leaderId: OWN_ID });
  await pressLastControl('button', 'Avtotaklifni yoqish');
  await fireEvent.changeText(await screen.findByLabelText('Eng koʻp summa'), '6 000 000');

  await pressLastControl('button', 'Summani tasdiqlash');

  await screen.findByText('Avtotaklif yoqildi');
  const [{ maxBidUzs, amountUzs }] = listMessages('bid');
  expect([maxBidUzs, amountUzs]).toEqual([6_000_000, undefined]);
});

test('refetches the lot after a reconnect', async () => {
  const { socketServer, server } = await renderLot();
  await act(() => socketServer.disconnect());
  await screen.findByText('Internet kerak · qayta ulanmoqda…');

  server.lot = buildLot({ version: 5, currentPriceUzs: 5_900_000 });

  expect(await screen.findByText('5 900 000 soʻm', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('replaces a lot that a moderator hides while it is watched', async () => {
  const { server, emitState } = await renderLot();
  server.lot = new StubbedError(404, { reason: 'not_found' });

  await emitState({ version: 3, status: 'unsold' });

  expect(await screen.findByText('Lot olib tashlangan')).toBeOnTheScreen();
});

test("shows the winner the seller's phone when the lot ends", async () => {
  const { server, emitState } = await renderLot({ leaderId: OWN_ID });
  server.lot = buildLot({ ...WON_FIELDS, version: 3 });

  await emitState({ version: 3, status: 'ended', leaderId: OWN_ID });

  expect(await screen.findByText('+998 90 111 00 21')).toBeOnTheScreen();
});

test('shows why a confirmation was refused', async () => {
  const refusal = new StubbedError(409, { reason: 'deal_closed' });
  await renderLot(WON_FIELDS, { [`POST ${PATH}/confirm`]: refusal });
  await pressLastControl('button', 'Hayvonni oldim');

  const dialog = within(await screen.findByLabelText('Hayvon va pul topshirildimi?'));
  await fireEvent.press(dialog.getByRole('button', { name: 'Ha, tasdiqlayman' }));

  expect(await screen.findByText('Bu bitim hozir tasdiq kutmayapti.')).toBeOnTheScreen();
});

test('explains the tag that a bought animal received', async () => {
  const deal = { ...WON_FIELDS.deal, buyerAnimalId: LOT_ID, buyerTag: '7014-2' };

  await renderLot({ ...WON_FIELDS, status: 'sold', deal });

  expect(screen.getByText(/7014 birkasi bor edi.*7014-2/)).toBeOnTheScreen();
});

test('offers the seller neither bidding nor withdrawal after the first bid', async () => {
  await renderLot({ sellerId: OWN_ID });

  expect(screen.queryByRole('button', { name: /Narx taklif qilish|qaytarib olish/ })).toBeNull();
});
