import { formatDateTime } from '../i18n';
import type { Column } from './DataTable';

const TIME_COLUMN_ID = 'time';

/** The column by which a server list is sorted. */
export function createTimeColumn<Row>(
  header: string,
  getInstant: (row: Row) => string,
): Column<Row> {
  return {
    id: TIME_COLUMN_ID,
    header,
    getSortValue: getInstant,
    renderCell: (row) => (
      <time
        dateTime={getInstant(row)}
        className="text-[13px] whitespace-nowrap text-muted tabular-nums"
      >
        {formatDateTime(getInstant(row))}
      </time>
    ),
  };
}

export const OLDEST_FIRST = { id: TIME_COLUMN_ID, desc: false };
export const NEWEST_FIRST = { id: TIME_COLUMN_ID, desc: true };
