import { addCalendarDays } from '../../../text';
import { listReminderDays, VACCINATION_REMINDERS } from './schedule';

const NOW = new Date(2027, 0, 11, 12);

test('a reminder fires at 09:00 on the day before', () => {
  const [day] = listReminderDays(VACCINATION_REMINDERS, [{ dueDate: '2027-02-01' }], NOW);

  expect(day?.fireAt).toEqual(new Date(2027, 0, 31, 9));
});

test('a reminder moves to the due date once the morning before has passed', () => {
  const [day] = listReminderDays(VACCINATION_REMINDERS, [{ dueDate: '2027-01-12' }], NOW);

  expect(day?.fireAt).toEqual(new Date(2027, 0, 12, 9));
});

test('vaccinations of one day share one reminder', () => {
  const days = listReminderDays(
    VACCINATION_REMINDERS,
    [{ dueDate: '2027-01-20' }, { dueDate: '2027-01-20' }],
    NOW,
  );

  expect(days.map(({ entries }) => entries.length)).toEqual([2]);
});

test('a reminder whose time has passed is not scheduled', () => {
  expect(
    listReminderDays(
      VACCINATION_REMINDERS,
      [{ dueDate: '2027-01-05' }, { dueDate: '2027-01-11' }],
      NOW,
    ),
  ).toEqual([]);
});

test('only the nearest reminders are scheduled', () => {
  const batches = Array.from({ length: 100 }, (_, index) => ({
    dueDate: addCalendarDays('2027-01-13', index),
  }));

  const dueDates = listReminderDays(VACCINATION_REMINDERS, batches, NOW).map(
    ({ dueDate }) => dueDate,
  );

  expect(dueDates).toEqual(
    batches.slice(0, VACCINATION_REMINDERS.maxCount).map(({ dueDate }) => dueDate),
  );
});
