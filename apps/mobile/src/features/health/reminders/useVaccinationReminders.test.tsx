import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { changeLocale } from '../../../i18n';
import { pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { VACCINATION_REMINDERS } from './schedule';

beforeEach(() => AsyncStorage.clear());

async function addFlockVaccination(writer, dueDate = '2027-01-15') {
  const sheep = ['1', '2', '3'].map((tag) => ({ tag, species: 'sheep', sex: 'female' }));
  const animalIds = await writer.createMany('animal', sheep);
  await writer.createMany(
    'vaccination',
    animalIds.map((animalId) => ({ animalId, vaccine: 'Oqsil', dueDate })),
  );
}

/** Opens Home, and waits until the flock's reminder is scheduled. */
async function openWithReminder() {
  const { device } = await renderApp({ arrange: addFlockVaccination });
  await waitFor(() => expect(device.state.scheduledNotifications).toHaveLength(1));
  return device;
}

test('schedules one reminder for all the animals of a day', async () => {
  const device = await openWithReminder();

  expect(device.state.scheduledNotifications).toMatchObject([
    { body: 'Oqsil · Qoʻylar · 3 bosh', fireAt: new Date(2027, 0, 14, 9) },
  ]);
});

test('a vaccination planned for tomorrow is announced on its day', async () => {
  const { device } = await renderApp({
    arrange: (writer) => addFlockVaccination(writer, '2027-01-12'),
  });

  await waitFor(() =>
    expect(device.state.scheduledNotifications).toMatchObject([
      { title: 'Bugun emlash kuni', fireAt: new Date(2027, 0, 12, 9) },
    ]),
  );
});

test('cancels the reminder of a completed vaccination', async () => {
  const device = await openWithReminder();

  await pressControl('checkbox', /Oqsil/);

  await waitFor(() => expect(device.state.scheduledNotifications).toEqual([]));
});

test('rewrites the reminder in a new language', async () => {
  const device = await openWithReminder();

  await act(() => changeLocale('ru'));

  await waitFor(() => expect(device.state.scheduledNotifications[0].title).toBe('Завтра прививка'));
});

test('cancels the reminders when they are switched off', async () => {
  const device = await openWithReminder();

  await pressControl('button', 'Sozlamalar');
  await pressControl('switch', /Eslatmalar/);

  await waitFor(() => expect(device.state.scheduledNotifications).toEqual([]));
});

test('cancels the reminders at sign-out', async () => {
  const device = await openWithReminder();

  await pressControl('button', 'Sozlamalar');
  await pressControl('button', 'Hisobdan chiqish');
  await pressControl('button', /^(Baribir )?chiqish$/i);

  await waitFor(() => expect(device.state.scheduledNotifications).toEqual([]));
});

test('keeps the reminders when the app closes', async () => {
  const device = await openWithReminder();

  await screen.unmount();

  expect(device.state.scheduledNotifications).toHaveLength(1);
});

test('a pressed reminder opens the Health tab', async () => {
  const device = await openWithReminder();

  await act(() => device.pressNotification(VACCINATION_REMINDERS.data));

  expect(await screen.findByText('Yaqin 7 kunda')).toBeOnTheScreen();
});

test('asks for the permission when the first vaccination is saved', async () => {
  const { device } = await renderApp({
    arrange: (writer) => writer.create('animal', { tag: '1', species: 'goat', sex: 'female' }),
    state: { deniedPermissions: ['notifications'] },
  });
  device.services.localNotifications.requestPermission = async () => {
    device.state.deniedPermissions = [];
    return true;
  };

  await pressControl('button', /^Emlashni rejalash/);
  await userEvent.paste(await screen.findByLabelText('Qaysi kasallikka qarshi'), 'Quturish');
  await pressControl('button', 'Saqlash');

  await waitFor(() => expect(device.state.scheduledNotifications).toHaveLength(1));
});

test.each(['Asosiy', 'Sogʻliq'])(
  'the tab %s says that reminders lack the permission',
  async (tab) => {
    await renderApp({
      arrange: addFlockVaccination,
      state: { deniedPermissions: ['notifications'] },
    });

    await pressControl('tab', tab);

    expect(await screen.findByText('Eslatmalarga ruxsat yoʻq')).toBeOnTheScreen();
  },
);
