import { createAnimalSchema, EMPTY_FORM_VALUES, pickEditedFields } from './animalForm';

const TODAY = '2027-01-11';
const COW = { ...EMPTY_FORM_VALUES, tag: '0042', species: 'cattle', sex: 'female' };
const schema = createAnimalSchema(TODAY, false);

const listInvalidFields = (values) =>
  schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
const getEdits = (initialValues, changes) => {
  const values = { ...initialValues, ...changes };
  return pickEditedFields(schema.parse(values), initialValues, values);
};

test('requires only the tag, species and sex', () => {
  expect(listInvalidFields(EMPTY_FORM_VALUES)).toEqual(['tag', 'species', 'sex']);
});

test.each([{ weightKg: '0,1' }, { weightKg: '2 000' }, { birthDate: TODAY }])(
  'accepts %j',
  (values) => {
    expect(listInvalidFields({ ...COW, ...values })).toEqual([]);
  },
);

test.each([
  ['weightKg', { weightKg: '0,09' }],
  ['weightKg', { weightKg: '2000,1' }],
  ['birthDate', { birthDate: '2027-01-12' }],
  ['acquiredOn', { birthDate: '2026-05-01', acquiredOn: '2026-04-30' }],
])('refuses %s in %j', (field, values) => {
  expect(listInvalidFields({ ...COW, ...values })).toEqual([field]);
});

test('turns an age into an approximate birth date', () => {
  const draft = schema.parse({ ...COW, birthMode: 'approximate', ageYears: '2', ageMonths: '3' });

  expect(draft).toMatchObject({ birthDate: '2024-10-11', isBirthDateApproximate: true });
});

test('saves only the edited fields', () => {
  expect(
    getEdits({ ...COW, weightKg: '420', birthMode: 'approximate', ageYears: '4' }, { name: 'Ola' }),
  ).toEqual({ name: 'Ola' });
});

test('keeps the birth date when the age mode is opened and left blank', () => {
  expect(getEdits({ ...COW, birthDate: '2022-03-05' }, { birthMode: 'approximate' })).toEqual({});
});
