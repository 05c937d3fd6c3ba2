import type { Device } from './support/Device';
import { expect, test as base } from './support/fixtures';
import { openAnimal } from './support/farm';
import { goOffline } from './support/health';
import { openReferenceList, pickOption, searchFor } from './support/reference';

const test = base.extend<{ phone: Device }>({
  /** farmer-1's phone on Home, restarted without a network after its first sync. */
  phone: async ({ openDevice }, provide) => {
    await provide(await goOffline(await openDevice({ subject: 'farmer-1' }), 54));
  },
});

async function openCalculator(phone: Device): Promise<void> {
  await phone.getByRole('button', 'Doza', true).last().click();
}

test('acceptance 3: an animal of 250 kg at 0.02 ml/kg gets 5.0 ml', async ({ phone }) => {
  await openCalculator(phone);
  await pickOption(phone, 'Dorini tanlang', 'ivermektin qoramol');
  await pickOption(phone, 'Hayvonni tanlang', '0063');

  await phone.fillField('Vazni', '250');

  await expect(phone.getByText('5,0 ml', true)).toBeVisible();
  await expect(phone.getByText('0,02 ml/kg × 250 kg')).toBeVisible();
});

test("records a calculated treatment in 4 taps from the animal's screen", async ({
  phone,
  openApi,
}) => {
  await openAnimal(phone, '0058');

  await openCalculator(phone);
  await phone.pressButton('Dorini tanlang');
  await phone.getByRole('radio', 'Amoksitsillin LA 15%').click();
  await phone.pressButton('Davolashni yozib qoʻyish');

  await expect(phone.getByText(/Amoksitsillin LA 15%.*39,5/)).toBeVisible();
  await phone.setOnline(true);
  const api = await openApi('farmer-1');
  await expect
    .poll(async () => (await api.post('/sync', { cursor: 0, changes: [] })).data.records)
    .toContainEqual(
      expect.objectContaining({
        fields: expect.objectContaining({
          doseMl: 39.5,
          courseDayCount: 3,
          milkWithdrawal: { status: 'period', days: 9 },
          meatWithdrawal: { status: 'period', days: 92 },
        }),
      }),
    );
});

test('warns and computes no dose for an unlisted species', async ({ phone }) => {
  await openAnimal(phone, '0201');
  await openCalculator(phone);

  await pickOption(phone, 'Dorini tanlang', 'doramektin');

  await expect(phone.getByText('Bu hayvon turi uchun doza yoʻq')).toBeVisible();
  await expect(phone.getByRole('button', 'Davolashni yozib qoʻyish')).toHaveCount(0);
});

test('finds a medication by its Russian name and shows its dosage per species', async ({
  phone,
}) => {
  await openReferenceList(phone, 'medications');
  await searchFor(phone, 'окситетрациклин');
  await phone.pressButton('Oksitetratsiklin LA 20%');

  await phone.getByRole('radio', 'Qoʻy').last().click();

  await expect(phone.getByText('0,1 ml/kg')).toBeVisible();
  await expect(phone.getByText('Taqiqlangan', true)).toBeVisible();
});

test('opens a guide with its signs expanded and expands another section', async ({ phone }) => {
  await openReferenceList(phone, 'guides');
  await phone.pressButton('Dondan zaharlanish');
  await expect(phone.getByText('Mol yemaydi, lanj boʻlib yotadi.')).toBeInViewport();

  await phone.pressButton('Belgilari');
  await phone.pressButton('Hozir nima qilish kerak');
  await phone.pressButton('Oldini olish');

  await expect(phone.getByText('Don omborini berk tuting.')).toBeInViewport();
  await expect(phone.getByText('Mol yemaydi, lanj boʻlib yotadi.')).not.toBeInViewport();
});

test('finds a guide by a sign and says to isolate the animal', async ({ phone }) => {
  await openReferenceList(phone, 'guides');

  await searchFor(phone, "so'lak");
  await phone.pressButton('Quturish');

  await expect(phone.getByText('Ajrating va veterinar chaqiring', true)).toBeVisible();
});
