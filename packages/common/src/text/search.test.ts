import { matchesSearch } from './search';

test.each(["qo'y", 'qo‘y', 'qo’y', 'qoʼy', 'qo`y', 'qoy', 'QOʻY', 'қўй', ' Қўй '])(
  'the query %j finds qoʻy',
  (query) => {
    expect(matchesSearch('Hisori qoʻy', query)).toBe(true);
  },
);

test.each([
  ['Чёрно-пёстрая', 'черно-пестрая'],
  ['Черно-пестрая', 'чёрно'],
  ['Sirdaryo', 'сирдарё'],
  ['Omuxta yem', 'ем'],
  ['Тарғил', "targ'il"],
  ['Echki', 'эчки'],
])('%j is found by %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test('matches the words of a query in any order', () => {
  expect(matchesSearch('0042 Targʻil', 'targil 42')).toBe(true);
});

test('requires every word of a query', () => {
  expect(matchesSearch('0042 Targʻil', 'targil 43')).toBe(false);
});
