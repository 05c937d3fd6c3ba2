import { assignColumn, canFillField, matchColumns } from './columns';

test.each([
  ['Uzbek', ['№', 'Birka raqami', 'Turi', 'Jinsi', "Tug'ilgan sanasi", 'Vazni, kg', 'Guruh nomi']],
  ['Uzbek Cyrillic', ['Т/р', 'Бирка рақами', 'Тури', 'Жинси', 'Туғилган санаси', 'Вазни', 'Гуруҳ']],
  [
    'Russian',
    ['№ п/п', 'Инв. номер', 'Вид животного', 'Пол', 'Дата рождения', 'Живая масса', 'Номер группы'],
  ],
  ['English', ['Row', 'EarTag', 'SPECIES', 'sex', 'date_of_birth', 'Weight (kg)', 'Group name']],
])('matches %s headers', (_language, headers) => {
  expect(matchColumns(headers)).toEqual({
    tag: 1,
    species: 2,
    sex: 3,
    birthDate: 4,
    weightKg: 5,
    groupName: 6,
  });
});

test.each([
  'BirthWeight-Kg',
  'Вес при рождении',
  'Tugʻilgandagi vazni',
  'Weight (lb)',
  'Привес, кг',
])('leaves the column "%s" unmatched', (header) => {
  expect(matchColumns(['Tag', header])).toEqual({ tag: 0 });
});

test('does not offer a birth weight as the weight', () => {
  expect(canFillField('Вес при рождении', 'weightKg')).toBe(false);
});

test("does not take the mother's tag for the animal's", () => {
  expect(matchColumns(['Бирка матери', 'Номер'])).toEqual({ tag: 1 });
});

test('prefers the national id to other ids in any column order', () => {
  expect(matchColumns(['Transponder-ID', 'Farm-ID', 'National-ID']).tag).toBe(2);
});

test('takes a plain date column beside a weight for the weighing date', () => {
  expect(matchColumns(['Birka', 'Sana', 'Vazn'])).toEqual({ tag: 0, weighedOn: 1, weightKg: 2 });
});

test('moves a column from its previous field when it is assigned', () => {
  expect(assignColumn({ tag: 0, name: 1 }, 'tag', 1)).toEqual({ tag: 1 });
});
