import type { Device } from './support/Device';
import { chooseMenuAction, openAnimal, pickDate, saveForm } from './support/farm';
import { expect, test } from './support/fixtures';
import { getDateFromToday } from './support/health';
import {
  addEweRange,
  enterWeight,
  fillEweRange,
  readSharedDocument,
  scanCode,
  selectAllAnimals,
} from './support/largeHerd';
import { pickOption } from './support/reference';

/** The last full year, so that every date of the walk is in the past. */
const YEAR = Number(getDateFromToday(0).slice(0, 4)) - 1;

async function recordTwins(phone: Device, motherTag: string, date: string) {
  await openAnimal(phone, motherTag);
  await chooseMenuAction(phone, 'breeding:birth.add');
  await pickDate(phone, 'farm:fields.date', date);
  await phone.pressButton(phone.t('actions.increase'));
  await phone.getByRole('radio', phone.t('sex.female'), true).first().click();
  await phone.getByRole('radio', phone.t('sex.male'), true).nth(1).click();
  await saveForm(phone);
  await expect(phone.getByRole('heading', motherTag)).toBeVisible();
  await phone.goBack();
}

async function recordDisposal(phone: Device, tag: string, reason: string, date: string) {
  await openAnimal(phone, tag);
  await chooseMenuAction(phone, 'disposal:title');
  await phone.getByRole('radio', phone.t(`farm:disposalReason.${reason}`), true).click();
  await pickDate(phone, 'farm:fields.date', date);
  await saveForm(phone);
  await expect(phone.getByRole('heading', tag)).toBeVisible();
  await phone.goBack();
}

async function expectReportLines(phone: Device, lines: Record<string, string>) {
  for (const [key, value] of Object.entries(lines)) {
    const name = `${phone.t(`reports:herd.${key}`)}: ${value}`;
    await expect(phone.getByRole('group', name, true)).toBeVisible({ timeout: 30_000 });
  }
}

async function expectYearReport(phone: Device) {
  await phone.openTab('farm');
  await chooseMenuAction(phone, 'reports:title');
  await phone.getByRole('radio', phone.t('reports:period.custom')).click();
  await pickDate(phone, 'reports:period.startDate', `${YEAR}-02-01`);
  await pickDate(phone, 'reports:period.endDate', `${YEAR}-03-31`);
  await expectReportLines(phone, { opening: '10', 'changes.born': '+2', closing: '12' });
  await pickDate(phone, 'reports:period.endDate', `${YEAR}-05-31`);
  await expectReportLines(phone, { 'changes.sold': '−1', 'changes.died': '−1', closing: '10' });
}

test('a year on the farm gives 12 heads on 31 March and 10 on 31 May, on two phones', async ({
  openDevice,
}) => {
  test.slow();
  const phone = await openDevice({ subject: 'shepherd' });
  await phone.setOnline(false);
  await phone.openTab('farm');
  await fillEweRange(phone, '0001', '0010');
  await pickDate(phone, 'farm:fields.acquiredOn', `${YEAR}-01-10`);
  await saveForm(phone);
  await recordTwins(phone, '0001', `${YEAR}-03-15`);
  await recordDisposal(phone, '0002', 'sold', `${YEAR}-04-20`);
  await recordDisposal(phone, '0003', 'died', `${YEAR}-05-05`);
  await expectYearReport(phone);

  const synced = phone.page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.ok(),
  );
  await phone.setOnline(true);
  await synced;

  await expectYearReport(await openDevice({ subject: 'shepherd', locale: 'ru' }));
});

test('a bulk treatment doses by weight and appears in the register', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'shepherd' });
  await phone.openTab('farm');
  await addEweRange(phone, '0001', '0003');
  await chooseMenuAction(phone, 'weighingMode:title');
  await enterWeight(phone, '40');
  await expect(phone.getByRole('textbox', phone.t('farm:fields.tag'))).toHaveValue('0002');
  await enterWeight(phone, '62,5');
  await expect(phone.getByRole('textbox', phone.t('farm:fields.tag'))).toHaveValue('0003');
  await phone.goBack();

  await selectAllAnimals(phone);
  await phone.pressButton(phone.t('bulkActions:actions.treat'));
  await pickOption(phone, phone.t('doseCalculator:chooseMedication'), 'LA 20%');
  await phone.pressButton(phone.t('bulkActions:treatment.calculate'));
  await phone.pressButton(phone.t('bulkActions:review.record', { heads: '2 bosh' }));
  await expect(phone.page.getByRole('dialog')).toContainText('0003');
  await phone.pressButton(phone.t('bulkActions:review.recordOthers'));
  await expect(
    phone.getByText(phone.t('bulkActions:review.recorded', { heads: '2 bosh' })),
  ).toBeVisible();
  await phone.goBack();
  await chooseMenuAction(phone, 'reports:title');
  const register = await readSharedDocument(phone, () =>
    phone.pressButton(phone.t('reports:register.title')),
  );

  expect(register.match(/[\d,]+(?=\sml<)/g)).toEqual(['4', '6,3']);
});

test('selling a selection under withdrawal warns first', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.openTab('farm');
  await selectAllAnimals(phone);
  await phone.pressButton(phone.t('bulkActions:actions.sell'));

  await saveForm(phone);

  await expect(phone.page.getByRole('dialog')).toContainText(phone.t('disposal:withdrawal.title'));
});

test('scanning a tag opens its animal', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.openTab('farm');
  await phone.getByRole('button', /^0042/).waitFor();
  await phone.pressButton(phone.t('scanner:title'));

  await scanCode(phone, '0042');

  await expect(phone.getByRole('heading', /^0042/)).toBeVisible();
});
