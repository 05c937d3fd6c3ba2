/**
 * Returns the `fields` that differ from `openedRow`, the row as a form first showed it. Saving only
 * these keeps a value that was pulled while the form was open.
 */
export function pickChangedFields<Fields extends object>(
  openedRow: Fields,
  fields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(openedRow[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
