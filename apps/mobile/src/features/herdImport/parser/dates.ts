import { createPhraseLookup } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type DateResult = { date: string; isApproximate: boolean } | 'invalid' | 'ambiguous';

const findMonthNumber = createPhraseLookup(
  [
    'yanvar, январь, января, янв, january, jan',
    'fevral, февраль, февраля, фев, февр, february, feb',
    'mart, марта, march, mar',
    'aprel, апрель, апреля, april, apr',
    'may, мая',
    'iyun, июнь, июня, june, jun',
    'iyul, июль, июля, july, jul',
    'avgust, августа, авг, august, aug',
    'sentabr, sentyabr, сентябрь, сентября, сен, сент, september, sept, sep',
    'oktabr, oktyabr, октябрь, октября, окт, october, oct',
    'noyabr, ноябрь, ноября, ноя, нояб, november, nov',
    'dekabr, декабрь, декабря, дек, december, dec',
  ].map((phrases, index) => [index + 1, phrases] as const),
);

const MIN_YEAR = 1970;
const TIME_PATTERN = /[T\s,]+\d{1,2}:\d{2}.*$/;
const YEAR_WORD_PATTERN = /^(?:yil|yili|y|йил|йили|й|года?|г|st|nd|rd|th)$/i;
/** Three numbers with the year last: the only spelling whose order can be unknown. */
const YEAR_LAST_PATTERN = /^(\d{1,2})\s?([./,\s-])\s?(\d{1,2})\s?[./,\s-]\s?(?:\d{4}|\d{2})(?!\d)/;
/** The day that spreadsheet serial numbers count from. */
const SERIAL_EPOCH_MILLISECONDS = Date.UTC(1899, 11, 30);
const MILLISECONDS_PER_DAY = 86_400_000;

function expandYear(yearText: string, today: string): number {
  if (yearText.length !== 2) return Number(yearText);
  const year = 2000 + Number(yearText);
  // A year just ahead is a typing error, to be reported as a future date; further ahead it is last century's.
  return year > Number(today.slice(0, 4)) + 20 ? year - 100 : year;
}

function buildDate(year: number, month: number, day: number): DateResult {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const isReal = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  if (!isReal || year < MIN_YEAR || year > 9999) return 'invalid';
  return { date: instant.toISOString().slice(0, 10), isApproximate: false };
}

/** A year, or a year and month, stands for the middle of that period, but not for a day after `today`. */
function buildApproximateDate(year: number, month: number | null, today: string): DateResult {
  const start = buildDate(year, month ?? 1, 1);
  const middle = month === null ? buildDate(year, 7, 1) : buildDate(year, month, 15);
  if (typeof start === 'string' || typeof middle === 'string') return 'invalid';
  const isCurrentPeriod = start.date <= today && today < middle.date;
  return { date: isCurrentPeriod ? start.date : middle.date, isApproximate: true };
}

function parseSingleNumber(digits: string, today: string): DateResult {
  if (digits.length === 4) return buildApproximateDate(Number(digits), null, today);
  if (digits.length === 8) {
    return buildDate(
      Number(digits.slice(0, 4)),
      Number(digits.slice(4, 6)),
      Number(digits.slice(6)),
    );
  }
  if (digits.length !== 5) return 'invalid';
  const instant = new Date(SERIAL_EPOCH_MILLISECONDS + Number(digits) * MILLISECONDS_PER_DAY);
  return buildDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

function parseWithMonthName(numbers: string[], month: number, today: string): DateResult {
  const [first = '', second] = numbers;
  if (numbers.length > 2) return 'invalid';
  if (second === undefined) return buildApproximateDate(Number(first), month, today);
  return first.length === 4
    ? buildDate(Number(first), month, Number(second))
    : buildDate(expandYear(second, today), month, Number(first));
}

function parseNumbers(numbers: string[], order: DateOrder | null, today: string): DateResult {
  const [first = '', second, third] = numbers;
  if (numbers.length > 3) return 'invalid';
  if (second === undefined) return parseSingleNumber(first, today);
  if (third === undefined) {
    const [year, month] = first.length === 4 ? [first, second] : [second, first];
    return buildApproximateDate(Number(year), Number(month), today);
  }
  if (first.length === 4) return buildDate(Number(first), Number(second), Number(third));

  const year = expandYear(third, today);
  const dayFirst = buildDate(year, Number(second), Number(first));
  const monthFirst = buildDate(year, Number(first), Number(second));
  if (order !== null) return order === 'dayFirst' ? dayFirst : monthFirst;
  if (dayFirst === 'invalid') return monthFirst;
  return monthFirst === 'invalid' || Number(first) === Number(second) ? dayFirst : 'ambiguous';
}

/** Parses one date. With `order` null, a date that reads differently in the two orders is `'ambiguous'`. */
export function parseDateText(text: string, order: DateOrder | null, today: string): DateResult {
  const dateText = text
    .normalize('NFKC')
    .replace(TIME_PATTERN, '')
    .replace(/^(\d{4,5})[.,]0+$|^(\d{5})[.,]\d+$/, '$1$2');
  const numbers = dateText.match(/\d+/g) ?? [];
  const words = (dateText.match(/[^\d\s.,/-]+/g) ?? []).filter(
    (word) => !YEAR_WORD_PATTERN.test(word),
  );
  const [word] = words;
  if (word === undefined) return parseNumbers(numbers, order, today);
  const month = words.length === 1 ? findMonthNumber(word) : undefined;
  return month === undefined ? 'invalid' : parseWithMonthName(numbers, month, today);
}

export interface DateOrderInference {
  /** Null when the column does not settle the order. */
  order: DateOrder | null;
  /** A date whose meaning depends on the order, if the column has one. */
  example: string | null;
}

/** Infers the order from a whole column: a number above 12 is a day, and dotted dates are day first. */
export function inferDateOrder(texts: readonly string[]): DateOrderInference {
  const provenOrders = new Set<DateOrder>();
  let example: string | null = null;
  let isAlwaysDotted = true;
  for (const text of texts) {
    const match = YEAR_LAST_PATTERN.exec(text);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[3])];
    if (first > 12 && second <= 12) provenOrders.add('dayFirst');
    if (second > 12 && first <= 12) provenOrders.add('monthFirst');
    if (first <= 12 && second <= 12 && first !== second) example ??= text;
    isAlwaysDotted &&= match[2] === '.';
  }
  // No locale writes dotted dates month first, so one that looks so is too weak to decide the column.
  if (isAlwaysDotted) return { order: provenOrders.has('monthFirst') ? null : 'dayFirst', example };
  const [provenOrder] = provenOrders;
  return { order: provenOrders.size === 1 && provenOrder ? provenOrder : null, example };
}
