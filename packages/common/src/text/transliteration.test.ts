import { transliterateToCyrillic, transliterateToLatin } from './transliteration';

const WORD_PAIRS = [
  ['Qoʻchqor', 'Қўчқор'],
  ['Fargʻona', 'Фарғона'],
  ['yoʻq', 'йўқ'],
  ['yosh', 'ёш'],
  ['echki', 'эчки'],
  ['yem', 'ем'],
  ['maʼlumot', 'маълумот'],
  ['Oksitetratsiklin', 'Окситетрациклин'],
  ['sutsiz', 'сутсиз'],
  ['SHAHAR', 'ШАҲАР'],
  ['togʻ 2,5 kg', 'тоғ 2,5 кг'],
];

test.each(WORD_PAIRS)('converts %j to Cyrillic', (latin, cyrillic) => {
  expect(transliterateToCyrillic(latin)).toBe(cyrillic);
});

test.each(WORD_PAIRS)('converts to %j from Cyrillic', (latin, cyrillic) => {
  expect(transliterateToLatin(cyrillic)).toBe(latin);
});

test('reads an ASCII apostrophe as part of the letter', () => {
  expect(transliterateToCyrillic("sog'liq")).toBe('соғлиқ');
});

test('keeps a word that has letters outside the Uzbek alphabet', () => {
  expect(transliterateToCyrillic('Brucella')).toBe('Brucella');
});

test.each([
  ['Vaksinalar', 'Вакциналар'],
  ['AUKSION', 'АУКЦИОН'],
  ['konsentratsiya', 'концентрация'],
  ['yanvar', 'январь'],
])('spells the loanword %j by the word list', (latin, expected) => {
  expect(transliterateToCyrillic(latin)).toBe(expected);
});

test('drops the soft sign of a loanword before a suffix', () => {
  expect(transliterateToCyrillic('sentabrda')).toBe('сентябрда');
});

test('keeps a name in Latin and converts its suffix', () => {
  expect(transliterateToCyrillic('Excelda XLSX yoki PDF')).toBe('Excelда XLSX ёки PDF');
});

test.each([
  ['Linkomitsin', 'Линкомицин'],
  ['Enrofloksatsin 10%', 'Энрофлоксацин 10%'],
  ['Oksitetratsiklin LA 20%', 'Окситетрациклин LA 20%'],
  ['300 000 XB/ml', '300 000 ХБ/мл'],
  ['39,5 °C', '39,5 °C'],
  ['Babesia divergens', 'Babesia divergens'],
])('writes the veterinary term %j as %j', (latin, expected) => {
  expect(transliterateToCyrillic(latin)).toBe(expected);
});
