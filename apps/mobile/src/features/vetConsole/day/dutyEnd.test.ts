import { getNextOccurrence } from './dutyEnd';

const EVENING = new Date(2027, 0, 11, 20, 0, 30);

test('a later time of day is today', () => {
  expect(getNextOccurrence(new Date(2027, 0, 11, 23, 0), EVENING)).toEqual(
    new Date(2027, 0, 11, 23),
  );
});

test('an earlier time of day is tomorrow', () => {
  expect(getNextOccurrence(new Date(2027, 0, 11, 6, 0), EVENING)).toEqual(new Date(2027, 0, 12, 6));
});
