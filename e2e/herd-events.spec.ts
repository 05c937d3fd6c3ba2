import type { Device } from './support/Device';
import { chooseMenuAction, chooseOption, openAnimal, pickDate, saveForm } from './support/farm';
import { expect, test } from './support/fixtures';
import { getDateFromToday } from './support/health';

const SUBJECT = 'farmer-1';

async function listReminderBodies(phone: Device): Promise<string[]> {
  return (await phone.readState()).scheduledNotifications.map(({ body }) => body);
}

async function recordFlockLoss(phone: Device, headCount: string): Promise<void> {
  await phone.pressButton('Toʻda kamaydi');
  await chooseOption(phone, 'Nobud boʻldi');
  await phone.fillField('Necha bosh', headCount);
  await saveForm(phone);
  await expect(phone.getByText(`Nobud boʻldi: ${headCount} bosh`)).toBeVisible();
}

test('a back-dated weight joins the history and leaves the dose weight alone', async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: SUBJECT });
  await openAnimal(phone, '0042');
  await expect(phone.getByText(/3 oyda \+18\skg/)).toBeVisible();
  await phone.setOnline(false);

  await phone.pressButton('Vazn tarixi');
  await phone.pressButton('Vazn kiritish');
  await phone.fillField('Vazni', '350');
  await pickDate(phone, 'farm:fields.date', `${new Date().getFullYear() - 2}-06-01`);
  await saveForm(phone);

  await expect(phone.getByRole('img', /350\skg dan 420\skg gacha/)).toBeVisible();
  await phone.goBack();
  await phone.pressButton('Doza');
  await expect(phone.getByRole('textbox', 'Vazni')).toHaveValue('420');
});

test('twins are recorded in five taps and Home reminds of their tags', async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await expect.poll(() => listReminderBodies(phone)).toContain('0051 · Olacha');
  await phone.setOnline(false);

  await phone.pressButton('Tugʻishni yozish: 0051');
  await phone.pressButton('Koʻpaytirish');
  await phone.getByRole('radio', 'Urgʻochi').first().click();
  await phone.getByRole('radio', 'Erkak').last().click();
  await saveForm(phone);

  await expect(phone.getByRole('checkbox', 'Birka taqildi')).toHaveCount(2);
  await expect.poll(() => listReminderBodies(phone)).not.toContain('0051 · Olacha');
  await phone.pressButton('Birka taqing');
  await chooseOption(phone, 'Nasl');
  await expect(phone.getByRole('button', /^0051.*Onasi/)).toBeVisible();
  await expect(phone.getByRole('button', /^0017.*Otasi/)).toBeVisible();
});

test('a mating sets a reminder, and a negative check ends it', async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await openAnimal(phone, '0058');

  await chooseMenuAction(phone, 'breeding:form.title');
  await saveForm(phone);
  await expect(phone.getByText('283 kun qoldi')).toBeVisible();
  await expect.poll(() => listReminderBodies(phone)).toContain('0058 · Malla');

  await phone.pressButton('Tekshiruv');
  await phone.pressButton('Boʻgʻoz emas');
  await expect.poll(() => listReminderBodies(phone)).not.toContain('0058 · Malla');
});

test('a pregnancy check keeps the date on which it was made', async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await openAnimal(phone, '0051');
  const checkedOn = getDateFromToday(-20);

  await phone.pressButton('Tekshiruv');
  await pickDate(phone, 'breeding:check.date', checkedOn);
  await phone.pressButton('Bola tashladi');

  await chooseOption(phone, 'Nasl');
  await expect(
    phone.getByRole(
      'button',
      new RegExp(`^Bola tashladi.* ${Number(checkedOn.slice(-2))}-.*Tabiiy`),
    ),
  ).toBeVisible();
});

test("a group's milk names the cow under withdrawal and is charted", async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await phone.openTab('farm');
  await phone.pressButton('Guruhlar');
  await phone.pressButton('Sogʻin sigirlar');
  await phone.pressButton(/^Sut$/);

  await expect(phone.getByRole('alert', '')).toContainText('0042 · Targʻil');
  await phone.fillField('Bir kunlik sut', '31,5');
  await saveForm(phone);

  await expect(phone.getByText('Bugun · kutish muddati')).toBeVisible();
  await expect(phone.getByRole('img', /oʻrtacha 31,5\sl/)).toBeVisible();
});

test('a sale under withdrawal warns first and can be undone', async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await openAnimal(phone, '0042');

  await chooseMenuAction(phone, 'disposal:title');
  await phone.fillField('Narxi', '14 500 000');
  await saveForm(phone);
  await phone.pressButton('Baribir yozish');
  await expect(phone.getByText(/14\s500\s000\ssoʻm/)).toBeVisible();

  await phone.pressButton(/^Qaytarish$/);
  await expect(phone.getByRole('button', 'Doza')).toBeVisible();
});

test("an animal's open vaccination ends when it dies", async ({ openDevice }) => {
  const phone = await openDevice({ subject: SUBJECT });
  await expect(phone.getByRole('checkbox', /0017/)).toBeVisible();
  await openAnimal(phone, '0017');

  await chooseMenuAction(phone, 'disposal:title');
  await chooseOption(phone, 'Nobud boʻlgan');
  await saveForm(phone);
  await phone.getByRole('button', 'Fermaga qaytarish').waitFor();
  await phone.goBack();
  await phone.openTab('home');

  await expect(phone.getByRole('button', 'Hayvonlar: 53')).toBeVisible();
  await expect(phone.getByRole('checkbox', /0017/)).toHaveCount(0);
});

test('a new flock counts by its heads', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'new-farmer' });
  await phone.openTab('farm');

  await chooseMenuAction(phone, 'flocks:title');
  await phone.fillField('Nomi', 'Broylerlar');
  await phone.fillField('Necha bosh', '120');
  await saveForm(phone);
  await phone.openTab('home');

  await expect(phone.getByRole('button', 'Hayvonlar: 120')).toBeVisible();
});

test("two phones' offline flock losses add up", async ({ openDevice }) => {
  const phones = [await openDevice({ subject: SUBJECT }), await openDevice({ subject: SUBJECT })];
  for (const [index, phone] of phones.entries()) {
    await openAnimal(phone, 'Tovuqlar');
    await phone.setOnline(false);
    await recordFlockLoss(phone, String(index + 2));
  }

  for (const phone of phones) await phone.setOnline(true);

  for (const phone of phones) {
    await expect(async () => {
      await phone.restart();
      await expect(phone.getByRole('button', 'Hayvonlar: 49')).toBeVisible();
    }).toPass();
  }
});
