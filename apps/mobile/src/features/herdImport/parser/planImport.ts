import type { Animal } from '../../../database';
import { getTagKey } from '../../../sync/tagKey';
import { normalizeSearchText } from '../../../text';
import type { ImportField } from './columns';
import type { ParsedRow, ParseResult } from './parseRows';
import type { RowError, RowErrorReason } from './rowErrors';

export type HerdAnimal = Pick<
  Animal,
  | 'id'
  | 'species'
  | 'sex'
  | 'name'
  | 'breed'
  | 'birthDate'
  | 'isBirthDateApproximate'
  | 'acquiredOn'
  | 'status'
  | 'notes'
> & { tag: string; groupName: string | null };

export interface Weighing {
  tag: string;
  weightKg: number;
  weighedOn: string;
}

/** What the farm holds before the import. */
export interface Herd {
  animals: readonly HerdAnimal[];
  weighings: readonly Weighing[];
}

export type AnimalValues = Omit<
  ParsedRow,
  'rowNumber' | 'tag' | 'species' | 'weightKg' | 'weighedOn'
>;
export type NewAnimal = AnimalValues & Pick<Animal, 'species' | 'sex'> & { tag: string };

export interface ImportPlan {
  newAnimals: NewAnimal[];
  updates: { animal: HerdAnimal; changes: AnimalValues }[];
  /** Of new and of existing animals. */
  weighings: Weighing[];
  /** Rows that the farm already holds exactly. */
  unchangedRowCount: number;
  errors: RowError[];
}

export interface PlanOptions {
  defaultSpecies: Animal['species'] | null;
  isWeighingList: boolean;
  today: string;
}

/** Blank cells change nothing, and a vaguer value never replaces a known one. */
function findChanges(row: ParsedRow, animal: HerdAnimal): AnimalValues {
  const changes: AnimalValues = {};
  for (const field of ['name', 'breed', 'acquiredOn', 'notes'] as const) {
    if (row[field] !== undefined && row[field] !== animal[field]) changes[field] = row[field];
  }
  if (row.sex && row.sex !== 'unknown' && row.sex !== animal.sex) changes.sex = row.sex;
  if (row.disposalReason && animal.status === 'active') {
    changes.disposalReason = row.disposalReason;
    changes.disposedOn = row.disposedOn;
  }
  if (
    row.groupName &&
    normalizeSearchText(row.groupName) !== normalizeSearchText(animal.groupName ?? '')
  ) {
    changes.groupName = row.groupName;
  }
  const isBirthDateNew = row.isBirthDateApproximate
    ? animal.birthDate === null
    : row.birthDate !== animal.birthDate || animal.isBirthDateApproximate;
  if (row.birthDate && isBirthDateNew) {
    changes.birthDate = row.birthDate;
    changes.isBirthDateApproximate = row.isBirthDateApproximate;
  }
  return changes;
}

function getAnimalValues({
  rowNumber,
  tag,
  species,
  weightKg,
  weighedOn,
  ...values
}: ParsedRow): AnimalValues {
  return values;
}

function getWeighingKey(tag: string, weightKg: number, weighedOn: string | undefined): string {
  return `${getTagKey(tag)}\n${weightKg}\n${weighedOn ?? ''}`;
}

/** An undated weight counts as known once it was recorded on any day, so an old file cannot undo a newer weighing. */
function listWeighingKeys(herd: Herd): Set<string> {
  return new Set(
    herd.weighings.flatMap(({ tag, weightKg, weighedOn }) => [
      getWeighingKey(tag, weightKg, weighedOn),
      getWeighingKey(tag, weightKg, undefined),
    ]),
  );
}

function isWeighedBeforeBirth(row: ParsedRow, animal: HerdAnimal | undefined): boolean {
  const birth = row.birthDate ? row : animal;
  return Boolean(
    row.weighedOn &&
    birth?.birthDate &&
    !birth.isBirthDateApproximate &&
    row.weighedOn < birth.birthDate,
  );
}

function createError(row: ParsedRow, reason: RowErrorReason, field: ImportField = 'tag'): RowError {
  return { rowNumber: row.rowNumber, reason, field, value: row.tag };
}

/** `earlierRows` are the accepted rows with the same tag; a tag may repeat only to give another day's weight. */
function findRowError(
  row: ParsedRow,
  animal: HerdAnimal | undefined,
  earlierRows: readonly ParsedRow[],
  options: PlanOptions,
): RowError | null {
  if (earlierRows.length > 0) {
    if (row.weighedOn === undefined || row.weightKg === undefined)
      return createError(row, 'repeated_tag');
    if (earlierRows.some((earlier) => earlier.weighedOn === row.weighedOn))
      return createError(row, 'repeated_weighing');
  }
  const knownSpecies = animal?.species ?? earlierRows[0]?.species;
  // The same number on a cow and a sheep is two animals, not a correction.
  if (knownSpecies && row.species && knownSpecies !== row.species)
    return createError(row, 'species_conflict');
  if (!(knownSpecies ?? row.species ?? options.defaultSpecies)) {
    return createError(row, options.isWeighingList ? 'unknown_tag' : 'missing_species');
  }
  return isWeighedBeforeBirth(row, animal) ? createError(row, 'weighed_before_birth') : null;
}

/** Decides what each row does to `herd`. Planning the same rows against the result gives an empty plan. */
export function planImport(parsed: ParseResult, herd: Herd, options: PlanOptions): ImportPlan {
  const plan: ImportPlan = {
    newAnimals: [],
    updates: [],
    weighings: [],
    unchangedRowCount: 0,
    errors: [...parsed.errors],
  };
  const animalsByTagKey = new Map(herd.animals.map((animal) => [getTagKey(animal.tag), animal]));
  const knownWeighingKeys = listWeighingKeys(herd);
  const rowsByTagKey = new Map<string, ParsedRow[]>();

  function planProfile(row: ParsedRow, animal: HerdAnimal | undefined): boolean {
    const species = row.species ?? options.defaultSpecies;
    if (!animal && species) {
      plan.newAnimals.push({
        tag: row.tag,
        species,
        ...getAnimalValues(row),
        sex: row.sex ?? 'unknown',
      });
      return true;
    }
    const changes = animal ? findChanges(row, animal) : {};
    if (!animal || Object.keys(changes).length === 0) return false;
    plan.updates.push({ animal, changes });
    return true;
  }

  function planWeighing({ tag, weightKg, weighedOn }: ParsedRow): boolean {
    if (weightKg === undefined || knownWeighingKeys.has(getWeighingKey(tag, weightKg, weighedOn)))
      return false;
    plan.weighings.push({ tag, weightKg, weighedOn: weighedOn ?? options.today });
    return true;
  }

  for (const row of parsed.rows) {
    const tagKey = getTagKey(row.tag);
    const animal = animalsByTagKey.get(tagKey);
    const earlierRows = rowsByTagKey.get(tagKey) ?? [];
    const error = findRowError(row, animal, earlierRows, options);
    if (error) {
      plan.errors.push(error);
      continue;
    }
    const hasProfileChange = earlierRows.length === 0 && planProfile(row, animal);
    const hasWeighing = planWeighing(row);
    if (!hasProfileChange && !hasWeighing) plan.unchangedRowCount += 1;
    earlierRows.push(row);
    rowsByTagKey.set(tagKey, earlierRows);
  }

  plan.errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}

/** Returns the latest weighing of each animal by tag key. */
export function findLatestWeighings(weighings: readonly Weighing[]): Map<string, Weighing> {
  const latestByTagKey = new Map<string, Weighing>();
  for (const weighing of weighings) {
    const tagKey = getTagKey(weighing.tag);
    if (weighing.weighedOn >= (latestByTagKey.get(tagKey)?.weighedOn ?? ''))
      latestByTagKey.set(tagKey, weighing);
  }
  return latestByTagKey;
}
