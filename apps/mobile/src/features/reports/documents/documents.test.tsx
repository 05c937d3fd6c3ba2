import { screen, waitFor } from '@testing-library/react-native';

import { pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

function buildArrange({ animal, record }) {
  return async (writer) => {
    const animalId = await writer.create('animal', {
      tag: '0042',
      species: 'cattle',
      sex: 'female',
      ...animal,
    });
    await writer.create('healthRecord', {
      animalId,
      type: 'treatment',
      date: '2027-01-05',
      medicationName: 'Tilozin',
      doseMl: 21,
      ...record,
    });
    return animalId;
  };
}

async function waitForSharedFile(device) {
  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  return device.state.sharedFiles[0];
}

async function shareRegister(fields = {}, locale = 'uz') {
  const { device } = await renderApp({
    locale,
    arrange: buildArrange(fields),
    route: { name: 'HerdReport' },
  });
  await pressLastControl('button', /PDF/);
  return waitForSharedFile(device);
}

async function shareHealthRecord(fields = {}) {
  const { device } = await renderApp({
    arrange: buildArrange(fields),
    route: (animalId) => ({ name: 'AnimalDetail', params: { animalId } }),
  });
  await pressLastControl('button', /Boshqa amallar/);
  await pressLastControl('button', /Sogʻliq kartasi/);
  return waitForSharedFile(device);
}

test("writes the register in the user's language", async () => {
  expect((await shareRegister({}, 'ru')).content).toContain('<h1>Журнал лечения</h1>');
});

test('counts the withdrawal period from the last dose', async () => {
  const record = { courseDayCount: 3, meatWithdrawal: { status: 'period', days: 28 } };

  expect((await shareRegister({ record })).content).toContain('Goʻsht: 04.02.2027');
});

test('keeps the treatment of a sold animal in the register', async () => {
  expect((await shareRegister({ animal: { status: 'sold' } })).content).toContain('Tilozin');
});

test('leaves a treatment before the period out of the register', async () => {
  expect((await shareRegister({ record: { date: '2026-01-31' } })).content).not.toContain(
    'Tilozin',
  );
});

test("prints the user's markup as text", async () => {
  const file = await shareHealthRecord({
    animal: { name: '<i>Malla' },
    record: { diagnosis: '<i>39 & 40' },
  });

  expect(file.content).toContain('&lt;i&gt;39 &amp; 40');
  expect(file.content).not.toContain('<i>');
});

test('omits private notes', async () => {
  const file = await shareHealthRecord({
    animal: { notes: 'maxfiy' },
    record: { notes: 'maxfiy' },
  });

  expect(file.content).not.toContain('maxfiy');
});

test('keeps the slash of a tag out of the file name', async () => {
  expect((await shareHealthRecord({ animal: { tag: '12/7' } })).name).toBe(
    'Sogʻliq-kartasi-12-7.pdf',
  );
});

test('says when the PDF could not be made', async () => {
  const documents = { sharePdf: () => Promise.reject(new Error('Disk is full')) };
  await renderApp({
    arrange: buildArrange({}),
    route: { name: 'HerdReport' },
    services: { documents },
  });

  await pressLastControl('button', /PDF/);

  expect(await screen.findByText(/^PDF tayyorlanmadi/)).toBeOnTheScreen();
});
