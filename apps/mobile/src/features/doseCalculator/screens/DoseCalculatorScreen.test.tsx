import { screen, userEvent } from '@testing-library/react-native';

import { buildDosage, buildMedication, writeReference } from '../../../testing/referenceFactories';
import { renderApp } from '../../../testing/renderApp';
import { createAnimals } from '../../farm';

const COW = { tag: '0042', species: 'cattle', sex: 'female', weightKg: 250 };
const RECORD_BUTTON = { name: 'Davolashni yozib qoʻyish' };

/** `animal: null` opens the calculator without an animal. */
function openCalculator({ animal = {}, dosages = [{}], medication: medicationFields } = {}) {
  const medication = buildMedication({ dosages: dosages.map(buildDosage), ...medicationFields });
  return renderApp({
    arrange: async (writer) => {
      await writeReference(writer, { medications: [medication] });
      const rows = animal ? [{ ...COW, weighedOn: '2027-01-05', ...animal }] : [];
      return createAnimals(writer, rows, '2027-01-11');
    },
    route: ([animalId]) => ({
      name: 'DoseCalculator',
      params: { animalId, medicationId: medication.id },
    }),
  });
}

async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test('shows the dose with its arithmetic, the strength and the date of the weight', async () => {
  await openCalculator();

  expect(await screen.findByText('5,0 ml')).toBeOnTheScreen();
  expect(screen.getByText('0,02 ml/kg × 250 kg')).toBeOnTheScreen();
  expect(screen.getByText('Faqat 10 mg/ml li dori uchun')).toBeOnTheScreen();
  expect(screen.getByText('5-yanvarda oʻlchangan')).toBeOnTheScreen();
});

test('says that a dose is given once, also when it starts a longer course', async () => {
  await openCalculator({ dosages: [{ maxDoseCount: 1, maxTreatmentDays: 5 }] });

  expect(await screen.findByText('Bu doza faqat bir marta beriladi')).toBeOnTheScreen();
});

test("asks for one head's weight for a medicine in the drinking water", async () => {
  const dosages = [{ species: 'poultry', doseBasis: 'drinking_water' }];
  await openCalculator({ animal: null, dosages });

  await userEvent.press(await screen.findByRole('radio', { name: 'Parranda' }));

  expect(screen.getByLabelText('Bir boshning oʻrtacha vazni')).toBeOnTheScreen();
});

test('calculates a small dose from a species and a weight alone', async () => {
  await openCalculator({ animal: null, dosages: [{ species: 'sheep' }] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Qoʻy' }));
  await enterText('Vazni', '2');

  expect(screen.getByText('0,04 ml')).toBeOnTheScreen();
});

test.each([
  ['an unlisted species', { animal: { species: 'goat' } }, 'Bu hayvon turi uchun doza yoʻq'],
  ['a retired medication', { medication: { isRetired: true } }, 'Bu dori roʻyxatdan chiqarilgan'],
  ['a weight over the limit', { dosages: [{ maxWeightKg: 80 }] }, /80 kg dan ogʻir/],
  ['an unchosen indication', { dosages: [{}, { dosePerKgMl: 0.04 }] }, /doza shunga bogʻliq/],
])('computes no dose for %s', async (_, options, expectedText) => {
  await openCalculator(options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('5,0 ml')).toBeNull();
  expect(screen.queryByRole('button', RECORD_BUTTON)).toBeNull();
});

test('removes the dose when the typed weight is impossible', async () => {
  await openCalculator();

  await enterText('Vazni', '2500');

  expect(screen.getByText('0,1 dan 2 000 gacha boʻlishi kerak')).toBeOnTheScreen();
  expect(screen.queryByRole('button', RECORD_BUTTON)).toBeNull();
});

test.each([
  [{ weighedOn: '2026-06-01' }, /Vazn eskirgan/],
  [{ isWeightEstimated: true }, /taxminiy vazn/],
])('marks the weight %o', async (animal, expectedText) => {
  await openCalculator({ animal });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('calculates the dose of the chosen indication', async () => {
  await openCalculator({ dosages: [{}, { indicationUz: 'Jigar qurti', dosePerKgMl: 0.04 }] });

  await userEvent.press(await screen.findByRole('button', { name: /Jigar qurti/ }));

  expect(screen.getByText('10,0 ml')).toBeOnTheScreen();
});

test('warns that the medication is prohibited for milk animals', async () => {
  await openCalculator({ dosages: [{ milkWithdrawal: { status: 'prohibited', days: null } }] });

  expect(await screen.findByText('Sut: taqiqlangan')).toBeOnTheScreen();
});

test('splits a large dose across injection sites', async () => {
  await openCalculator({ dosages: [{ dosePerKgMl: 0.1, maxMlPerSite: 10 }] });

  expect(await screen.findByText('3 joyga 8,3 ml dan yuboring')).toBeOnTheScreen();
});

test("counts the withdrawal from the course's last dose and rounds it up", async () => {
  const milkWithdrawal = { status: 'period', days: 3.5 };
  await openCalculator({ dosages: [{ maxTreatmentDays: 5, milkWithdrawal }] });

  expect(await screen.findByText('19-yanvargacha ichmang va sotmang')).toBeOnTheScreen();
});

test('records the treatment in one tap and offers to undo it', async () => {
  await openCalculator();

  await userEvent.press(await screen.findByRole('button', RECORD_BUTTON));

  expect(await screen.findByRole('button', { name: 'Qaytarish' })).toBeOnTheScreen();
});

test("refuses to record a volume outside the label's range", async () => {
  await openCalculator({ dosages: [{ dosePerKgMlUpper: 0.04 }] });

  await enterText('Beriladigan miqdor', '11');

  expect(screen.getByRole('button', RECORD_BUTTON)).toBeDisabled();
});

test("keeps a flock's total apart from one bird's dose", async () => {
  await openCalculator({
    animal: { tag: null, name: 'Tovuqlar', species: 'poultry', isFlock: true, weightKg: 2 },
    dosages: [{ species: 'poultry', doseBasis: 'drinking_water', dosePerKgMl: 0.1 }],
  });

  await enterText('Necha bosh ichadi', '50');

  expect(screen.getByText('0,2 ml')).toBeOnTheScreen();
  expect(screen.getByText('Hammasiga kuniga 10,0 ml')).toBeOnTheScreen();
});
