import { lightFormat } from 'date-fns/lightFormat';

import {
  type CalendarDate,
  countDaysBetween,
  countMonthsBetween,
  formatFixed,
  formatNumber,
  formatPhone,
  isCalendarDate,
  NO_BREAK_SPACE,
  toCalendarDate,
  toLocalDate,
} from '../text';
import { i18n } from './instance';
import { type Locale, LOCALE_DEFINITIONS, type LocalizedFields, pickLocalizedText } from './locale';
import type { uz } from './locales/uz';

export type Unit = keyof typeof uz.common.units;

/** A calendar date, an ISO 8601 instant or a `Date`. Instants are shown in the phone's time zone. */
type DateInput = string | Date;

export interface Formatter {
  /** `2,5` */
  number: (value: number, maxFractionDigits?: number) => string;
  /** `42,0` */
  fixed: (value: number, fractionDigits: number) => string;
  /** `420 kg` */
  quantity: (value: number, unit: Unit, maxFractionDigits?: number) => string;
  /** `5 100 000 soʻm` */
  money: (amountUzs: number) => string;
  /** `11-yanvar`; the year is added when it is not the current one. */
  date: (input: DateInput, options?: { hasYear?: boolean }) => string;
  /** `11.01.2027` */
  numericDate: (input: DateInput) => string;
  /** Today, tomorrow, yesterday or the date. */
  relativeDate: (input: DateInput) => string;
  /** `10:00` */
  time: (input: DateInput) => string;
  /** `Ertaga, 10:00` or `14-yanvar, 10:00` */
  dateTime: (input: DateInput) => string;
  /** `Yanvar 2027` */
  month: (input: DateInput) => string;
  /** `yan` */
  shortMonth: (input: DateInput) => string;
  /** `Du` */
  weekday: (input: DateInput) => string;
  /** Days in the first month, months until two years, then years. */
  age: (birthDate: CalendarDate, onDate?: CalendarDate) => string;
  /** `0:47`, `2 soat 5 daq`, `19 soat` or `2 kun 3 soat` */
  countdown: (remainingMs: number) => string;
  /** `+998 90 123 45 67` */
  phone: (phone: string) => string;
  /** `localized(medication, 'name')` reads `nameUz` or `nameRu`. */
  localized: <Field extends string>(item: LocalizedFields<NoInfer<Field>>, field: Field) => string;
}

function toDate(input: DateInput): Date {
  return typeof input === 'string' && isCalendarDate(input) ? toLocalDate(input) : new Date(input);
}

export function formatNumericDate(input: DateInput): string {
  return lightFormat(toDate(input), 'dd.MM.yyyy');
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Uses no `Intl`: its Uzbek data differs between Android versions and is missing on some. */
export function createFormatter(locale: Locale, getNow: () => Date): Formatter {
  const t = i18n.getFixedT(locale, 'common');
  const { dates } = LOCALE_DEFINITIONS[locale].catalogue.common;

  const getToday = () => toCalendarDate(getNow());

  const formatQuantity = (value: number, unit: Unit, maxFractionDigits = 2) =>
    `${formatNumber(value, maxFractionDigits)}${NO_BREAK_SPACE}${t(`units.${unit}`)}`;

  const formatTime = (input: DateInput) => lightFormat(toDate(input), 'HH:mm');

  function formatDate(input: DateInput, { hasYear = false } = {}): string {
    const date = toDate(input);
    const year = date.getFullYear();
    const values = { day: date.getDate(), month: dates.monthsInDate[date.getMonth()], year };
    const isYearShown = hasYear || year !== getNow().getFullYear();
    return isYearShown ? t('dates.dayMonthYear', values) : t('dates.dayMonth', values);
  }

  function formatRelativeDate(input: DateInput): string {
    const dayOffset = countDaysBetween(getToday(), toCalendarDate(toDate(input)));
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    if (dayOffset === -1) return t('dates.yesterday');
    return formatDate(input);
  }

  function formatAge(birthDate: CalendarDate, onDate = getToday()): string {
    const monthCount = countMonthsBetween(birthDate, onDate);
    if (monthCount >= 24) return t('age.years', { count: Math.floor(monthCount / 12) });
    if (monthCount >= 1) return t('age.months', { count: monthCount });
    return t('age.days', { count: Math.max(0, countDaysBetween(birthDate, onDate)) });
  }

  /** Hours are named, because `19:57:51` reads as a time of day. */
  function formatCountdown(remainingMs: number): string {
    const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (hours === 0) return `${minutes}:${padTwoDigits(seconds % 60)}`;
    const [major, minor] =
      days > 0
        ? ([
            { unit: 'days', value: days },
            { unit: 'hours', value: hours % 24 },
          ] as const)
        : ([
            { unit: 'hours', value: hours },
            { unit: 'minutes', value: minutes % 60 },
          ] as const);
    const parts = minor.value > 0 && major.value < 10 ? [major, minor] : [major];
    return parts.map(({ unit, value }) => t(`dates.remaining.${unit}`, { value })).join(' ');
  }

  return {
    number: formatNumber,
    fixed: formatFixed,
    quantity: formatQuantity,
    money: (amountUzs) => formatQuantity(amountUzs, 'uzs', 0),
    date: formatDate,
    numericDate: formatNumericDate,
    relativeDate: formatRelativeDate,
    time: formatTime,
    dateTime: (input) => `${formatRelativeDate(input)}, ${formatTime(input)}`,
    month: (input) =>
      `${dates.months[toDate(input).getMonth()] ?? ''} ${toDate(input).getFullYear()}`,
    shortMonth: (input) => dates.monthsShort[toDate(input).getMonth()] ?? '',
    weekday: (input) => dates.weekdaysShort[toDate(input).getDay()] ?? '',
    age: formatAge,
    countdown: formatCountdown,
    phone: formatPhone,
    localized: (item, field) => pickLocalizedText(item, field, locale),
  };
}
