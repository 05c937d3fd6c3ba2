import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { openURL } from 'expo-linking';

import { calendar } from './calendar';
import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

test('dials a formatted number as digits', async () => {
  await links.dial('+998 90 123-45-67');

  expect(openURL).toHaveBeenCalledWith('tel:+998901234567');
});

test('opens the calendar form with the times of the event', async () => {
  const startsAt = new Date('2027-01-14T10:00:00+05:00');
  const endsAt = new Date('2027-01-14T10:30:00+05:00');

  await calendar.addEvent({ title: 'Visit', startsAt, endsAt });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Visit',
    startDate: startsAt,
    endDate: endsAt,
  });
});
