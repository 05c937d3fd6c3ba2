export const MAX_RANGE_SIZE = 5000;
const NUMBERED_TAG_PATTERN = /^(.*?)(\d+)(\D*)$/;

/** A tag split around its last number. */
export interface NumberedTag {
  prefix: string;
  digits: string;
  suffix: string;
}

type TagRange =
  { tags: string[] } | { error: 'firstHasNoNumber' | 'differentSeries' | 'reversed' | 'tooLarge' };

/** Returns null for a tag without a number. */
export function parseNumberedTag(tag: string): NumberedTag | null {
  const [, prefix = '', digits, suffix = ''] = NUMBERED_TAG_PATTERN.exec(tag.trim()) ?? [];
  return digits === undefined ? null : { prefix, digits, suffix };
}

/** Adds `offset` to the number and keeps its width: `UZ-0099` and 1 give `UZ-0100`. */
export function offsetTag({ prefix, digits, suffix }: NumberedTag, offset: number): string {
  // BigInt, because a tag may have more digits than a double holds.
  return prefix + String(BigInt(digits) + BigInt(offset)).padStart(digits.length, '0') + suffix;
}

function getSeriesKey({ prefix, suffix }: NumberedTag): string {
  return `${prefix}0${suffix}`.toLowerCase();
}

/**
 * Lists the tags from `firstTag` to `lastTag`, inclusive, with the letters and zero padding of
 * `firstTag`. `lastTag` may be the number alone.
 */
export function expandTagRange(firstTag: string, lastTag: string): TagRange {
  const first = parseNumberedTag(firstTag);
  if (!first) return { error: 'firstHasNoNumber' };

  const last = parseNumberedTag(lastTag);
  const isNumberAlone = last?.prefix === '' && last.suffix === '';
  if (!last || !(isNumberAlone || getSeriesKey(last) === getSeriesKey(first))) {
    return { error: 'differentSeries' };
  }

  const tagCount = Number(BigInt(last.digits) - BigInt(first.digits)) + 1;
  if (tagCount < 1) return { error: 'reversed' };
  if (tagCount > MAX_RANGE_SIZE) return { error: 'tooLarge' };
  return { tags: Array.from({ length: tagCount }, (_, offset) => offsetTag(first, offset)) };
}
