import type { BookingResponse } from '../packages/api-client/src';
import { attachPhoto } from './support/chat';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { openAnimal } from './support/farm';
import {
  fillBookingForm,
  getVetId,
  listFreeSlots,
  openBookingForm,
  openVetConsole,
  swipeRequest,
  VET_NAME,
  VET_PHONE,
} from './support/vets';

/** The reason of the seeded request from farmer-2. */
const SEEDED_REQUEST = 'Qoʻchqor old oyogʻiga oqsayapti';

async function listVetNames(phone: Device, count: number): Promise<string[]> {
  const prefix = phone.t('vets:actions.bookVet', { name: '' });
  const buttons = phone.getByRole('button', prefix.trim());
  await phone.page.setViewportSize({ width: 390, height: 2400 });
  await buttons.nth(count - 1).waitFor();
  // The list recycles its rows, so their order in the page is not their order on the screen.
  const rows = await buttons.evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.ariaLabel ?? '',
      top: element.getBoundingClientRect().top,
    })),
  );
  return rows
    .toSorted((first, second) => first.top - second.top)
    .slice(0, count)
    .map(({ label }) => label.slice(prefix.length));
}

test("a visit is booked, confirmed, discussed with a photo and completed into the animal's history", async ({
  openDevice,
}) => {
  const farmer = await openDevice({ subject: 'farmer-1' });
  const vet = await openDevice({ subject: 'vet-1' });
  const { t } = farmer;

  await test.step('the farmer books from the animal', async () => {
    await openAnimal(farmer, '0051');
    await farmer.getByRole('button', t('vets:animalTile'), true).click();
    await openBookingForm(farmer);
    await fillBookingForm(farmer, 'Yelini shishgan');
    await farmer.pressButton(t('vets:bookingForm.submit'));
    await expect(farmer.getByText(t('vets:booking.statusTitle.requested'))).toBeVisible();
  });

  await test.step('the vet reads the shared history and confirms', async () => {
    await vet.pressButton(/Yelini shishgan/);
    await vet.pressButton(/0051 · Olacha/);
    await expect(vet.getByText(/465\skg/)).toBeVisible();
    await vet.goBack();
    await vet.pressButton(`${t('vets:booking.confirm')}: Aziz`);
    await expect(farmer.getByText(t('vets:booking.statusTitle.confirmed'))).toBeVisible();
  });

  await test.step('the farmer sends a photo', async () => {
    for (const phone of [farmer, vet]) await phone.pressButton(t('chat:contact.write'));
    await attachPhoto(farmer, 'apps/mobile/assets/icon.png');
    await farmer.fillField(t('chat:composer.label'), 'Mana rasmi');
    await farmer.pressButton(t('actions.send'));
    await expect(vet.getByText('Mana rasmi')).toBeVisible();
    await expect(vet.getByRole('button', t('chat:openPhoto')).locator('img')).toBeVisible();
    for (const phone of [farmer, vet]) await phone.goBack();
  });

  await test.step('the vet completes the visit with a treatment', async () => {
    await vet.pressButton(t('vets:booking.complete'));
    await vet.pressButton(t('vetConsole:completion.add'));
    await vet.fillField(t('health:record.diagnosis.treatment'), 'Yengil mastit');
    await vet.getByRole('button', t('actions.add'), true).click();
    await vet.getByRole('button', t('vetConsole:completion.submit'), true).click();
    await expect(vet.getByText(t('vets:booking.statusTitle.completed'))).toBeVisible();
    await expect(vet.getByText('0051')).toBeHidden();
  });

  await test.step("the record is in the animal's history, confirmed", async () => {
    await expect(farmer.getByText(t('vets:booking.statusTitle.completed'))).toBeVisible();
    await farmer.goBack();
    await farmer.goBack();
    await farmer.pressButton(/Yengil mastit/);
    await expect(farmer.getByText(t('health:confirmed.title'))).toBeVisible();
  });
});

test('acceptance 6: of two farmers who book one slot, one succeeds and the other sees "Slot taken"', async ({
  openDevice,
}) => {
  const phones = [await openDevice({ subject: 'farmer-1' }), await openDevice({ subject: 'new' })];
  const slotLocators = [];
  for (const phone of phones) {
    await phone.openTab('vets');
    await openBookingForm(phone);
    await fillBookingForm(phone, 'Yoʻtal');
    slotLocators.push(phone.getByRole('radio', '09:00', true));
  }

  await Promise.all(phones.map((phone) => phone.pressButton(phone.t('vets:bookingForm.submit'))));

  const outcomes = await Promise.all(
    phones.map(({ t, page }) =>
      page
        .getByText(t('vets:booking.statusTitle.requested'))
        .or(page.getByText(t('vets:bookingForm.slotTakenTitle')))
        .textContent(),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['Bu vaqt band', 'Javob kutilmoqda']);
  for (const slot of slotLocators) await expect(slot).toBeHidden();
});

test('acceptance 10: with location denied, vets are sorted by region and there is no map', async ({
  openDevice,
}) => {
  // farmer-2 lives in Kashkadarya, whose nearest region with vets is Samarkand.
  const phone = await openDevice({
    subject: 'farmer-2',
    state: { location: { status: 'denied' } },
  });

  await phone.openTab('vets');

  await expect(phone.getByText(phone.t('vets:list.denied'))).toBeVisible();
  expect(await listVetNames(phone, 2)).toEqual(['Feruza Qodirova', 'Abdurahmon Xudoyberganov']);
  await expect(phone.page.getByTestId('map')).toHaveCount(0);
});

test('vets are sorted by distance under a map, and no request carries the position', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  const requestTexts: string[] = [];
  phone.page.on('request', (request) => requestTexts.push(request.url() + request.postData()));

  await phone.openTab('vets');

  await expect(phone.page.getByTestId('map')).toBeVisible();
  expect(await listVetNames(phone, 3)).toEqual([VET_NAME, 'Malika Rahimova', 'Bahodir Saidov']);
  expect(requestTexts.filter((text) => text.includes('39.65'))).toEqual([]);
});

test('after an offline start, two taps from Home dial the nearest vet on duty', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  const { t } = phone;
  await phone.pressButton(t('vets:emergency.quickAction'));
  await expect(phone.getByText(t('vets:emergency.lastSeen', { time: '' }))).toBeVisible();
  await phone.setOnline(false);
  await phone.restart();

  await phone.pressButton(t('vets:emergency.quickAction'));
  await phone
    .getByRole('button', t('vets:actions.callVet', { name: '' }).trim())
    .first()
    .click();

  expect((await phone.readState()).dialedNumbers).toEqual([VET_PHONE]);
});

test("the farmer's own vet, saved offline, is on their next phone", async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  const { t } = phone;
  await phone.pressButton(t('vets:emergency.quickAction'));
  await expect(phone.getByText(VET_NAME)).toBeVisible();
  await phone.setOnline(false);
  await phone.pressButton(t('vets:emergency.saveOwnVet'));
  await phone.fillField(t('vets:ownVet.phone'), '905554433');
  await phone.pressButton(t('actions.save'));
  await expect(phone.getByText('+998 90 555 44 33')).toBeVisible();
  const syncResponse = phone.page.waitForResponse('**/sync');
  await phone.setOnline(true);
  await syncResponse;

  const nextPhone = await openDevice({ subject: 'farmer-2' });
  await nextPhone.pressButton(t('vets:emergency.quickAction'));

  await expect(nextPhone.getByText('+998 90 555 44 33')).toBeVisible();
});

test('a confirmed visit is on Home offline and can be added to the calendar', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  const { t } = phone;
  await expect(phone.getByText(t('vets:status.confirmed'), true)).toBeVisible();
  await phone.setOnline(false);
  await phone.restart();

  await phone.pressButton(t('vets:booking.title'));
  await phone.pressButton(t('vets:booking.addToCalendar'));

  const { calendarEvents } = await phone.readState();
  expect(calendarEvents).toMatchObject([{ title: `Veterinar koʻrigi: ${VET_NAME}` }]);
});

test('a consultation reaches the vet with its animal, which closing hides', async ({
  openDevice,
}) => {
  const farmer = await openDevice({ subject: 'farmer-1' });
  const vet = await openDevice({ subject: 'vet-3' });
  const { t } = farmer;
  await openAnimal(farmer, '0051');
  await farmer.getByRole('button', t('vets:animalTile'), true).click();
  await farmer.pressButton(t('vets:actions.consultVet', { name: 'Malika Rahimova' }));
  await farmer.fillField(t('vets:consultation.question'), 'Kavsh qaytarmayapti');
  await farmer.pressButton(t('vets:consultation.submit'));

  await vet.pressButton(/Kavsh qaytarmayapti/);
  await vet.pressButton(/0051 · Olacha/);
  await expect(vet.getByText(/465\skg/)).toBeVisible();
  await farmer.pressButton(t('actions.more'));
  await farmer.pressButton(t('chat:close.action'));
  await farmer.getByRole('button', t('chat:close.confirm'), true).click();

  await expect(vet.getByText(t('vets:sharing.endedTitle'))).toBeVisible();
});

test('a swipe in the console confirms a request', async ({ openDevice, openApi }) => {
  const vet = await openDevice({ subject: 'vet-1' });
  await openVetConsole(vet);

  await swipeRequest(vet, SEEDED_REQUEST);
  await vet.getByRole('button', vet.t('vets:booking.confirm'), true).click();

  await expect(vet.getByText(SEEDED_REQUEST)).toBeHidden();
  const api = await openApi('farmer-2');
  const { data } = await api.get<{ items: BookingResponse[] }>('/bookings');
  expect(data.items).toMatchObject([{ status: 'confirmed' }]);
});

test('weekly hours become slots that a farmer can book', async ({ openDevice, openApi }) => {
  const vet = await openDevice({ subject: 'vet-6' });
  const { t } = vet;

  await vet.pressButton(t('vetConsole:day.noScheduleTitle'));
  await vet.pressButton(t('actions.save'));

  await expect(vet.getByText(t('saved'), true)).toBeVisible();
  const slots = await listFreeSlots(await openApi('farmer-1'), 'Abdurahmon Xudoyberganov');
  expect(slots.length).toBeGreaterThan(100);
});

test('the emergency switch shows the vet as available until the chosen time', async ({
  openDevice,
  openApi,
}) => {
  const vet = await openDevice({ subject: 'vet-3' });
  const { t } = vet;

  await vet.getByRole('switch', t('vetConsole:emergency.title')).click();
  await vet.pressButton(t('vetConsole:emergency.custom'));
  await vet.answerPicker('06:30');

  await expect(vet.getByText(/06:30/)).toBeVisible();
  const api = await openApi('farmer-1');
  const { data } = await api.get<object>(`/vets/${await getVetId(api, 'Malika Rahimova')}`);
  expect(data).toMatchObject({ emergencyAvailable: true });
});

test('a farmer applies as a vet from Settings and awaits verification', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-2' });
  const { t } = phone;

  await phone.pressButton(t('home:openSettings'));
  await phone.pressButton(t('vetConsole:settings.become'));
  await phone.fillField(t('vetConsole:application.clinic'), 'Qarshi Vet');
  await phone.fillField(t('vetConsole:application.licence'), 'VET-9001');
  await phone.page.getByTestId('map').click();
  await phone.pressButton(t('vetConsole:application.submit'));

  await expect(phone.getByText(t('vetConsole:application.sent'))).toBeVisible();
  await phone.goBack();
  await expect(phone.getByText(t('vetConsole:review.pending.title'))).toBeVisible();
});
