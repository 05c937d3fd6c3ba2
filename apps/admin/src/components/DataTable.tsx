import {
  createPaginatedRowModel,
  createSortedRowModel,
  rowPaginationFeature,
  rowSortingFeature,
  sortFn_alphanumeric,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import { ArrowDown, ArrowUp, ChevronsUpDown, SearchX } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorState, StateMessage } from './StateMessage';
import { PAGE_SIZE, Pager, SearchBox } from './TableControls';
import type { RowSource, TableControls } from './useTableState';

const SKELETON_ROW_COUNT = 6;
const NO_ROWS: never[] = [];

const features = tableFeatures({
  rowSortingFeature,
  rowPaginationFeature,
  sortedRowModel: createSortedRowModel(),
  paginatedRowModel: createPaginatedRowModel(),
});

export interface Column<Row> {
  id: string;
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. A server list sorts by its time column only. */
  getSortValue?: (row: Row) => string;
  /** Holds the row's button: narrow, right-aligned, its header for screen readers only. */
  isAction?: boolean;
}

interface DataTableProps<Row> {
  columns: Column<Row>[];
  source: RowSource<Row>;
  controls: TableControls;
  filters?: ReactNode;
  emptyState: ReactNode;
}

function HeaderCell<Row>({
  column,
  controls,
}: {
  column: Column<Row>;
  controls: TableControls;
}): ReactNode {
  const isSorted = controls.sort.id === column.id;
  const direction = controls.sort.desc ? 'descending' : 'ascending';
  const SortIcon = isSorted
    ? { ascending: ArrowUp, descending: ArrowDown }[direction]
    : ChevronsUpDown;
  return (
    <th
      scope="col"
      aria-sort={isSorted ? direction : undefined}
      className="h-10 px-5 font-semibold whitespace-nowrap"
    >
      {column.getSortValue ? (
        <button
          type="button"
          onClick={() => controls.setSort({ id: column.id, desc: isSorted && !controls.sort.desc })}
          className="flex h-10 items-center gap-1.5 hover:text-ink"
        >
          {column.header}
          <SortIcon size={14} className={isSorted ? 'text-primary' : ''} />
        </button>
      ) : (
        <span className={column.isAction ? 'sr-only' : ''}>{column.header}</span>
      )}
    </th>
  );
}

function SkeletonRows({ columnCount }: { columnCount: number }): ReactNode {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <tr key={rowIndex}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <td key={columnIndex} className="h-16 px-5">
          <div className={`skeleton h-4 ${(rowIndex + columnIndex) % 2 ? 'w-3/5' : 'w-4/5'}`} />
        </td>
      ))}
    </tr>
  ));
}

export function DataTable<Row extends object>({
  columns,
  source,
  controls,
  filters,
  emptyState,
}: DataTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const { rows = NO_ROWS, error, server } = source;
  const isFirstLoad = !source.rows && !error;
  // A decision may remove the only row of the last page.
  const pageIndex = Math.min(
    controls.pageIndex,
    Math.max(0, Math.ceil(rows.length / PAGE_SIZE) - 1),
  );
  const state = useMemo(
    () => ({ sorting: [controls.sort], pagination: { pageIndex, pageSize: PAGE_SIZE } }),
    [controls.sort, pageIndex],
  );
  const table = useTable({
    features,
    data: rows,
    columns: columns.map(({ id, getSortValue }) => ({
      id,
      accessorFn: getSortValue,
      sortFn: sortFn_alphanumeric,
    })),
    state,
    manualSorting: server !== undefined,
    autoResetPageIndex: false,
  });

  async function openPage(nextPageIndex: number): Promise<void> {
    if (nextPageIndex * PAGE_SIZE >= rows.length) await server?.fetchMore();
    controls.setPageIndex(nextPageIndex);
  }

  function renderContent(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={source.refetch} />;
    if (!isFirstLoad && rows.length === 0) {
      if (controls.search.trim() === '') return emptyState;
      const action = (
        <Button onClick={() => controls.setSearch('')}>{t('table.clearSearch')}</Button>
      );
      return (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title={t('table.noResultsTitle')}
          message={t('table.noResultsMessage')}
          action={action}
        />
      );
    }
    return (
      <>
        <div className="relative overflow-x-auto">
          <table
            aria-busy={isFirstLoad}
            className={`w-full min-w-3xl text-left ${server?.isLoading ? 'opacity-60' : ''}`}
          >
            <thead className="border-b border-border bg-subtle text-xs text-muted">
              <tr>
                {columns.map((column) => (
                  <HeaderCell key={column.id} column={column} controls={controls} />
                ))}
              </tr>
            </thead>
            <tbody className="divide-y divide-border text-body">
              {isFirstLoad && <SkeletonRows columnCount={columns.length} />}
              {table.getRowModel().rows.map((row) => (
                <tr key={row.id} className="relative hover:bg-subtle">
                  {columns.map((column) => (
                    <td
                      key={column.id}
                      className={`max-w-sm py-3 ${column.isAction ? 'w-px pr-3 text-right' : 'px-5'}`}
                    >
                      {column.renderCell(row.original)}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
        {!isFirstLoad && (
          <Pager
            pageIndex={pageIndex}
            loadedRowCount={rows.length}
            hasMore={server?.hasMore ?? false}
            onChange={(index) => void openPage(index)}
          />
        )}
      </>
    );
  }

  return (
    <div className="card overflow-hidden">
      <div className="flex flex-wrap items-center justify-between gap-3 border-b border-border px-5 py-4">
        <SearchBox value={controls.search} onChange={controls.setSearch} />
        {filters}
      </div>
      {renderContent()}
    </div>
  );
}
