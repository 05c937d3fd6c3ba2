import type { SlotResponse } from '@yaylov/api-client';
import { useState } from 'react';

import type { CalendarDate } from '../../../text';
import { getStartDate } from './rules';

export interface SlotDay {
  /** The days that have a slot. */
  dates: CalendarDate[];
  /** The chosen day while it has a slot, otherwise the first. Undefined without slots. */
  date: CalendarDate | undefined;
  daySlots: SlotResponse[];
  setDate: (date: CalendarDate) => void;
}

/** Holds the choice of one day among `slots`, which are in time order. */
export function useSlotDay(slots: readonly SlotResponse[]): SlotDay {
  const [chosenDate, setDate] = useState<CalendarDate | null>(null);
  const dates = [...new Set(slots.map(getStartDate))];
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0];
  return { dates, date, daySlots: slots.filter((slot) => getStartDate(slot) === date), setDate };
}
