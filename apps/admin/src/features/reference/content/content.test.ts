import { buildDosage, buildGuide, buildMedication } from '@yaylov/common/testing';

import { listFieldChanges, mergeContent, pairDosages, trimCommonLines } from './changes';
import { toContent, toFormValues } from './formValues';
import { listIncompleteLanguages } from './translations';
import { findSchemaIssues } from './validation';
import { getTypicalWeightKg } from './workedDose';

function typeDosage(fields) {
  const values = toFormValues('medication', buildMedication());
  return toContent({ ...values, dosages: [{ ...values.dosages[0], ...fields }] });
}

describe('form values', () => {
  test.each([
    [
      'medication',
      buildMedication({
        dosages: [
          buildDosage({ dosePerKgMl: 0.03333333, milkWithdrawal: { status: 'period', days: 0 } }),
        ],
      }),
    ],
    ['guide', buildGuide()],
  ])('an untouched %s keeps its content', (kind, content) => {
    expect(toContent(toFormValues(kind, content))).toEqual(content);
  });

  test.each(['0,05', '0.05', ' ,05 '])('reads "%s" as 0.05', (text) => {
    expect(typeDosage({ dosePerKgMl: text }).dosages[0].dosePerKgMl).toBe(0.05);
  });

  test('drops the per-kg volume when the dose becomes per head', () => {
    const [dosage] = typeDosage({ doseBasis: 'per_head', doseMl: '5' }).dosages;

    expect(dosage).toMatchObject({ dosePerKgMl: null, doseMl: 5 });
  });
});

test('drops the egg withdrawal of a species that lays none', () => {
  const [dosage] = typeDosage({ eggWithdrawal: { status: 'period', days: '' } }).dosages;

  expect(dosage.eggWithdrawal).toEqual({ status: 'unknown', days: null });
});

describe('validation', () => {
  test.each([
    [{ dosePerKgMl: '1 ml' }, 'dosePerKgMl', 'number'],
    [{ dosePerKgMl: '0' }, 'dosePerKgMl', 'min'],
    [{ intervalHours: '1,5' }, 'intervalHours', 'integer'],
    [{ routes: [] }, 'routes', 'chooseOne'],
  ])('refuses %j at its input', (fields, field, rule) => {
    expect(findSchemaIssues('medication', typeDosage(fields))).toMatchObject([
      { path: `dosages.0.${field}`, rule },
    ]);
  });

  test('a blank feed lacks its source and category', () => {
    const issues = findSchemaIssues('feed', toContent(toFormValues('feed', null)));

    expect(issues.map(({ path }) => path)).toEqual(['sourceName', 'sourceUrl', 'category']);
  });

  test('reports a malformed link at the list that holds it', () => {
    const content = buildGuide({ additionalSourceUrls: ['https://example.com', 'example'] });

    expect(findSchemaIssues('guide', content)).toEqual([
      { path: 'additionalSourceUrls', rule: 'url' },
    ]);
  });
});

describe('translations', () => {
  test('a text that neither language has is not missing', () => {
    expect(listIncompleteLanguages(buildMedication())).toEqual([]);
  });

  test("flags a dosage's untranslated indication", () => {
    const content = buildMedication({ dosages: [buildDosage({ indicationRu: null })] });

    expect(listIncompleteLanguages(content)).toEqual(['Ru']);
  });
});

describe('changes', () => {
  test('a withdrawal of 0 days differs from an unknown one', () => {
    const after = buildDosage({ milkWithdrawal: { status: 'period', days: 0 } });

    expect(listFieldChanges(buildDosage(), after).map(({ field }) => field)).toEqual([
      'milkWithdrawal',
    ]);
  });

  test('removing the first dosage leaves the second unchanged', () => {
    const [first, second] = [buildDosage(), buildDosage({ dosePerKgMl: 0.04 })];

    expect(pairDosages([first, second], [second])).toEqual([
      { before: second, after: second },
      { before: first, after: null },
    ]);
  });

  test('shows only the changed part of a long text', () => {
    expect(trimCommonLines('a\nb\nc', 'a\nB\nc')).toEqual(['b', 'B']);
  });

  test("a merge keeps both admins' edits of different fields", () => {
    const base = { nameUz: 'A', nameRu: 'А' };

    const merge = mergeContent(base, { ...base, nameUz: 'B' }, { ...base, nameRu: 'Б' });

    expect(merge).toEqual({ content: { nameUz: 'B', nameRu: 'Б' }, conflictingFields: [] });
  });

  test("a merge keeps both admins' edits of one dosage", () => {
    const withDosage = (fields) => ({ dosages: [buildDosage(fields)] });

    const merge = mergeContent(
      withDosage({}),
      withDosage({ dosePerKgMl: 0.03 }),
      withDosage({ maxMlPerSite: 8 }),
    );

    expect(merge).toEqual({
      content: withDosage({ dosePerKgMl: 0.03, maxMlPerSite: 8 }),
      conflictingFields: [],
    });
  });

  test('a merge reports the dosages when the other admin added one', () => {
    const base = { dosages: [buildDosage()] };
    const local = { dosages: [buildDosage({ dosePerKgMl: 0.03 })] };
    const remote = { dosages: [buildDosage(), buildDosage({ species: 'sheep' })] };

    expect(mergeContent(base, local, remote).conflictingFields).toEqual(['dosages']);
  });

  test('a merge names a field that both admins changed', () => {
    expect(
      mergeContent({ nameUz: 'A' }, { nameUz: 'B' }, { nameUz: 'C' }).conflictingFields,
    ).toEqual(['nameUz']);
  });
});

test("the typical animal respects the dosage's weight limit", () => {
  expect(getTypicalWeightKg(buildDosage({ maxWeightKg: 80 }))).toBe(80);
});
