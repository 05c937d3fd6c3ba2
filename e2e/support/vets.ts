import type { AxiosInstance } from 'axios';

import type { SlotResponse, VetPage } from '../../packages/api-client/src';
import type { Device } from './Device';
import { expect } from './fixtures';

/** The seeded `vet-1`. */
export const VET_NAME = 'Dilshod Yusupov';
export const VET_PHONE = '+998902220001';

export async function getVetId(api: AxiosInstance, name = VET_NAME): Promise<string> {
  const { data } = await api.get<VetPage>('/vets');
  return data.items.find((vet) => vet.name === name)?.profileId ?? '';
}

export async function listFreeSlots(api: AxiosInstance, name = VET_NAME): Promise<SlotResponse[]> {
  const { data } = await api.get<{ items: SlotResponse[] }>(
    `/vets/${await getVetId(api, name)}/slots`,
  );
  return data.items.filter((slot) => !slot.taken);
}

/** From a list of vets. */
export async function openBookingForm(phone: Device, name = VET_NAME): Promise<void> {
  await phone.pressButton(phone.t('vets:actions.bookVet', { name }));
}

/** Chooses the first slot of the second day, which no test can outlast. */
export async function fillBookingForm(phone: Device, reason: string): Promise<void> {
  const { t } = phone;
  for (const [group, index] of [['date', 1] as const, ['time', 0] as const]) {
    const options = phone.getByRole('radiogroup', t(`vets:bookingForm.${group}`), true);
    await options.getByRole('radio').nth(index).click();
  }
  await phone.fillField(t('vets:bookingForm.reason'), reason);
}

export async function openVetConsole(phone: Device): Promise<void> {
  await phone.pressButton(phone.t('vetConsole:title'));
  await expect(phone.getByRole('heading', phone.t('vetConsole:title'))).toBeVisible();
}

/** Drags the console's request that shows `text` to the left, as a finger does. */
export async function swipeRequest(phone: Device, text: string): Promise<void> {
  const box = await phone.getByText(text).last().boundingBox();
  if (!box) throw new Error(`No visible request shows "${text}".`);
  const session = await phone.page.context().newCDPSession(phone.page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', x?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x === undefined ? [] : [{ x, y: box.y }],
    });
  await sendTouch('touchStart', 300);
  for (let x = 280; x >= 80; x -= 20) await sendTouch('touchMove', x);
  await sendTouch('touchEnd');
}
