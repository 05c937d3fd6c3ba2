import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { openAnimal } from '../support/farm';
import { SMALL_PHONE } from '../support/openDevice';
import { captureScreen, describeInEachLocale } from '../support/screenshots';
import {
  fillBookingForm,
  listFreeSlots,
  openBookingForm,
  openVetConsole,
  swipeRequest,
  VET_NAME,
} from '../support/vets';

/** Scrolls to `text`, which also waits for it, and captures the screen. */
async function captureText(phone: Device, name: string, text: string | RegExp): Promise<void> {
  await phone.page.setViewportSize(SMALL_PHONE);
  await phone.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(phone, `vets-${name}`);
}

describeInEachLocale(() => {
  test('vets: directory and emergency', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await phone.getByText(/0042/).first().waitFor();
    await captureText(phone, 'home', t('vets:status.confirmed'));
    await phone.openTab('vets');
    await captureText(phone, 'list', t('vets:emergency.button'));
    await phone.getByRole('searchbox', t('vets:list.search')).fill('zzz');
    await captureText(phone, 'list-no-results', t('states.noResultsTitle'));
    await phone.pressButton(t('states.noResultsAction'));
    await phone.getByText(VET_NAME).click();
    await captureText(phone, 'profile', t('vets:onDutyUntil'));
    await phone.pressButton(t('vets:actions.consult'));
    await captureText(phone, 'consultation-form', t('vets:consultation.photoHint'));
    await phone.fillField(t('vets:consultation.question'), 'Sigir ikki kundan beri yoʻtalyapti');
    await phone.pressButton(t('vets:consultation.submit'));
    await phone.pressButton(t('chat:noAnimal'));
    await captureText(phone, 'consultation-detail', t('vets:sharing.hint'));
    await phone.goBack();
    await phone.goBack();
    await phone.getByRole('switch', t('vets:profile.isOwnVet')).click();
    await phone.getByText(t('vets:ownVet.saved')).waitFor();

    await phone.setOnline(false);
    await phone.restart();
    await phone.openTab('vets');
    await captureText(phone, 'list-offline', t('states.staleData'));
    await openBookingForm(phone);
    await captureText(phone, 'booking-form-offline', t('states.needsInternetMessage'));
    await phone.goBack();
    await phone.pressButton(t('vets:emergency.button'));
    await captureText(phone, 'emergency', t('vets:emergency.ownVet'));
  });

  test('vets: no location, no signal', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'new', state: { location: { status: 'denied' } } });
    const { t } = phone;
    await phone.openTab('vets');
    await captureText(phone, 'list-denied', t('vets:list.denied'));
    await phone.pressButton(t('vets:bookings.title.farmer'));
    await captureText(phone, 'bookings-empty', t('vets:bookings.emptyTitle.upcoming'));

    const newPhone = await openDevice();
    await newPhone.page.route('**/vets', (route) => route.fulfill({ status: 400 }));
    await newPhone.signIn('new');
    await newPhone.openTab('vets');
    await captureText(newPhone, 'list-error', t('states.errorTitle'));
    await newPhone.page.route('**/vets', () => undefined);
    await newPhone.pressButton(t('actions.retry'));
    await captureText(newPhone, 'list-loading', t('vets:emergency.button'));
    await newPhone.setOnline(false);
    await newPhone.restart();
    await newPhone.openTab('vets');
    await captureText(newPhone, 'list-needs-internet', t('states.needsInternetMessage'));
    await newPhone.pressButton(t('vets:emergency.button'));
    await captureText(newPhone, 'emergency-empty', t('vets:emergency.emptyTitle'));
    await newPhone.pressButton(t('vets:emergency.addOwnVet'));
    await captureText(newPhone, 'own-vet-form', t('vets:ownVet.hint'));
  });

  test('vets: booking', async ({ openDevice, openApi }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await phone.pressButton(t('vets:booking.title'));
    await captureText(phone, 'booking-confirmed', t('vets:booking.statusTitle.confirmed'));
    await phone.goBack();
    await openAnimal(phone, '0051');
    await phone.getByRole('button', t('vets:animalTile'), true).click();
    await captureText(phone, 'picker', t('vets:list.pickTitle'));
    await phone.getByRole('searchbox', t('vets:list.search')).last().fill('Xudoy');
    await openBookingForm(phone, 'Abdurahmon');
    await captureText(phone, 'booking-no-slots', t('vets:bookingForm.noSlotsTitle'));
    await phone.goBack();
    await phone.getByRole('searchbox', t('vets:list.search')).last().fill('');

    await openBookingForm(phone);
    await fillBookingForm(phone, 'Yelini shishgan, suti kamaydi');
    await captureText(phone, 'booking-form', t('vets:bookingForm.time'));
    const api = await openApi('farmer-2');
    const morningSlots = (await listFreeSlots(api)).filter(({ start }) => start.includes('T04:00'));
    for (const { id: slotId } of morningSlots.slice(0, 2)) {
      await api.post('/bookings', { id: crypto.randomUUID(), slotId, reason: 'Emlash' });
    }
    await phone.pressButton(t('vets:bookingForm.submit'));
    await captureText(phone, 'booking-slot-taken', t('vets:bookingForm.slotTakenTitle'));
    await phone.getByRole('radio', '11:00').click();
    await phone.getByRole('radio', t('vets:place.farm')).click();
    await phone.pressButton(t('vets:bookingForm.submit'));
    await captureText(phone, 'booking-form-invalid', t('validation.required'));
    await phone.fillField(t('vets:bookingForm.address'), 'Tayloq, maktab yonida');
    await phone.pressButton(t('vets:bookingForm.submit'));
    await captureText(phone, 'booking-requested', t('vets:booking.statusTitle.requested'));
    await phone.pressButton(t('vets:booking.cancel'));
    await captureText(phone, 'booking-cancel', t('vets:booking.cancelTitle'));
    await phone.pressButton(t('vets:booking.cancel'));
    await captureText(phone, 'booking-cancelled', t('vets:cancellation.own'));
    await phone.restart();
    await phone.pressButton(t('home:stats.appointments'));
    await captureText(phone, 'bookings', VET_NAME);
    await phone.getByRole('radio', t('vets:bookings.past')).click();
    await captureText(phone, 'bookings-past', t('vets:status.completed'));
    await phone.pressButton(new RegExp(t('vets:status.completed')));
    await captureText(phone, 'booking-completed', t('vets:booking.completed'));
  });

  test('vets: console', async ({ openDevice }) => {
    const vet = await openDevice({ subject: 'vet-1' });
    const { t } = vet;
    await vet.getByText(/Qoʻchqor/).waitFor();
    await captureText(vet, 'day', t('vetConsole:emergency.title'));
    await captureText(vet, 'day-bottom', t('chat:status.open'));
    await vet.pressButton(/Sigirning suti/);
    await captureText(vet, 'consultation-chat', /^2001/);
    await vet.goBack();
    await openVetConsole(vet);
    await captureText(vet, 'console', t('vetConsole:emergency.title'));
    await swipeRequest(vet, 'Qoʻchqor');
    await captureScreen(vet, 'vets-console-swiped');

    await vet.getByRole('button', t('vetConsole:tiles.schedule'), true).click();
    await captureText(vet, 'schedule', '09:00–13:00');
    await vet.pressButton(t('vetConsole:schedule.add'));
    await vet.pressButton(t('actions.save'));
    await captureText(vet, 'hours-overlap', /09:00–13:00/);
    await vet.goBack();
    await vet.goBack();
    await vet.pressButton(t('vetConsole:tiles.slots'));
    await vet.getByRole('radiogroup', t('vets:bookingForm.date')).getByRole('radio').nth(2).click();
    await vet.getByRole('switch', '09:00–10:00').click();
    await captureText(vet, 'slots', t('vetConsole:slots.blockDay'));
    await vet.restart();

    await vet.getByRole('switch', t('vetConsole:emergency.title')).click();
    await vet.getByText(t('vetConsole:emergency.off')).waitFor();
    await vet.getByRole('switch', t('vetConsole:emergency.title')).click();
    await captureText(vet, 'duty-end', t('vetConsole:emergency.sheetTitle'));
    await vet.pressButton(t('actions.close'));
    await vet.pressButton(/Qoʻchqor/);
    await captureText(vet, 'request', t('vets:booking.statusTitle.requested'));
    await vet.goBack();
    await vet.pressButton(t('vetConsole:day.today'));
    await captureText(vet, 'bookings-of-vet', 'Aziz Karimov');
    await vet.pressButton(/Aziz Karimov/);
    await captureText(vet, 'visit', t('vets:booking.statusTitle.confirmed'));
    await vet.pressButton(/0042/);
    await captureText(vet, 'shared-animal', t('vets:sharing.age'));
    await vet.goBack();
    await vet.pressButton(t('vets:booking.complete'));
    await vet.pressButton(t('vetConsole:completion.add'));
    await vet.fillField(t('health:record.diagnosis.treatment'), 'Yengil mastit');
    await captureScreen(vet, 'vets-entry');
    await vet.getByRole('button', t('actions.add'), true).click();
    await captureText(vet, 'completion', 'Yengil mastit');
  });

  test('vets: application', async ({ openDevice, openApi }) => {
    await (await openApi('new-vet')).patch('/profile', { role: 'vet' });
    const applicant = await openDevice({ subject: 'new-vet' });
    const { t } = applicant;
    await captureText(applicant, 'review-missing', t('vetConsole:review.missing.title'));
    await applicant.pressButton(t('vetConsole:review.missing.action'));
    await captureText(applicant, 'application', t('vetConsole:application.section'));
    await applicant.fillField(t('vetConsole:application.clinic'), 'Chorva Shifo');
    await applicant.fillField(t('vetConsole:application.licence'), 'VET-9001');
    await applicant.pressButton(t('vetConsole:application.useDevice'));
    await captureText(applicant, 'application-location', t('vetConsole:application.pinSet'));
    await applicant.pressButton(t('vetConsole:application.submit'));
    await captureText(applicant, 'review-pending', t('vetConsole:review.pending.title'));
    await applicant.pressButton(t('vetConsole:review.pending.action'));
    await captureText(applicant, 'hours-form', t('vetConsole:schedule.days'));
    await applicant.goBack();
    await openVetConsole(applicant);
    await applicant.getByRole('button', t('vetConsole:tiles.schedule'), true).click();
    await captureText(applicant, 'schedule-empty', t('vetConsole:schedule.emptyTitle'));

    const rejected = await openDevice({ subject: 'vet-11' });
    await captureText(rejected, 'review-rejected', t('vetConsole:review.rejected.title'));
  });
});
