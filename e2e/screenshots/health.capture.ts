import type { Device } from '../support/Device';
import { fillCowForm, openAnimal, saveForm } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { createRow, fillFeedItem, getDateFromToday } from '../support/health';
import { SMALL_PHONE } from '../support/openDevice';
import { searchFor } from '../support/reference';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

const POINTER_POSITION = 300;
const RECORDS = [
  {
    type: 'treatment',
    diagnosis: 'Mastit',
    medicationName: 'Mastisan',
    doseMl: 5,
    courseDayCount: 3,
    meatWithdrawal: { status: 'period', days: 0 },
    milkWithdrawal: { status: 'unknown' },
  },
  { type: 'illness', diagnosis: 'Yelini shishgan, suti kamaygan' },
  { type: 'checkup' },
];

async function captureScrolled(phone: Device, distance: number, name: string): Promise<void> {
  await phone.page.setViewportSize(SMALL_PHONE);
  await phone.page.mouse.move(POINTER_POSITION / 2, POINTER_POSITION);
  await phone.page.mouse.wheel(0, distance);
  await captureScreen(phone, name);
}

async function chooseSection(phone: Device, section: string): Promise<void> {
  await phone.getByRole('radio', phone.t(`animalDetail:${section}`)).click();
}

describeInEachLocale(() => {
  test('health overview', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await expect(phone.getByRole('button', `${t('home:stats.animals')}: 54`)).toBeVisible();
    await phone.openTab('health');
    await captureScreen(phone, 'health-tab');
    await phone.getByRole('button', t('actions.add'), true).click();
    await captureScreen(phone, 'health-add');
    await phone.pressButton(t('health:tab.addIllness'));
    await captureScreen(phone, 'health-choose-animal');
    await phone.goBack();
    await phone.pressButton(/· Qoʻylar/);
    await phone.getByRole('checkbox', '0102').click();
    await captureScreen(phone, 'health-batch');
    await phone.goBack();
    await phone.pressButton(/· 0017/);
    await captureScreen(phone, 'health-vaccination-overdue');
    await phone.goBack();
    await phone.pressButton(/^0042/);
    await captureScreen(phone, 'health-withdrawal');
    await phone.pressButton(/LA 20%/);
    await phone.getByRole('checkbox', t('health:withdrawal.prohibition.milk')).click();
    await captureScreen(phone, 'health-withdrawal-form');
    await saveForm(phone);
    await phone.pressButton(/^0042/);
    await captureScreen(phone, 'health-animal-prohibited');
  });

  test('health records', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await expect(phone.getByRole('button', `${t('home:stats.animals')}: 54`)).toBeVisible();
    await phone.openTab('farm');
    await expect(phone.getByRole('button', /^0042/)).toBeVisible();
    await captureScreen(phone, 'health-farm-list');
    await openAnimal(phone, '0042');
    await captureScreen(phone, 'health-animal');
    await captureScrolled(phone, 400, 'health-animal-history');
    await phone.pressButton(/LA 20%/);
    await captureScreen(phone, 'health-record');
    await phone.goBack();
    await phone.pressButton(new RegExp(`${t('health:confirmed.badge')}$`));
    await captureScreen(phone, 'health-vaccination-confirmed');
    await phone.goBack();
    await chooseSection(phone, 'vaccinations');
    await captureScrolled(phone, 400, 'health-animal-vaccinations');
    await chooseSection(phone, 'feeding');
    await captureScrolled(phone, 400, 'health-animal-feeding');

    await phone.pressButton(t('health:record.add'));
    await captureScreen(phone, 'health-record-form');
    await saveForm(phone);
    await captureScreen(phone, 'health-record-form-errors');
    await phone.pressButton(t('health:chooseFromList'));
    await searchFor(phone, 'LA 20');
    await phone.getByRole('radio', 'LA 20%').click();
    await captureScrolled(phone, 400, 'health-record-form-medicine');
    await captureScrolled(phone, 450, 'health-record-form-withdrawal');
  });

  test('first vaccination', async ({ openDevice }) => {
    const state = { deniedPermissions: ['notifications' as const] };
    const phone = await openDevice({ subject: 'new-farmer', state });
    const { t } = phone;
    await phone.openTab('health');
    await expect(phone.getByText(t('health:noAnimals.title'))).toBeVisible();
    await captureScreen(phone, 'health-tab-no-animals');
    await phone.pressButton(t('farm:addAnimal'));
    await fillCowForm(phone, '0001');
    await saveForm(phone);
    await expect(phone.getByText(t('health:tab.empty'))).toBeVisible();
    await captureScreen(phone, 'health-tab-empty');
    await phone.openTab('home');
    await captureScreen(phone, 'health-home-first-vaccination');
    await phone.pressButton(t('health:vaccination.addFirst'));
    await captureScreen(phone, 'health-vaccination-form');
    await phone.pressButton(/Kuydirgi|Куйдирги|Сибирская язва/);
    await captureScrolled(phone, 150, 'health-vaccination-form-template');
    await saveForm(phone);
    await phone.setOnline(false);
    await phone.openTab('health');
    await captureScreen(phone, 'health-tab-permission-denied');
    await phone.pressButton(t('health:tiles.feeding'));
    await captureScreen(phone, 'feeding-empty');
    await phone.goBack();
    await openAnimal(phone, '0001');
    await captureScrolled(phone, 400, 'health-animal-empty');
    await phone.goBack();

    await phone.openTab('home');
    await phone.getByRole('checkbox', /0001/).click();
    await expect(phone.getByText(t('home:nextVaccination'))).toBeVisible();
    await captureScreen(phone, 'home-next-vaccination');
  });

  test('feeding', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await phone.openTab('health');
    await phone.pressButton(t('health:tiles.feeding'));
    await expect(phone.getByRole('button', /^Sogʻin/)).toBeVisible();
    await captureScreen(phone, 'feeding-list');
    await phone.pressButton(/^Sogʻin/);
    await captureScreen(phone, 'feeding-plan');
    await captureScrolled(phone, 800, 'feeding-plan-nutrition');
    await phone.pressButton(t('actions.edit'));
    await captureScreen(phone, 'feeding-form');
    await phone.goBack();
    await phone.goBack();
    await phone.pressButton(t('feeding:add'));
    await captureScreen(phone, 'feeding-form-new');
    await fillFeedItem(phone, 'be', '600');
    await saveForm(phone);
    await captureScrolled(phone, 200, 'feeding-form-errors');
  });

  test('long history', async ({ openApi, openDevice }) => {
    const api = await openApi('long-history');
    const groupId = await createRow(api, 'group', { name: 'Sogʻin sigirlar' });
    const cow = { tag: '0042', species: 'cattle', sex: 'female', groupId };
    const animalId = await createRow(api, 'animal', cow);
    for (let index = 0; index < 12; index += 1) {
      const date = getDateFromToday(-12 * index);
      await createRow(api, 'healthRecord', { animalId, date, ...RECORDS[index % RECORDS.length] });
    }
    const phone = await openDevice({ subject: 'long-history' });
    await openAnimal(phone, '0042');
    await phone.pressButton(phone.t('health:history.seeAll'));
    await captureScreen(phone, 'health-history');
    await phone.pressButton(/Mastisan/);
    await captureScreen(phone, 'health-record-unknown');
    await phone.restart();
    await phone.openTab('farm');
    await phone.pressButton(phone.t('farm:groups.title'));
    await phone.pressButton(/^Sogʻin/);
    await captureScreen(phone, 'health-group');
  });
});
