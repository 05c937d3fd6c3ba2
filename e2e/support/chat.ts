import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { Device } from './Device';

/** Opens a consultation whose first message is `text`, and returns its id. */
export async function createConsultation(
  farmer: AxiosInstance,
  vet: AxiosInstance,
  text: string,
): Promise<string> {
  const id = randomUUID();
  const { data: vetProfile } = await vet.get<{ id: string }>('/profile');
  await farmer.post('/consultations', { id, vetId: vetProfile.id, text });
  return id;
}

export async function postMessage(
  sender: AxiosInstance,
  conversationId: string,
  text: string,
): Promise<void> {
  await sender.post(`/conversations/${conversationId}/messages`, { id: randomUUID(), text });
}

export async function openInbox(phone: Device): Promise<void> {
  await phone.pressButton(phone.t('notifications:title'));
}

/** Starts on Home. */
export async function openConversationList(phone: Device): Promise<void> {
  await openInbox(phone);
  await phone.pressButton(phone.t('notifications:openConversations'));
}

/** Starts on Home. */
export async function openChat(phone: Device, peerName: string): Promise<void> {
  await openConversationList(phone);
  await phone.getByRole('button', peerName).first().click();
  await phone.getByRole('heading', peerName).waitFor();
}

export async function sendText(phone: Device, text: string): Promise<void> {
  await phone.fillField(phone.t('chat:composer.label'), text);
  await phone.getByRole('button', phone.t('actions.send'), true).click();
}

export async function attachPhoto(phone: Device, path: string): Promise<void> {
  await phone.pressButton(phone.t('chat:composer.addPhoto'));
  await phone.pickFile(() => phone.pressButton(phone.t('photos:source.gallery')), path);
  await phone.getByText(phone.t('chat:composer.photoAttached')).waitFor();
}

export async function chooseMenuAction(phone: Device, labelKey: string): Promise<void> {
  await phone.pressButton(phone.t('actions.more'));
  await phone.pressButton(phone.t(labelKey));
}
