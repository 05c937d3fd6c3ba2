import type { Entity, Fields } from './entity';

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second))
  );
}

export function pickFields(source: Fields, fieldNames: readonly string[]): Fields {
  const fields: Fields = {};
  for (const fieldName of fieldNames) {
    fields[fieldName] = source[fieldName];
  }
  return fields;
}

/** Returns the fields of a creating change: those of `row` that are neither null nor the default. */
export function getCreationFields(entity: Entity, row: Fields): Fields {
  const fieldNames = entity.writableFields.filter(
    (field) => row[field] !== null && row[field] !== entity.columns[field]?.default,
  );
  return pickFields(row, fieldNames);
}

/** Returns the fields of `edit` that differ from `row`, each with the rest of its field group. */
export function getChangedFields(entity: Entity, row: Fields, edit: Fields): Fields {
  const changedFields = pickFields(
    edit,
    entity.writableFields.filter(
      (field) => edit[field] !== undefined && !areValuesEqual(edit[field], row[field]),
    ),
  );
  const groupedFieldNames = entity.fieldGroups
    .filter((fieldGroup) => fieldGroup.some((field) => field in changedFields))
    .flat();
  return { ...pickFields(row, groupedFieldNames), ...changedFields };
}

/** Returns the latest value of each field in `changes`, which are in the order of writing. */
export function mergeChanges(changes: readonly { fields: Fields }[]): Fields {
  const fields: Fields = {};
  for (const change of changes) {
    Object.assign(fields, change.fields);
  }
  return fields;
}

/** Groups `items` by key, in their order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
