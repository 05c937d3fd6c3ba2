import { screen, userEvent } from '@testing-library/react-native';

import { healthRecords } from '../../../database';
import { pressButton } from '../../../testing/interactions';
import { buildDosage, buildMedication, writeReference } from '../../../testing/referenceFactories';
import { renderApp } from '../../../testing/renderApp';

const COW = { tag: '0042', species: 'cattle', sex: 'female' };
const TREATMENT = {
  type: 'treatment',
  date: '2027-01-11',
  medicationName: 'Mastisan',
  meatWithdrawal: { status: 'period', days: 28 },
  milkWithdrawal: { status: 'period', days: 7 },
};
const DOSAGE = {
  meatWithdrawal: TREATMENT.meatWithdrawal,
  milkWithdrawal: TREATMENT.milkWithdrawal,
};

/** Opens a cow's screen. `arrange` receives the writer and the cow's id. */
function openAnimal(arrange = () => undefined) {
  return renderApp({
    arrange: async (writer) => {
      const animalId = await writer.create('animal', COW);
      await arrange(writer, animalId);
      return animalId;
    },
    route: (animalId) => ({ name: 'AnimalDetail', params: { animalId } }),
  });
}

function addTreatment(writer, animalId, fields = {}) {
  return writer.create('healthRecord', { ...TREATMENT, animalId, ...fields });
}

async function openFormWithMedication(dosageFields = [{}]) {
  const dosages = dosageFields.map((fields) => buildDosage({ ...DOSAGE, ...fields }));
  const medication = buildMedication({ dosages });
  await openAnimal((writer) => writeReference(writer, { medications: [medication] }));
  await pressButton('Yozuv qoʻshish');
  await userEvent.paste(await screen.findByLabelText('Dori'), 'iver');
  await pressButton('Ivermektin');
}

test('shows records and given vaccinations in one timeline, newest first', async () => {
  await openAnimal(async (writer, animalId) => {
    await addTreatment(writer, animalId, { date: '2026-01-01' });
    await writer.create('healthRecord', {
      animalId,
      type: 'illness',
      date: '2026-03-01',
      diagnosis: 'Isitma',
    });
    await writer.createMany('vaccination', [
      { animalId, vaccine: 'Oqsil', dueDate: '2026-01-01', doneDate: '2026-02-01' },
      { animalId, vaccine: 'Kuydirgi', dueDate: '2027-06-01' },
    ]);
  });

  const titles = await screen.findAllByText(/^(Isitma|Oqsil|Kuydirgi|Mastisan)$/);

  expect(titles.map(({ props }) => props.children)).toEqual(['Isitma', 'Oqsil', 'Mastisan']);
});

test('a medicine from the reference brings its withdrawal periods', async () => {
  await openFormWithMedication();

  await pressButton('Saqlash');

  expect(await screen.findByText('Sut 18-yanvargacha Goʻsht 8-fevralgacha')).toBeOnTheScreen();
});

test("typing over a reference medicine drops that medicine's periods", async () => {
  await openFormWithMedication();

  await userEvent.paste(screen.getByLabelText('Dori'), 'Boshqa dori');
  await pressButton('Saqlash');

  expect(await screen.findByText(/^Sut: muddat nomaʼlum Goʻsht: muddat/)).toBeOnTheScreen();
});

test('warns of a medicine that does not list the species', async () => {
  await openFormWithMedication([{ species: 'sheep' }]);

  expect(await screen.findByText(/bunday hayvon yoʻq/)).toBeOnTheScreen();
});

test('asks for the medicine when only a dose is entered', async () => {
  await openAnimal();
  await pressButton('Yozuv qoʻshish');

  await userEvent.paste(await screen.findByLabelText('Bir martalik doza'), '5');
  await pressButton('Saqlash');

  expect(await screen.findByText('Qaysi dori berilganini yozing')).toBeOnTheScreen();
});

test('a longer course moves the end of the withdrawal', async () => {
  await openAnimal(addTreatment);
  await pressButton(/Mastisan/);
  await pressButton('Tahrirlash');

  await userEvent.paste(await screen.findByLabelText('Davolash kursi'), '3');
  await pressButton('Saqlash');

  expect(await screen.findByText('Oxirgi doza')).toBeOnTheScreen();
  expect(screen.getByText('20-yanvargacha ichmang va sotmang')).toBeOnTheScreen();
});

test('Undo brings back a deleted record', async () => {
  await openAnimal(addTreatment);
  await pressButton(/Mastisan/);
  await pressButton('Oʻchirish');
  await screen.findByText('Hali yozuv yoʻq');

  await pressButton('Qaytarish');

  expect(await screen.findByRole('button', { name: /Mastisan/ })).toBeOnTheScreen();
});

test('a record that a vet confirmed cannot be edited', async () => {
  await openAnimal(async (writer, animalId) => {
    await addTreatment(writer, animalId);
    await writer.db.update(healthRecords).set({ confirmedByVetId: 'vet-id' });
  });

  await pressButton(/Mastisan/);

  expect(await screen.findByText('Veterinar tasdiqlagan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Tahrirlash' })).toBeNull();
});

test('a past record shows its retired medication', async () => {
  const medication = buildMedication({ isRetired: true });
  await openAnimal(async (writer, animalId) => {
    await writeReference(writer, { medications: [medication] });
    await addTreatment(writer, animalId, { medicationId: medication.id, doseMl: 0.04 });
  });

  expect(await screen.findByRole('button', { name: /Ivermektin.*0,04\sml/ })).toBeOnTheScreen();
});

test('the chosen indication decides the periods of a medicine with several dosages', async () => {
  await openFormWithMedication([
    {},
    { indicationUz: 'Qoʻtir', milkWithdrawal: { status: 'prohibited' } },
  ]);

  await userEvent.press(await screen.findByRole('radio', { name: /Qoʻtir/ }));
  await pressButton('Saqlash');

  expect(await screen.findByText(/^Sut taqiqlangan/)).toBeOnTheScreen();
});

test('the farm list says until when milk and meat are unfit', async () => {
  await renderApp({
    arrange: async (writer) => addTreatment(writer, await writer.create('animal', COW)),
  });

  await userEvent.press(await screen.findByRole('tab', { name: 'Ferma' }));

  expect(
    await screen.findByText('Sut 18-yanvargacha yaroqsiz 8-fevralgacha soʻymang'),
  ).toBeOnTheScreen();
});

test('a farm with one animal is not asked which animal was treated', async () => {
  await renderApp({ arrange: (writer) => writer.create('animal', COW) });

  await pressButton('Davolash');

  expect(await screen.findByLabelText('Dori')).toBeOnTheScreen();
});

test('an unknown period opens the form in which it is entered', async () => {
  await openAnimal((writer, animalId) =>
    addTreatment(writer, animalId, { milkWithdrawal: { status: 'unknown' } }),
  );
  await pressButton(/Mastisan/);

  await pressButton(/Yorliqdagi muddatni kiriting/);

  expect(await screen.findByLabelText('Sut uchun kutish')).toBeOnTheScreen();
});
