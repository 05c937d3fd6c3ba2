import type { Device } from './support/Device';
import { fillCowForm, saveForm } from './support/farm';
import { expect, test } from './support/fixtures';
import { listReminders } from './support/health';
import { SMALL_PHONE } from './support/openDevice';

const MAX_TAP_COUNT = 10;

async function signUp(phone: Device, role: 'farmer' | 'vet'): Promise<void> {
  const { t } = phone;
  await phone.signIn('first-run');
  await phone.fillField(t('account:profile.name'), 'Malika Yusupova');
  await phone.fillField(t('account:profile.phone'), '907654321');
  await phone.pressButton(t('account:profile.region'));
  await phone.getByRole('radio', t('regions.UZ-BU')).click();
  await phone.getByRole('radio', t(`account:roles.${role}`)).click();
  await phone.pressButton(t('actions.continue'));
}

/** Returns a function that reads the number of taps since this call. */
async function startCountingTaps({ page }: Device): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test('a new farmer has an animal and its vaccination reminder within 10 taps of signing up', async ({
  openDevice,
}) => {
  const phone = await openDevice();
  await signUp(phone, 'farmer');
  const getTapCount = await startCountingTaps(phone);

  await phone.pressButton('Birinchi hayvonni qoʻshish');
  await phone.getByRole('textbox', phone.t('farm:fields.tag')).click();
  await fillCowForm(phone, '0042');
  await saveForm(phone);
  await phone.pressButton('Emlashni rejalash');
  await phone.pressButton('Oqsil');
  await saveForm(phone);

  await expect.poll(() => listReminders(phone)).toEqual(['Ertaga emlash kuni: Oqsil · 0042']);
  expect(await getTapCount()).toBeGreaterThan(0);
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a new vet lands on the application, with Home behind it', async ({ openDevice }) => {
  const phone = await openDevice();

  await signUp(phone, 'vet');

  await expect(phone.getByRole('textbox', phone.t('vetConsole:application.clinic'))).toBeVisible();
  await phone.goBack();
  await expect(phone.getByText(phone.t('vetConsole:review.missing.title'))).toBeVisible();
});

for (const subject of ['farmer-1', 'new-farmer']) {
  test(`${subject} sees the emergency tile on a small phone without scrolling`, async ({
    openDevice,
  }) => {
    const phone = await openDevice({ subject, locale: 'ru' });

    await phone.page.setViewportSize(SMALL_PHONE);
    await phone.getByText(/Начните вести ферму|Ближайшие дела/).waitFor();

    await expect(phone.getByRole('button', phone.t('vets:emergency.quickAction'))).toBeInViewport({
      ratio: 1,
    });
  });
}
