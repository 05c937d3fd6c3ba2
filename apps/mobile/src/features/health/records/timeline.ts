import type { HealthRecordType } from '../../../database';
import type { CalendarDate } from '../../../text';

/** Both shapes fit the phone's rows and the API's history of another person's animal. */
export interface TimelineRecord {
  id: string;
  type: HealthRecordType;
  date: CalendarDate;
  diagnosis?: string | null;
  medicationId?: string | null;
  medicationName?: string | null;
  doseMl?: number | null;
  confirmedByVetId?: string | null;
}

export interface TimelineVaccination {
  id: string;
  vaccine: string;
  templateId?: string | null;
  dueDate: CalendarDate;
  doneDate?: CalendarDate | null;
  confirmedByVetId?: string | null;
}

export interface TimelineEntry extends TimelineRecord {
  /** The table that `id` belongs to. A given vaccination has the vaccine as its `diagnosis`. */
  entityType: 'healthRecord' | 'vaccination';
  templateId?: string | null;
}

/** Merges records with the given vaccinations, newest first. Entries of one day keep their order. */
export function buildTimeline(
  records: readonly TimelineRecord[],
  vaccinations: readonly TimelineVaccination[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = records.map((record) => ({
    ...record,
    entityType: 'healthRecord',
  }));
  for (const { id, vaccine, templateId, doneDate, confirmedByVetId } of vaccinations) {
    if (!doneDate) continue;
    entries.push({
      entityType: 'vaccination',
      type: 'vaccination',
      id,
      date: doneDate,
      diagnosis: vaccine,
      templateId,
      confirmedByVetId,
    });
  }
  return entries.sort((first, second) => {
    if (first.date === second.date) return 0;
    return first.date > second.date ? -1 : 1;
  });
}
