import { translateBreed } from './breeds';

test.each([
  ['Hisori', 'ru', 'Гиссарская'],
  ['черно-пестрая', 'uz', 'Qora-ola'],
  ["qorako'l", 'uz-Cyrl', 'Қоракўл'],
])('shows the breed %s to a reader of %s as %s', (name, locale, expectedName) => {
  expect(translateBreed(name, locale)).toBe(expectedName);
});

test('keeps a breed that the catalogue lacks as it was typed', () => {
  expect(translateBreed('Zaanen', 'ru')).toBe('Zaanen');
});
