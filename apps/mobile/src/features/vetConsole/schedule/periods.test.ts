import { countSlots, expandHours, findOverlap, groupPeriods } from './periods';

const MORNINGS = { weekdays: [1, 2], startTime: '09:00', endTime: '13:00', slotMinutes: 60 };

test("merges the server's periods that differ only in their weekday", () => {
  const times = { startTime: '09:00:00', endTime: '13:00:00', slotMinutes: 60 };

  expect(groupPeriods([1, 2].map((weekday) => ({ weekday, ...times })))).toEqual([MORNINGS]);
});

test('grouping restores expanded hours', () => {
  const schedule = [MORNINGS, { ...MORNINGS, weekdays: [6], slotMinutes: 30 }];

  expect(groupPeriods(expandHours(schedule))).toEqual(schedule);
});

test.each([
  ['13:00', 4],
  ['13:59', 4],
  ['09:30', 0],
  ['08:00', 0],
])('counts the whole slots from 09:00 to %s as %i', (endTime, expectedCount) => {
  expect(countSlots({ ...MORNINGS, endTime })).toBe(expectedCount);
});

test('names the weekday of an overlap', () => {
  const hours = { ...MORNINGS, weekdays: [2, 3], startTime: '12:00', endTime: '15:00' };

  expect(findOverlap(hours, [MORNINGS])).toEqual({ other: MORNINGS, weekday: 2 });
});

test.each([
  ['adjacent hours', { startTime: '13:00', endTime: '15:00' }],
  ['the same hours on other weekdays', { weekdays: [3] }],
])('finds no overlap with %s', (_, fields) => {
  expect(findOverlap({ ...MORNINGS, ...fields }, [MORNINGS])).toBeNull();
});
