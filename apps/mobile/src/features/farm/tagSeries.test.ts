import { expandTagRange } from './tagSeries';

test.each([
  ['keeps the zero padding', '0098', '0101', ['0098', '0099', '0100', '0101']],
  ['grows past the width of the first tag', '9', '10', ['9', '10']],
  ['keeps letters on both sides', 'UZ-08a', 'uz-09A', ['UZ-08a', 'UZ-09a']],
  ['accepts the last number alone', 'UZ 001', ' 2 ', ['UZ 001', 'UZ 002']],
  [
    'counts long numbers exactly',
    '90071992547409931',
    '90071992547409932',
    ['90071992547409931', '90071992547409932'],
  ],
])('%s', (_, firstTag, lastTag, tags) => {
  expect(expandTagRange(firstTag, lastTag)).toEqual({ tags });
});

test.each([
  ['A', '5', 'firstHasNoNumber'],
  ['A1', 'B5', 'differentSeries'],
  ['A1', 'A', 'differentSeries'],
  ['0500', '0001', 'reversed'],
  ['1', '5001', 'tooLarge'],
  ['1', '9'.repeat(40), 'tooLarge'],
])('refuses %s to %s as %s', (firstTag, lastTag, error) => {
  expect(expandTagRange(firstTag, lastTag)).toEqual({ error });
});
