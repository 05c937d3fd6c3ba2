import {
  attachPhoto,
  chooseMenuAction,
  createConsultation,
  openChat,
  openConversationList,
  openInbox,
  postMessage,
  sendText,
} from '../support/chat';
import { test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';
import { VET_NAME } from '../support/vets';

const DIALOGUES = {
  uz: {
    question: 'Assalomu alaykum. Buzoq ikki kundan beri yoʻtalyapti, yem yemayapti.',
    reply: 'Vaalaykum assalom. Haroratini oʻlchadingizmi?',
    answer: '40,2 chiqdi',
    advice: 'Uni boshqalardan ajrating. Kechga yaqin borib koʻraman.',
    caption: 'Ajratib qoʻydim, hozir mana shunday turibdi',
    thanks: 'Rahmat, kutamiz',
  },
  'uz-Cyrl': {
    question: 'Ассалому алайкум. Бузоқ икки кундан бери йўталяпти, ем емаяпти.',
    reply: 'Ваалайкум ассалом. Ҳароратини ўлчадингизми?',
    answer: '40,2 чиқди',
    advice: 'Уни бошқалардан ажратинг. Кечга яқин бориб кўраман.',
    caption: 'Ажратиб қўйдим, ҳозир мана шундай турибди',
    thanks: 'Раҳмат, кутамиз',
  },
  ru: {
    question: 'Здравствуйте. Телёнок второй день кашляет и плохо ест.',
    reply: 'Здравствуйте. Температуру мерили?',
    answer: '40,2',
    advice: 'Отделите его от остальных. Ближе к вечеру приеду и осмотрю.',
    caption: 'Отделил, вот как он сейчас выглядит',
    thanks: 'Спасибо, ждём',
  },
};

describeInEachLocale(() => {
  test('chat', async ({ openDevice, openApi, appLocale }) => {
    const { question, reply, answer, advice, caption, thanks } = DIALOGUES[appLocale];
    const farmerApi = await openApi('chat-farmer');
    const vetApi = await openApi('vet-1');
    const otherVetApi = await openApi('vet-3');
    const closedId = await createConsultation(farmerApi, otherVetApi, question);
    await otherVetApi.post(`/conversations/${closedId}/close`);
    const id = await createConsultation(farmerApi, vetApi, question);
    await postMessage(vetApi, id, reply);
    await postMessage(farmerApi, id, answer);
    await postMessage(vetApi, id, advice);
    const phone = await openDevice({ subject: 'chat-farmer' });

    await phone
      .getByRole('button', phone.t('notifications:openUnread', { unreadCount: 2 }))
      .waitFor();
    await captureScreen(phone, 'inbox-bell');
    await openInbox(phone);
    await phone.getByText(advice).waitFor();
    await captureScreen(phone, 'inbox');
    await phone.pressButton(phone.t('notifications:openConversations'));
    await phone.getByText(phone.t('chat:status.answered')).waitFor();
    await captureScreen(phone, 'chat-list');

    phone.link.setStalled(true);
    await phone.pressButton(VET_NAME);
    await captureScreen(phone, 'chat-loading');
    phone.link.setStalled(false);
    await phone.getByText(reply).waitFor();
    await captureScreen(phone, 'chat');

    await attachPhoto(phone, 'apps/mobile/assets/icon.png');
    await phone.fillField(phone.t('chat:composer.label'), caption);
    await captureScreen(phone, 'chat-draft');
    await sendText(phone, caption);
    await phone.getByRole('img', phone.t('chat:delivery.sent'), true).waitFor();
    await captureScreen(phone, 'chat-photo-message');
    await phone.pressButton(phone.t('chat:openPhoto'));
    await captureScreen(phone, 'chat-photo');
    await phone.goBack();

    await phone.pressButton(phone.t('actions.more'));
    await captureScreen(phone, 'chat-menu');
    await phone.pressButton(phone.t('moderation:report.action'));
    await phone.getByRole('radio', phone.t('moderation:reasons.spam')).click();
    await captureScreen(phone, 'chat-report');
    await phone.getByRole('button', phone.t('actions.send'), true).last().click();
    await phone.getByText(phone.t('moderation:report.sent')).waitFor();

    await chooseMenuAction(phone, 'moderation:block.action');
    await captureScreen(phone, 'chat-block-confirmation');
    await phone.getByRole('button', phone.t('moderation:block.action'), true).click();
    await phone.getByText(phone.t('chat:peerBlocked')).waitFor();
    await captureScreen(phone, 'chat-blocked');

    await phone.restart();
    await phone.pressButton(phone.t('home:openSettings'));
    await phone.pressButton(phone.t('moderation:blockedUsers.title'));
    await phone.getByText(VET_NAME).waitFor();
    await captureScreen(phone, 'chat-blocked-users');
    await phone.pressButton(phone.t('moderation:unblock.action'));
    await phone.getByText(phone.t('moderation:blockedUsers.emptyTitle')).waitFor();
    await captureScreen(phone, 'chat-blocked-users-empty');

    await phone.restart();
    await openChat(phone, VET_NAME);
    await phone.getByText(reply).waitFor();
    phone.link.setConnected(false);
    await sendText(phone, thanks);
    await phone.getByText(phone.t('chat:delivery.failed')).waitFor();
    await captureScreen(phone, 'chat-failed');
    await phone.setOnline(false);
    await phone.setOnline(true);
    await phone.getByText(phone.t('chat:delivery.failed')).waitFor({ state: 'hidden' });
    await chooseMenuAction(phone, 'chat:close.action');
    await captureScreen(phone, 'chat-close-confirmation');
    await phone.getByRole('button', phone.t('chat:close.confirm'), true).click();
    await phone.getByText(phone.t('chat:askAgain')).waitFor();
    await captureScreen(phone, 'chat-closed');
  });

  test('inbox of a lived-in farm', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });

    await openInbox(phone);
    await phone.getByRole('img', phone.t('notifications:unread'), true).first().waitFor();
    await captureScreen(phone, 'inbox-farm');
  });

  test('empty inbox and notification settings', async ({ openDevice }) => {
    const state = { deniedPermissions: ['notifications' as const] };
    const phone = await openDevice({ subject: 'chat-newcomer', state });

    await openConversationList(phone);
    await phone.getByText(phone.t('chat:empty.title')).waitFor();
    await captureScreen(phone, 'chat-list-empty');
    await phone.goBack();
    await captureScreen(phone, 'inbox-empty');
    await phone.goBack();
    await phone.pressButton(phone.t('home:openSettings'));
    await phone.pressButton(phone.t('notifications:title'));
    await phone.getByRole('switch', phone.t('notifications:categories.orders.title')).click();
    await captureScreen(phone, 'inbox-settings');

    await phone.setOnline(false);
    await phone.restart();
    await openInbox(phone);
    await phone.getByText(phone.t('states.needsInternetTitle'), true).waitFor();
    await captureScreen(phone, 'inbox-offline');
  });
});
