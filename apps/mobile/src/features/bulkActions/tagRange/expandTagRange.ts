export const MAX_RANGE_SIZE = 5000;

const NUMBERED_TAG_PATTERN = /^(.*?)(\d+)(\D*)$/;

export type TagRange =
  { tags: string[] } | { error: 'firstHasNoNumber' | 'differentSeries' | 'reversed' | 'tooLarge' };

/**
 * Lists the tags from `firstTag` to `lastTag`, inclusive, with the letters and zero padding of
 * `firstTag`. `lastTag` may be the number alone.
 */
export function expandTagRange(firstTag: string, lastTag: string): TagRange {
  const [, prefix = '', firstDigits, suffix = ''] =
    NUMBERED_TAG_PATTERN.exec(firstTag.trim()) ?? [];
  if (firstDigits === undefined) return { error: 'firstHasNoNumber' };

  const [, lastPrefix = '', lastDigits, lastSuffix = ''] =
    NUMBERED_TAG_PATTERN.exec(lastTag.trim()) ?? [];
  const isSameSeries =
    `${lastPrefix}0${lastSuffix}`.toLowerCase() === `${prefix}0${suffix}`.toLowerCase();
  const isNumberAlone = lastPrefix === '' && lastSuffix === '';
  if (lastDigits === undefined || !(isSameSeries || isNumberAlone)) {
    return { error: 'differentSeries' };
  }

  // BigInt, because a tag may have more digits than a double holds.
  const firstNumber = BigInt(firstDigits);
  const tagCount = Number(BigInt(lastDigits) - firstNumber) + 1;
  if (tagCount < 1) return { error: 'reversed' };
  if (tagCount > MAX_RANGE_SIZE) return { error: 'tooLarge' };
  const tags = Array.from({ length: tagCount }, (_, offset) => {
    const digits = String(firstNumber + BigInt(offset)).padStart(firstDigits.length, '0');
    return prefix + digits + suffix;
  });
  return { tags };
}
