import { buildWorkbook } from '../testing/buildWorkbook';
import { readWorkbook } from './readWorkbook';

const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => [`UZ${index}`, 'sigir', index, index + 0.5]);

test('reads every row of a large sheet once, in order', async () => {
  const rows = buildRows(5000);

  expect(await readWorkbook(buildWorkbook(rows))).toEqual([{ rows }]);
});

test('reports progress several times within a large sheet', async () => {
  const onProgress = jest.fn();

  await readWorkbook(buildWorkbook(buildRows(5000)), onProgress);

  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
});

test('widens the first rows for a column that starts far below them', async () => {
  const rows = [...buildRows(5000), ['UZ', 'sigir', 1, 2, 'izoh']];

  const [sheet] = await readWorkbook(buildWorkbook(rows));

  expect(sheet.rows[0]).toEqual(['UZ0', 'sigir', 0, 0.5, '']);
});
