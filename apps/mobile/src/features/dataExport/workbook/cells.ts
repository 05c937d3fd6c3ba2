import type { Cell } from 'write-excel-file/universal-single-thread';

import type { CalendarDate } from '../../../text';

/** The Text format keeps `0042` and `=1+1` as typed, also when the cell is edited later. */
export function toTextCell(text: string | null | undefined): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

/** A spreadsheet date has no time zone, and the library reads the `Date` in UTC. */
export function toDateCell(date: CalendarDate | null): Cell {
  return date ? { type: Date, value: new Date(`${date}T00:00:00Z`), format: 'dd.mm.yyyy' } : null;
}
