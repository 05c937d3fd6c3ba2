import { getPhraseKey, splitWords } from './words';

/** In the order that the column screen lists them. */
export const IMPORT_FIELDS = [
  'tag',
  'species',
  'sex',
  'name',
  'breed',
  'birthDate',
  'age',
  'weightKg',
  'weighedOn',
  'groupName',
  'acquiredOn',
  'status',
  'disposedOn',
  'notes',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The zero-based column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Keywords are comma-separated, the most specific first. A trailing `*` allows any ending. */
interface ColumnRule {
  field: ImportField;
  keywords: string;
  exclusions?: string;
}

const BIRTH_KEYWORDS = 'birth*, born, dob, tugil*, рожд*, новорожд*';
const RELATIVE_KEYWORDS =
  'mother*, father*, dam, sire, parent*, owner*, ona, onasi*, ota, otasi*, egasi*, мать, матери, отец, отца, владел*';
const OTHER_EVENT_KEYWORDS =
  'wean*, purchas*, sale, sold, vaccin*, calving, death, sotil*, sotib, emla*, отъем*, покуп*, продаж*, вакцин*, отел*, осемен*, выбыт*, поступ*';
const DATE_KEYWORDS = 'date, sana*, дата';

/** Earlier rules claim their column first, so "Group name" is a group and not a name. */
const COLUMN_RULES: readonly ColumnRule[] = [
  {
    field: 'weighedOn',
    keywords:
      'weighed*, weigh date, weighing date, weight date, date of weigh*, tortilgan, olchangan, vazn sana*, дата взвеш*',
    exclusions: 'kg, кг',
  },
  {
    field: 'acquiredOn',
    keywords:
      'kelgan sana*, sotib olingan sana*, дата поступ*, дата покуп*, arrival date, purchase date, date of purchase',
  },
  {
    field: 'disposedOn',
    keywords:
      'chiqqan sana*, sotilgan sana*, дата выбыт*, дата продаж*, disposal date, sale date, date of sale',
  },
  {
    field: 'weightKg',
    keywords:
      'current weight, текущий вес, hozirgi vazn*, live weight, weight*, vazn*, ogirli*, вес, масса, kg',
    exclusions: `${BIRTH_KEYWORDS}, ${OTHER_EVENT_KEYWORDS}, ${DATE_KEYWORDS}, gain, target, milk, feed, sut, osish*, привес*, прирост*, удой, молок*, lb, lbs, pound*, g, gram*, грамм*`,
  },
  {
    field: 'birthDate',
    keywords: `date of birth, birth date, tugilgan sana*, дата рожд*, ${BIRTH_KEYWORDS}`,
    exclusions: 'weight*, birthweight*, vazn*, ogirli*, вес, масса, kg, place, type, joy*, место',
  },
  { field: 'age', keywords: 'age, yosh, yoshi, возраст', exclusions: 'group, guruh*, группа' },
  {
    field: 'groupName',
    keywords: 'group*, guruh*, групп*, poda*, otar*, стадо, отара, гурт, herd, pen',
  },
  { field: 'breed', keywords: 'breed, zot, zoti, порода' },
  { field: 'sex', keywords: 'sex, gender, jins*, пол' },
  { field: 'species', keywords: 'species, tur, turi, вид, animal type, type, тип' },
  {
    field: 'name',
    keywords: 'nickname, laqab*, кличка, name, ism, ismi, nomi, имя',
    exclusions: 'farm, ferma*, tag',
  },
  {
    field: 'tag',
    keywords:
      'birka*, бирк*, ear tag*, tag*, sirga*, national id*, идентиф*, identifi*, animal id, инв*, inventar*, id, eid, raqam*, номер*, number',
    exclusions: 'tartib, row, порядк*, пп, phone, telefon*, color, colour, rang*, цвет',
  },
  { field: 'status', keywords: 'status, holat*, состояние' },
  {
    field: 'notes',
    keywords: 'note*, comment*, remark*, izoh*, eslatma*, примеч*, коммент*, заметк*',
  },
];

/** Last resort for the weighing date, in a file that has weights and no better date column. */
const PLAIN_DATE_KEYS = ['date', 'sana', 'sanasi', 'дата', 'date time'].map(getPhraseKey);
/** A longer text is a title or a note and not a column name. */
const MAX_HEADER_LENGTH = 60;

function compileKeywords(keywords: string): ((phrase: string) => boolean)[] {
  return keywords.split(',').map((keyword) => {
    const key = getPhraseKey(keyword);
    return keyword.endsWith('*') ? (phrase) => phrase.startsWith(key) : (phrase) => phrase === key;
  });
}

const COMPILED_RULES = COLUMN_RULES.map(({ field, keywords, exclusions }) => ({
  field,
  keywords: compileKeywords(keywords),
  exclusions: compileKeywords(
    exclusions ? `${RELATIVE_KEYWORDS}, ${exclusions}` : RELATIVE_KEYWORDS,
  ),
}));

/** Joins each run of up to three words, so "Date of birth" and "DATEOFBIRTH" share a phrase. */
function listPhrases(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const words = splitWords(header);
  return words.flatMap((_, start) =>
    [1, 2, 3].map((length) => words.slice(start, start + length).join('')),
  );
}

export function matchColumns(headers: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  let unclaimedColumns = headers.map((header, index) => ({ index, phrases: listPhrases(header) }));

  for (const { field, keywords, exclusions } of COMPILED_RULES) {
    const candidates = unclaimedColumns.filter(
      ({ phrases }) => !exclusions.some((test) => phrases.some(test)),
    );
    const [column] = keywords.flatMap((test) =>
      candidates.filter(({ phrases }) => phrases.some(test)),
    );
    if (!column) continue;
    mapping[field] = column.index;
    unclaimedColumns = unclaimedColumns.filter((other) => other !== column);
  }

  if (mapping.weightKg !== undefined && mapping.weighedOn === undefined) {
    const index = headers.findIndex((header) => PLAIN_DATE_KEYS.includes(getPhraseKey(header)));
    if (index >= 0) mapping.weighedOn = index;
  }
  return mapping;
}

const BIRTH_TESTS = compileKeywords(BIRTH_KEYWORDS);

/** A dose computed from a birth weight would be far too small, so no such column may fill `weightKg`. */
export function canFillField(header: string, field: ImportField): boolean {
  return field !== 'weightKg' || !BIRTH_TESTS.some((test) => listPhrases(header).some(test));
}

/** Returns `mapping` with `field` read from `columnIndex` (or from nowhere); a column fills one field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([name, index]) => name !== field && index !== columnIndex,
  );
  return Object.fromEntries(
    columnIndex === null ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}

/** A list of weighings has dated weights and nothing that describes a new animal. */
export function isWeighingList(mapping: ColumnMapping): boolean {
  const describesAnimals = [mapping.species, mapping.sex, mapping.birthDate, mapping.breed].some(
    (index) => index !== undefined,
  );
  return mapping.weightKg !== undefined && mapping.weighedOn !== undefined && !describesAnimals;
}
