import { screen, userEvent } from '@testing-library/react-native';

import {
  buildDosage,
  buildGuide,
  buildMedication,
  buildReferenceChanges,
  writeReference,
} from '../../../testing/referenceFactories';
import { renderApp } from '../../../testing/renderApp';

function openScreen(name, itemsByKind, { params, ...options } = {}) {
  const arrange = (writer) => writeReference(writer, itemsByKind);
  return renderApp({ arrange, route: { name, params }, ...options });
}

function openMedication(fields, options) {
  const medication = buildMedication(fields);
  const params = { medicationId: medication.id };
  return openScreen('MedicationDetail', { medications: [medication] }, { params, ...options });
}

function openGuide(fields, medications = []) {
  const guide = buildGuide(fields);
  const params = { guideId: guide.id };
  return openScreen('GuideDetail', { guides: [guide], medications }, { params });
}

describe('medication list', () => {
  test('explains that the reference is not downloaded yet', async () => {
    await openScreen('MedicationList', {});

    expect(await screen.findByText('Maʼlumotnoma hali yuklanmagan')).toBeOnTheScreen();
  });

  test('downloads the reference when online', async () => {
    const api = { 'GET /reference': buildReferenceChanges({ medications: [buildMedication()] }) };

    await openScreen('MedicationList', {}, { api });

    expect(await screen.findByText('Ivermektin')).toBeOnTheScreen();
  });

  test('downloads on request after a failure', async () => {
    const api = {};
    await openScreen('MedicationList', {}, { api });
    await screen.findByText(/Yuklab boʻlmadi/);
    api['GET /reference'] = buildReferenceChanges({ medications: [buildMedication()] });

    await userEvent.press(screen.getByRole('button', { name: 'Yuklab olish' }));

    expect(await screen.findByText('Ivermektin')).toBeOnTheScreen();
  });

  test('leaves out a retired medication', async () => {
    const medications = [buildMedication(), buildMedication({ nameUz: 'Eski', isRetired: true })];

    await openScreen('MedicationList', { medications });

    await screen.findByText('Ivermektin');
    expect(screen.queryByText('Eski')).toBeNull();
  });
});

describe('medication detail', () => {
  test('shows an unknown withdrawal as unknown and a zero one as no waiting', async () => {
    await openMedication({
      dosages: [buildDosage({ milkWithdrawal: { status: 'period', days: 0 } })],
    });

    expect(await screen.findByText('Kutish shart emas')).toBeOnTheScreen();
    expect(screen.getByText('Nomaʼlum')).toBeOnTheScreen();
  });

  test.each([
    [null, 'Veterinar tekshirmagan'],
    ['D. Yusupov', 'Veterinar tekshirgan: D. Yusupov'],
  ])('states the review by %s', async (reviewedBy, expectedText) => {
    await openMedication({ reviewedBy });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('falls back to Uzbek where Russian is missing', async () => {
    await openMedication({ nameRu: null, contraindicationsUz: ['Otlar'] }, { locale: 'ru' });

    expect(await screen.findByText('Ivermektin')).toBeOnTheScreen();
    expect(screen.getByText('Otlar')).toBeOnTheScreen();
  });

  test('offers no calculator for a retired medication', async () => {
    await openMedication({ isRetired: true });

    await screen.findByText('Bu dori roʻyxatdan chiqarilgan');
    expect(screen.queryByRole('button', { name: 'Dozani hisoblash' })).toBeNull();
  });
});

describe('guides', () => {
  test('filters by species', async () => {
    const guides = [buildGuide(), buildGuide({ titleUz: 'Chechak', species: ['sheep'] })];
    await openScreen('GuideList', { guides });

    await userEvent.press(await screen.findByRole('radio', { name: 'Qoʻy' }));

    expect(screen.getByText('Chechak')).toBeOnTheScreen();
    expect(screen.queryByText('Zotiljam')).toBeNull();
  });

  test('expands a collapsed section', async () => {
    await openGuide();

    await userEvent.press(
      await screen.findByRole('button', { name: 'Oldini olish', expanded: false }),
    );

    expect(await screen.findByText('Shamollating')).toBeOnTheScreen();
  });

  test('says to isolate and call a vet for a dangerous disease', async () => {
    await openGuide({ requiresIsolation: true });

    expect(await screen.findByText('Ajrating va veterinar chaqiring')).toBeOnTheScreen();
  });

  test('leads to the vets', async () => {
    await openGuide();

    await userEvent.press(await screen.findByRole('button', { name: 'Veterinar topish' }));

    expect(await screen.findByRole('tab', { name: 'Shifokor', selected: true })).toBeOnTheScreen();
  });

  test('opens a linked medication', async () => {
    const medication = buildMedication();
    await openGuide({ medicationIds: [medication.id] }, [medication]);

    await userEvent.press(await screen.findByRole('button', { name: /Ivermektin/ }));

    expect(await screen.findByText('0,02 ml/kg')).toBeOnTheScreen();
  });
});
