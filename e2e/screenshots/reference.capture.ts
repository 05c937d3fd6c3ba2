import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { openReferenceList, pickOption, searchFor } from '../support/reference';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

const SCROLL_TARGET_Y = 90;

/** Scrolls `text` to just under the header first. */
async function captureFromText(phone: Device, text: string, name: string): Promise<void> {
  const bounds = await phone.getByText(text, true).last().boundingBox();
  await phone.page.mouse.move(SCROLL_TARGET_Y, SCROLL_TARGET_Y);
  await phone.page.mouse.wheel(0, (bounds?.y ?? 0) - SCROLL_TARGET_Y);
  await captureScreen(phone, name);
}

describeInEachLocale(() => {
  test('dose calculator', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    const medicationRow = /(mg\/ml|мг\/мл) ·/;
    await phone.getByRole('button', t('doseCalculator:action'), true).click();
    await captureScreen(phone, 'dose-empty');
    await pickOption(phone, t('doseCalculator:chooseAnimal'), '0042');
    await phone.pressButton(t('doseCalculator:chooseMedication'));
    await captureScreen(phone, 'dose-picker');
    await phone.pressButton(t('actions.close'));
    await pickOption(phone, t('doseCalculator:chooseMedication'), 'tetroxy');
    await captureScreen(phone, 'dose-result');
    await captureFromText(phone, t('doseCalculator:captions.per_kg'), 'dose-withdrawal');

    await pickOption(phone, medicationRow, 'excenel');
    await captureScreen(phone, 'dose-indication');
    await phone.pressButton(/–/);
    await captureFromText(phone, t('doseCalculator:captions.per_kg'), 'dose-range');
    await pickOption(phone, medicationRow, 'seftiofur yelin');
    await captureFromText(phone, t('doseCalculator:captions.per_quarter'), 'dose-quarter');
    await pickOption(phone, medicationRow, 'doramektin');
    await captureFromText(phone, t('doseCalculator:weight.label'), 'dose-prohibited');
    await pickOption(phone, medicationRow, 'dozuril');
    await captureScreen(phone, 'dose-unlisted');

    await phone.goBack();
    await phone.getByRole('button', t('doseCalculator:action'), true).click();
    await pickOption(phone, t('doseCalculator:chooseMedication'), 'dozuril');
    await phone.getByRole('radio', t('species.poultry')).click();
    await phone.fillField(t('doseCalculator:weight.flockLabel'), '1,8');
    await phone.fillField(t('doseCalculator:water.headCount'), '60');
    await captureFromText(phone, t('doseCalculator:captions.drinking_water'), 'dose-flock');
  });

  test('medications and guides', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openReferenceList(phone, 'medications');
    await expect(phone.getByText(t('reference:categories.antibiotic'))).toBeVisible();
    await captureScreen(phone, 'reference-medications');
    await searchFor(phone, 'xyz');
    await captureScreen(phone, 'reference-no-results');
    await searchFor(phone, 'tetroxy');
    await phone.pressButton(/LA 20%/);
    await captureScreen(phone, 'reference-medication');
    await captureFromText(phone, t('reference:withdrawal.title'), 'reference-medication-warnings');
    await phone.goBack();
    await phone.goBack();

    await openReferenceList(phone, 'guides');
    await captureScreen(phone, 'reference-guides');
    await searchFor(phone, 'kuydirgi');
    await phone.pressButton(/(Kuydirgi|Куйдирги) \(|Сибирская язва/);
    await expect(
      phone.getByText(/^(Sogʻlom koʻringan|Соғлом кўринган|Здоровое на вид)/),
    ).toBeInViewport();
    await captureScreen(phone, 'reference-guide-isolation');
    await phone.goBack();
    await searchFor(phone, 'mastit');
    await phone.pressButton(/^(Mastit|Мастит)/);
    await phone.pressButton(/Oldini olish|Олдини олиш|Профилактика/);
    await captureFromText(phone, t('reference:guides.medications'), 'reference-guide-medications');
  });

  test('reference not downloaded', async ({ openDevice }) => {
    const phone = await openDevice();
    await phone.page.route('**/reference*', (route) => route.abort());
    await phone.signIn('farmer-1');
    await phone.waitForHome();
    await openReferenceList(phone, 'guides');
    await expect(phone.getByText(phone.t('reference:download.failed'))).toBeVisible();
    await captureScreen(phone, 'reference-download-failed');
    await phone.setOnline(false);
    await captureScreen(phone, 'reference-not-downloaded');
  });
});
