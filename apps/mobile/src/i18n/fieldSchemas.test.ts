import { fieldSchemas } from './fieldSchemas';
import { i18n } from './instance';

const weightSchema = fieldSchemas.decimal({ min: 0.1, max: 2000 });

function getMessages(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.message);
}

afterEach(() => i18n.changeLanguage('uz'));

test('parses a decimal comma', () => {
  expect(weightSchema.parse(' 420,5 ')).toBe(420.5);
});

test('gives null for a blank optional number', () => {
  expect(fieldSchemas.optionalMoney().parse(' ')).toBeNull();
});

test.each([
  ['', 'Bu joyni toʻldiring'],
  ['ogʻir', 'Son kiriting, masalan 2,5'],
  ['0', '0,1 dan 2\u00a0000 gacha boʻlishi kerak'],
])('names the one fault of %j', (text, expected) => {
  expect(getMessages(weightSchema, text)).toEqual([expected]);
});

test('refuses a date after the limit', () => {
  const schema = fieldSchemas.date({ max: '2027-01-11' });

  expect(getMessages(schema, '2027-01-12')).toEqual(['Sana 11.01.2027 dan keyin boʻlmasin']);
});

test('translates the messages of a schema made before the language changed', async () => {
  await i18n.changeLanguage('ru');

  expect(getMessages(weightSchema, '')).toEqual(['Заполните это поле']);
});
