import { parseFile } from '../testing/parseFile';

const parseCell = (header: string, value: string) => parseFile(`Tag;${header}\n1;${value}`);
const parseBirthDates = async (
  values: string[],
  dateOrder: 'dayFirst' | 'monthFirst' | null = null,
) => {
  const lines = values.map((value, index) => `${index};${value}`);
  const { rows, errors } = await parseFile(['Tag;Born', ...lines].join('\n'), dateOrder);
  return [...rows.map((row) => row.birthDate), ...errors.map((error) => error.reason)];
};

describe('dates', () => {
  test.each([
    '2022-03-05',
    '2022/3/5',
    '2022-03-05T14:30:00+05:00',
    '20220305',
    '05.03.2022',
    '5.3.22',
    '05.03.2022 г.',
    '5 марта 2022',
    '2022-yil 5-mart',
    'March 5th, 2022',
    '05-Mar-22',
    '44625',
  ])('reads %s as 5 March 2022', async (value) => {
    expect(await parseBirthDates([value])).toEqual(['2022-03-05']);
  });

  test('infers day first from another row', async () => {
    expect(await parseBirthDates(['03/05/2022', '25/05/2022'])).toEqual([
      '2022-05-03',
      '2022-05-25',
    ]);
  });

  test('infers month first from another row', async () => {
    expect(await parseBirthDates(['03/05/2022', '05/25/2022'])).toEqual([
      '2022-03-05',
      '2022-05-25',
    ]);
  });

  test('does not guess an order that no row settles', async () => {
    expect(await parseBirthDates(['03/05/2022'])).toEqual(['ambiguous_date']);
  });

  test('does not guess when rows contradict each other', async () => {
    expect(await parseBirthDates(['25/05/2022', '05/25/2022', '03/05/2022'])).toContain(
      'ambiguous_date',
    );
  });

  test("applies the user's order to an ambiguous column", async () => {
    expect(await parseBirthDates(['03/05/2022'], 'monthFirst')).toEqual(['2022-03-05']);
  });

  test.each([
    ['Born', '2023', '2023-07-01'],
    ['Born', '03.2023', '2023-03-15'],
    ['Born', '2027', '2027-01-01'],
    ['Yoshi', '3', '2024-01-11'],
    ['Yoshi', '1 yosh 6 oy', '2025-07-11'],
    ['Возраст, мес.', '8', '2026-05-11'],
  ])('reads %s "%s" as the approximate birth date %s', async (header, value, birthDate) => {
    expect((await parseCell(header, value)).rows).toMatchObject([
      { birthDate, isBirthDateApproximate: true },
    ]);
  });
});

test.each([
  ['420,5 кг', 420.5],
  ['1\u00a0020,5', 1020.5],
  ['1,020.5', 1020.5],
  ['—', undefined],
])('reads the weight "%s"', async (value, weightKg) => {
  expect((await parseCell('Weight', value)).rows).toMatchObject([{ weightKg }]);
});

test.each([
  ['0042', '0042'],
  ['="0042"', '0042'],
  ['276000312341001.0', '276000312341001'],
  ['2.76000312341001E+14', '276000312341001'],
  ['276,000,312,341,001', '276000312341001'],
  ['UZ 12\u0000', 'UZ 12'],
])('reads the tag %j', async (value, tag) => {
  expect((await parseFile(`Tag;Sex\n${value};F`)).rows).toMatchObject([{ tag }]);
});

test('reports a tag that a spreadsheet has rounded', async () => {
  expect((await parseFile('Tag;Sex\n2,76E+14;F')).errors).toMatchObject([
    { reason: 'rounded_tag' },
  ]);
});

test.each([
  ['BUQA', 'cattle', 'male'],
  ['qo‘y', 'sheep', undefined],
  ['қўчқор', 'sheep', 'male'],
  ['Телка', 'cattle', 'female'],
])('reads the species word "%s"', async (value, species, sex) => {
  expect((await parseCell('Species', value)).rows).toMatchObject([{ species, sex }]);
});

test.each([
  ['Born', '31.02.2019', 'invalid_date'],
  ['Born', '12.01.2027', 'future_date'],
  ['Age', 'old', 'invalid_age'],
  ['Weight', '0', 'weight_out_of_range'],
  ['Weight', '2000,1', 'weight_out_of_range'],
  ['Weight', '1,234', 'ambiguous_weight'],
  ['Species', 'tractor', 'unknown_species'],
  ['Sex', '2', 'unknown_sex'],
  ['Name', 'a'.repeat(61), 'too_long'],
])('reports %s "%s" as %s', async (header, value, reason) => {
  expect(await parseCell(header, value)).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, reason, value }],
  });
});

test('requires a date in a list of weighings', async () => {
  expect((await parseFile('Tag;Date;Weight\n1;;50')).errors).toMatchObject([
    { reason: 'missing_weighing_date' },
  ]);
});
