import type { Writer } from '../../../sync';
import type { CalendarDate } from '../../../text';
import { createAnimals, findTakenTags } from '../../farm';
import type { TagRangeDraft } from './tagRangeSchema';

/** Creates an animal for each free tag and returns the ids. An animal that wears one is untouched. */
export async function createTagRange(
  writer: Writer,
  { tags, fields }: TagRangeDraft,
  today: CalendarDate,
): Promise<string[]> {
  const takenTags = new Set(await findTakenTags(writer.db, tags));
  const rows = tags.filter((tag) => !takenTags.has(tag)).map((tag) => ({ ...fields, tag }));
  return createAnimals(writer, rows, today);
}
