import type { Dosage } from '@yaylov/api-client';

import { isRecord } from './formValues';
import type { ContentFields } from './kinds';
import { isBlank } from './translations';

export interface FieldChange {
  field: string;
  before: unknown;
  after: unknown;
}

/** A null side means that the dosage was added or removed. */
export interface DosagePair {
  before: Dosage | null;
  after: Dosage | null;
}

/** Deep equality of JSON values, in which the order of an object's keys does not count. */
export function isEqual(first: unknown, second: unknown): boolean {
  const sortKeys = (_: string, value: unknown) =>
    isRecord(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)))
      : value;
  return JSON.stringify(first, sortKeys) === JSON.stringify(second, sortKeys);
}

export function listFieldChanges(
  before: ContentFields | null,
  after: ContentFields | null,
): FieldChange[] {
  return Object.keys({ ...before, ...after })
    .map((field) => ({ field, before: before?.[field], after: after?.[field] }))
    .filter((change) => !(isBlank(change.before) && isBlank(change.after)))
    .filter((change) => !isEqual(change.before, change.after));
}

export function getDosages(content: ContentFields | null): Dosage[] {
  return (content?.dosages as Dosage[] | undefined) ?? [];
}

/** Dosages have no ids, so each is matched with the most similar one, best criterion first. */
const DOSAGE_MATCHERS: ((first: Dosage, second: Dosage) => boolean)[] = [
  isEqual,
  (first, second) =>
    first.species === second.species &&
    first.indicationUz === second.indicationUz &&
    first.indicationRu === second.indicationRu,
  (first, second) => first.species === second.species,
];

/** Returns a pair for each dosage of `after`, in its order, then one for each removed dosage. */
export function pairDosages(before: Dosage[], after: Dosage[]): DosagePair[] {
  const unmatched = [...before];
  const pairs = after.map((dosage) => ({ before: null as Dosage | null, after: dosage }));
  for (const isMatch of DOSAGE_MATCHERS) {
    for (const pair of pairs.filter(({ before }) => before === null)) {
      const index = unmatched.findIndex((dosage) => isMatch(dosage, pair.after));
      if (index >= 0) pair.before = unmatched.splice(index, 1)[0] ?? null;
    }
  }
  return [...pairs, ...unmatched.map((dosage) => ({ before: dosage, after: null }))];
}

/** Drops the lines that two texts start and end with in common. */
export function trimCommonLines(before: string, after: string): [before: string, after: string] {
  const [beforeLines, afterLines] = [before.split('\n'), after.split('\n')];
  for (const index of [0, -1]) {
    while (beforeLines.length > 0 && beforeLines.at(index) === afterLines.at(index)) {
      beforeLines.splice(index, 1);
      afterLines.splice(index, 1);
    }
  }
  return [beforeLines.join('\n'), afterLines.join('\n')];
}

interface Merge {
  content: ContentFields;
  /** The fields that both sides changed differently; `content` has the local value. */
  conflictingFields: string[];
}

/** Whether `edited` has the dosages of `base`, changed or not, at the same indexes. */
function areDosagesAligned(base: Dosage[], edited: Dosage[]): boolean {
  return pairDosages(base, edited).every(
    ({ before, after }, index) => after !== null && before === base[index],
  );
}

function mergeFields(
  base: ContentFields | null,
  local: ContentFields,
  remote: ContentFields | null,
): Merge {
  const localChanges = listFieldChanges(base, local);
  const isConflicting = ({ field, before, after }: FieldChange) =>
    !isEqual(remote?.[field], before) && !isEqual(remote?.[field], after);
  return {
    content: {
      ...local,
      ...remote,
      ...Object.fromEntries(localChanges.map(({ field, after }) => [field, after])),
    },
    conflictingFields: localChanges.filter(isConflicting).map(({ field }) => field),
  };
}

/**
 * Applies the changes from `base` to `local` on top of `remote`, field by field. When either side
 * added or removed a dosage, the whole list of dosages counts as one field.
 */
export function mergeContent(
  base: ContentFields | null,
  local: ContentFields,
  remote: ContentFields | null,
): Merge {
  const merge = mergeFields(base, local, remote);
  const baseDosages = getDosages(base);
  const isAligned = [local, remote].every((side) =>
    areDosagesAligned(baseDosages, getDosages(side)),
  );
  if (!merge.conflictingFields.includes('dosages') || !isAligned) return merge;

  const dosageMerges = getDosages(local).map((dosage, index) =>
    mergeFields(baseDosages[index] ?? null, dosage, getDosages(remote)[index] ?? null),
  );
  const conflictingFields = [merge, ...dosageMerges].flatMap(
    ({ conflictingFields }) => conflictingFields,
  );
  return {
    content: { ...merge.content, dosages: dosageMerges.map(({ content }) => content) },
    conflictingFields: [...new Set(conflictingFields)].filter((field) => field !== 'dosages'),
  };
}
