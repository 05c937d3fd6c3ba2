import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, listBodies, StubbedError } from '../../testing/apiStub';
import {
  buildConversation,
  buildMessage,
  buildNotification,
  CONVERSATION_ID,
  OWN_ID,
  PEER,
} from '../../testing/chatFactories';
import { pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { buildSharedAnimal } from '../../testing/vetFactories';

const PATH = `/conversations/${CONVERSATION_ID}`;

/** `history` is the server's messages, newest first. */
async function renderChat({ conversation, api } = {}) {
  const history = [buildMessage(1)];
  const app = await renderApp({
    route: { name: 'Chat', params: { conversationId: CONVERSATION_ID } },
    api: {
      [`GET ${PATH}`]: buildConversation(conversation),
      [`GET ${PATH}/messages`]: () => buildPage([...history]),
      [`POST ${PATH}/read`]: '',
      ...api,
    },
  });
  await screen.findByText('Xabar 1');
  const emitMessage = (message) =>
    act(() =>
      app.device.socketServer.emit({
        type: 'message.new',
        consultationId: CONVERSATION_ID,
        message,
      }),
    );
  return { ...app, history, emitMessage };
}

async function openReportSheet() {
  await pressLastControl('button', 'Boshqa amallar');
  await pressLastControl('button', /Shikoyat qilish/);
}

async function sendText(text) {
  await fireEvent.changeText(screen.getByLabelText('Xabar'), text);
  await pressLastControl('button', 'Yuborish');
}

test('shows a message that arrives twice once', async () => {
  const { history, emitMessage } = await renderChat();
  history.unshift(buildMessage(2));

  await emitMessage(buildMessage(2));
  await emitMessage(buildMessage(2));

  expect(await screen.findAllByText('Xabar 2')).toHaveLength(1);
});

test('fetches a message whose event was missed', async () => {
  const { history, emitMessage } = await renderChat();
  history.unshift(buildMessage(3), buildMessage(2));

  await emitMessage(buildMessage(3));

  expect(await screen.findByText('Xabar 2')).toBeOnTheScreen();
});

test('shows "Needs internet" offline and refetches after the reconnect', async () => {
  const { device, history } = await renderChat();
  await act(() => device.setOnline(false));
  expect(screen.getByText(/^Internet kerak/)).toBeOnTheScreen();
  history.unshift(buildMessage(2));

  await act(() => device.setOnline(true));

  expect(await screen.findByText('Xabar 2')).toBeOnTheScreen();
  expect(screen.queryByText(/^Internet kerak/)).toBeNull();
});

test('marks the latest message of the peer as read', async () => {
  const { requests } = await renderChat();

  await waitFor(() =>
    expect(listBodies(requests, `POST ${PATH}/read`)).toContainEqual({ sequence: 1 }),
  );
});

test('raises no alert for the conversation on screen', async () => {
  const { device } = await renderChat();
  const { emitTestMessage } = device.services.push;

  await act(() => emitTestMessage(buildNotification({ id: 'visible' })));
  await act(() => emitTestMessage({ subjectId: 'other' }));

  await waitFor(() =>
    expect(device.state.shownNotifications).toMatchObject([{ data: { subjectId: 'other' } }]),
  );
});

test('retries a failed message under the same id', async () => {
  const respond = jest
    .fn(({ body }) => buildMessage(2, { ...body, senderId: OWN_ID }))
    .mockReturnValueOnce(new StubbedError(429, { reason: 'rate_limited' }));
  const { requests } = await renderChat({ api: { [`POST ${PATH}/messages`]: respond } });
  await sendText(' Rahmat ');
  await screen.findByText(/Urinishlar juda koʻp/);

  await pressLastControl('button', 'Qayta urinish');

  await screen.findByLabelText('Yuborildi');
  const [firstBody, secondBody] = listBodies(requests, `POST ${PATH}/messages`);
  expect(secondBody).toEqual({ id: firstBody.id, text: 'Rahmat', photoId: null });
  expect(screen.getAllByText('Rahmat')).toHaveLength(1);
});

test('deletes a refused message after a confirmation', async () => {
  const refusal = new StubbedError(409, { reason: 'blocked' });
  await renderChat({ api: { [`POST ${PATH}/messages`]: refusal } });
  await sendText('Rahmat');

  await pressLastControl('button', 'Oʻchirish');
  await screen.findByText('Yuborilmagan xabar oʻchirilsinmi?');
  await pressLastControl('button', 'Oʻchirish');

  await waitFor(() => expect(screen.queryByText('Rahmat')).toBeNull());
});

test('keeps a text that is too long and names the limit', async () => {
  await renderChat();

  await fireEvent.changeText(screen.getByLabelText('Xabar'), 'a'.repeat(2001));

  expect(screen.getByText('Koʻpi bilan 2000 ta belgi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yuborish' })).toBeDisabled();
});

test('asks before leaving with an unsent draft', async () => {
  await renderChat();
  await fireEvent.changeText(screen.getByLabelText('Xabar'), 'Rahmat');

  await pressLastControl('button', 'Orqaga');

  expect(await screen.findByText('Saqlamasdan chiqasizmi?')).toBeOnTheScreen();
});

test.each([
  [{ status: 'closed', role: 'recipient' }, /Suhbat yakunlangan/],
  [{ isPeerBlocked: true }, /bloklagansiz/],
  [{ isBlockedByPeer: true }, /xabar yozib boʻlmaydi/],
])('replaces the composer with the reason for %o', async (conversation, explanation) => {
  await renderChat({ conversation });

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Xabar')).toBeNull();
});

test('offers the farmer a new question after a consultation has closed', async () => {
  await renderChat({ conversation: { status: 'closed' } });

  expect(screen.getByRole('button', { name: 'Yangi savol berish' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Xabar')).toBeNull();
});

test("names a consultation's animal above the messages", async () => {
  const animal = buildSharedAnimal();

  await renderChat({ api: { [`GET /consultations/${CONVERSATION_ID}`]: { animal } } });

  expect(await screen.findByText('0042')).toBeOnTheScreen();
});

test('reports the peer with the chosen reason', async () => {
  const { requests } = await renderChat({ api: { 'POST /reports': '' } });
  await openReportSheet();

  await pressLastControl('radio', 'Haqorat');
  await pressLastControl('button', 'Yuborish');

  await screen.findByText(/Shikoyat yuborildi/);
  expect(listBodies(requests, 'POST /reports')).toMatchObject([
    { targetType: 'user', targetId: PEER.id, reason: 'abuse' },
  ]);
});

test('lists a conversation with its status and unread count', async () => {
  const conversation = buildConversation({ status: 'answered', unreadCount: 2 });

  await renderApp({
    route: { name: 'ConversationList' },
    api: { 'GET /conversations': buildPage([conversation]) },
  });

  expect(await screen.findByText('Javob berilgan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oʻqilmagan: 2')).toBeOnTheScreen();
});

test("keeps a report's comment when its sheet is closed", async () => {
  await renderChat();
  await openReportSheet();
  await fireEvent.changeText(await screen.findByLabelText('Nima boʻldi?'), 'Pul soʻradi');
  await pressLastControl('button', 'Yopish');

  await openReportSheet();

  expect(await screen.findByDisplayValue('Pul soʻradi')).toBeOnTheScreen();
});
