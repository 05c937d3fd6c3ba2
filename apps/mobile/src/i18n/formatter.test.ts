import { createFormatter } from './formatter';
import { i18n } from './instance';

const getNow = () => new Date(2027, 0, 11, 9, 0);
const uzbek = createFormatter('uz', getNow);
const cyrillic = createFormatter('uz-Cyrl', getNow);
const russian = createFormatter('ru', getNow);

test('writes money with grouped digits and the currency', () => {
  expect(uzbek.money(5_100_000)).toBe('5\u00a0100\u00a0000\u00a0soʻm');
});

test('omits the current year from a date', () => {
  expect(uzbek.date('2027-01-18')).toBe('18-yanvar');
});

test('includes any other year in a date', () => {
  expect(russian.date('2026-10-02')).toBe('2 октября 2026');
});

test('names the next day', () => {
  expect(russian.dateTime(new Date(2027, 0, 12, 10, 0))).toBe('Завтра, 10:00');
});

test.each([
  ['2027-01-10', '1 день'],
  ['2025-07-11', '18 мес.'],
  ['2023-01-11', '4 года'],
  ['2022-01-11', '5 лет'],
])('writes the age of an animal born on %s', (birthDate, expected) => {
  expect(russian.age(birthDate)).toBe(expected);
});

test.each([
  [-5, '0:00'],
  [46_001, '0:47'],
  [7_509_000, '2 soat 5 daq'],
  [71_871_000, '19 soat'],
  [259_200_000, '3 kun'],
  [183_600_000, '2 kun 3 soat'],
])('writes a countdown of %d ms', (remainingMs, expected) => {
  expect(uzbek.countdown(remainingMs)).toBe(expected);
});

test('reads reference text in the current language', () => {
  expect(russian.localized({ nameUz: 'Beda', nameRu: 'Люцерна' }, 'name')).toBe('Люцерна');
});

test('falls back to the other language for a blank translation', () => {
  expect(russian.localized({ nameUz: 'Beda', nameRu: ' ' }, 'name')).toBe('Beda');
});

test('writes a date in Cyrillic Uzbek', () => {
  expect(cyrillic.date('2026-10-02')).toBe('2 октябрь 2026 йил');
});

test('drops the soft sign of a Cyrillic month before a suffix', () => {
  const date = cyrillic.date('2027-01-18');

  expect(i18n.t('health:withdrawal.until.milk', { lng: 'uz-Cyrl', date })).toContain(
    '18 январгача',
  );
});

test('transliterates reference text for Cyrillic Uzbek', () => {
  expect(cyrillic.localized({ nameUz: 'Kalsiy', nameRu: 'Кальция' }, 'name')).toBe('Кальций');
});
