import { strToU8 } from 'fflate';

import { buildWorkbook, CELL_STYLES } from '../testing/buildWorkbook';
import { parseFile } from '../testing/parseFile';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './fileErrors';
import { readHerdTable } from './readHerdTable';

describe('CSV layout', () => {
  test.each([
    ['commas', 'Tag,Weight\n0042,"420,5"'],
    ['semicolons and a decimal comma', 'Tag;Weight, kg\n0042;420,5'],
    ['tabs', 'Tag\tWeight\n0042\t420.5'],
    ['a byte-order mark and CRLF', '\uFEFFTag;Weight\r\n0042;420,5\r\n'],
    ['a title and empty rows', 'Herd list, January, 2027\n\nTag;Weight\n;\n0042;420,5\n;'],
    ['a separator line', 'sep=;\nTag;Weight\n0042;420,5'],
    ['a row of units', 'Tag;Weight\n;kg\n0042;420,5'],
    ['a totals row', 'Tag;Weight\n0042;420,5\nИтого:;420,5'],
    ['a repeated header', 'Tag;Weight\n0042;420,5\nTag;Weight'],
    ['a merged weight header', 'Tag;Weight;\n;at birth;current\n0042;35;420,5'],
    ['a birth weight under a merged cell', ';At birth;Now\nTag;Weight;Weight\n0042;35;420,5'],
  ])('reads a file with %s', async (_description, content) => {
    const result = await parseFile(content);

    expect(result).toMatchObject({ rows: [{ tag: '0042', weightKg: 420.5 }], errors: [] });
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { errors } = await parseFile('Title\n\nTag;Weight\n1;50\n\n2;heavy');

    expect(errors).toEqual([
      { rowNumber: 6, reason: 'invalid_weight', field: 'weightKg', value: 'heavy' },
    ]);
  });

  test('reports a first animal without a tag instead of taking it for a header', async () => {
    const { errors } = await parseFile('Birka;Turi\n;sigir\n2;buqa');

    expect(errors).toMatchObject([{ rowNumber: 2, reason: 'missing_tag' }]);
  });

  test('keeps the first row of a file without a header', async () => {
    const table = await readHerdTable(strToU8('0042;sigir\n0043;buqa'));

    expect(table).toMatchObject({ headers: ['', ''], rows: [{ rowNumber: 1 }, { rowNumber: 2 }] });
  });

  test('reports a row that an unquoted decimal comma has split', async () => {
    const { errors } = await parseFile('Tag,Weight\n0042,420,5');

    expect(errors).toMatchObject([{ reason: 'extra_cells' }]);
  });
});

describe('XLSX', () => {
  test.each([
    ['a 15-digit number', 276000312341001, '276000312341001'],
    ['a number formatted with leading zeros', { value: 42, style: CELL_STYLES.fourDigits }, '0042'],
  ])('reads a tag stored as %s', async (_description, cell, expectedTag) => {
    const { rows } = await parseFile(buildWorkbook([['Tag'], [cell]]));

    expect(rows).toMatchObject([{ tag: expectedTag }]);
  });

  test('reports a numeric tag that has lost digits', async () => {
    const { errors } = await parseFile(buildWorkbook([['Tag'], [8600003123410010]]));

    expect(errors).toMatchObject([{ reason: 'rounded_tag' }]);
  });

  test('reads a date cell', async () => {
    const workbook = buildWorkbook([
      ['Tag', 'Born'],
      ['1', { value: 44625, style: CELL_STYLES.date }],
    ]);

    expect((await parseFile(workbook)).rows).toMatchObject([{ birthDate: '2022-03-05' }]);
  });

  test('finds the table behind a sheet of notes', async () => {
    const { rows } = await parseFile(buildWorkbook([['Read me']], [['Tag'], ['7']]));

    expect(rows).toMatchObject([{ tag: '7' }]);
  });

  test('counts the other sheets that hold a table', async () => {
    const sheet = [
      ['Tag', 'Sex'],
      ['7', 'F'],
    ];

    expect(await readHerdTable(buildWorkbook(sheet, sheet))).toMatchObject({
      skippedSheetCount: 1,
    });
  });

  test('reads a sheet that is too large to inflate without a Worker', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [`T${index}`, 'sigir', index]);

    const table = await readHerdTable(buildWorkbook([['Tag', 'Species', 'Index'], ...rows]));

    expect(table.rows).toHaveLength(10_000);
  });
});

test.each([
  ['not_utf8', Uint8Array.of(0xc1, 0xe8, 0xf0, 0xea, 0xe0, 0x0a, 0x31)],
  ['legacy_workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['unreadable_workbook', buildWorkbook([['Tag'], ['1']]).slice(0, 60)],
  ['unclosed_quote', strToU8('Tag;Name\n1;"Ola\n2;Qora')],
  ['no_rows', strToU8('Tag;Name\n')],
  ['file_too_large', new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
  ['too_many_rows', strToU8(`Tag\n${'1\n'.repeat(MAX_ROW_COUNT + 1)}`)],
])('refuses a file with reason %s', async (reason, bytes) => {
  await expect(readHerdTable(bytes)).rejects.toMatchObject({ reason });
});
