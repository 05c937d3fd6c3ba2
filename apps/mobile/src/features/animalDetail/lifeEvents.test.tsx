import { screen, waitFor } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../testing/interactions';
import { buildDosage, buildMedication, writeReference } from '../../testing/referenceFactories';
import { renderApp } from '../../testing/renderApp';
import { addCalendarDays } from '../../text';
import { createFlock } from '../farm';
import { TODAY } from '../farm/testing/openFarm';
import { recordTreatments } from '../health';

const COW = { tag: '0042', species: 'cattle', sex: 'female', weightKg: 420, weighedOn: TODAY };
const HENS = { name: 'Tovuqlar', species: 'poultry', weightKg: 2, headCount: 30, countedOn: TODAY };

function openScreen(name, arrange, getParams = (animalId) => ({ animalId })) {
  return renderApp({ arrange, route: (animalId) => ({ name, params: getParams(animalId) }) });
}

const addCow = (writer) => writer.create('animal', COW);
const addHens = (writer) => createFlock(writer, HENS, TODAY);

async function addTreatedCow(writer) {
  const animalId = await addCow(writer);
  const treatment = {
    date: TODAY,
    medicationName: 'Oksitetratsiklin',
    milkWithdrawal: { status: 'period', days: 7 },
    meatWithdrawal: { status: 'period', days: 0 },
  };
  await recordTreatments(writer, treatment, [{ animalId, doseMl: 42 }]);
  return animalId;
}

async function addPregnantCow(writer, { tag = '0042', expectedBirthOn = '2027-01-25' } = {}) {
  const animalId = await writer.create('animal', { ...COW, tag });
  const breeding = { animalId, method: 'mating', bredOn: '2026-04-17', expectedBirthOn };
  await writer.create('breeding', breeding);
  return animalId;
}

test('a bull without relatives is offered neither milk nor breeding', async () => {
  await openScreen('AnimalDetail', (writer) => writer.create('animal', { ...COW, sex: 'male' }));

  await screen.findByText('Tortilgan: 11-yanvar');

  expect(screen.queryByRole('button', { name: 'Sut' })).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Nasl' })).toBeNull();
});

test('a weight a tenth of the current one is questioned before it is saved', async () => {
  await openScreen('WeighingForm', addCow);

  await fillInput('Vazni', '42');
  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText(/42\skg toʻgʻrimi/)).toBeOnTheScreen();
});

test('the tape method shows its result as an estimate', async () => {
  await openScreen('WeighingForm', addCow);

  await pressLastControl('radio', 'Lenta bilan');
  await fillInput('1. Koʻkrak aylanasi', '178');
  await fillInput('2. Tana uzunligi', '146');

  expect(await screen.findByText(/Taxminan 427\skg/)).toBeOnTheScreen();
});

test('milk under withdrawal is flagged before it is saved', async () => {
  await openScreen('YieldDetail', addTreatedCow, (targetId) => ({
    targetType: 'animal',
    targetId,
    product: 'milk',
  }));

  expect(await screen.findByText('Bu sutni ichmang va sotmang')).toBeOnTheScreen();
});

test('a sale under withdrawal asks first', async () => {
  await openScreen('DisposalForm', addTreatedCow, (animalId) => ({ animalIds: [animalId] }));

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByRole('button', { name: 'Baribir yozish' })).toBeOnTheScreen();
});

test('a death under withdrawal is saved without a question', async () => {
  await openScreen('DisposalForm', addTreatedCow, (animalId) => ({ animalIds: [animalId] }));

  await pressLastControl('radio', 'Nobud boʻlgan');
  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('Nobud boʻlgan: 0042')).toBeOnTheScreen();
});

test('a flock cannot lose more heads than it has', async () => {
  await openScreen('FlockChangeForm', addHens, (animalId) => ({ animalId, kind: 'loss' }));

  await fillInput('Necha bosh', '31');
  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('1 dan 30 gacha boʻlishi kerak')).toBeOnTheScreen();
});

test("a flock's due vaccination counts its heads", async () => {
  await renderApp({
    arrange: async (writer) => {
      const animalId = await addHens(writer);
      await writer.create('vaccination', { animalId, vaccine: 'Nyukasl', dueDate: '2027-01-12' });
    },
  });

  expect(await screen.findByText('Ertaga · 30 bosh')).toBeOnTheScreen();
});

test("a flock's feeding total is the ration times its head count", async () => {
  await openScreen('AnimalDetail', async (writer) => {
    const targetId = await addHens(writer);
    const items = [{ feed: 'Bugʻdoy', kgPerDay: 0.12, mealsPerDay: 2 }];
    await writer.create('feedingPlan', { name: 'Qishki', targetType: 'animal', targetId, items });
    return targetId;
  });

  await pressLastControl('radio', 'Ozuqa');

  expect(await screen.findByText(/^3,6\skg$/)).toBeOnTheScreen();
});

test("a flock's injection is dosed for one head", async () => {
  const medication = buildMedication({
    dosages: [buildDosage({ species: 'poultry', dosePerKgMl: 0.1 })],
  });
  const arrange = async (writer) => {
    await writeReference(writer, { medications: [medication] });
    return addHens(writer);
  };

  await openScreen('DoseCalculator', arrange, (animalId) => ({
    animalId,
    medicationId: medication.id,
  }));

  expect(await screen.findByText('0,2 ml')).toBeOnTheScreen();
  expect(screen.queryByText(/6,0\sml/)).toBeNull();
});

test('an expected birth is reminded of a week ahead', async () => {
  const { device } = await renderApp({ arrange: addPregnantCow });

  await waitFor(() =>
    expect(device.state.scheduledNotifications).toMatchObject([
      { body: '0042', fireAt: new Date(2027, 0, 18, 9) },
    ]),
  );
});

test('birth and vaccination reminders together stay within the limit of iOS', async () => {
  const { device } = await renderApp({
    arrange: async (writer) => {
      for (let index = 0; index < 70; index += 1) {
        const dueDate = addCalendarDays('2027-02-01', index);
        const animalId = await addPregnantCow(writer, {
          tag: `${index}`,
          expectedBirthOn: dueDate,
        });
        await writer.create('vaccination', { animalId, vaccine: 'Oqsil', dueDate });
      }
    },
  });

  await waitFor(() => expect(device.state.scheduledNotifications).toHaveLength(60));
});

test('an animal in its first year is called a calf', async () => {
  await openScreen('AnimalDetail', (writer) =>
    writer.create('animal', { ...COW, birthDate: '2026-07-01' }),
  );

  expect(await screen.findByText('Buzoq')).toBeOnTheScreen();
});

test("a group's members show their withdrawal", async () => {
  const arrange = async (writer) => {
    const groupId = await writer.create('group', { name: 'Sogʻin' });
    await writer.update('animal', await addTreatedCow(writer), { groupId });
    return groupId;
  };

  await openScreen('GroupDetail', arrange, (groupId) => ({ groupId }));

  expect(await screen.findByRole('button', { name: /^0042.*Sut.*18-yanvar/s })).toBeOnTheScreen();
});

test("Home's prompt takes today's milk and closes", async () => {
  await renderApp({
    arrange: async (writer) => {
      const source = { targetType: 'animal', targetId: await addCow(writer), product: 'milk' };
      await writer.create('dailyYield', { ...source, date: '2027-01-10', quantity: 12 });
    },
  });

  await pressLastControl('button', /^Bugungi sut/);
  await fillInput('Bir kunlik sut', '11,5');
  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText(/Yozildi: 11,5\slitr/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Bir kunlik sut')).toBeNull());
});
