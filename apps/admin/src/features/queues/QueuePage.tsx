import type { QueryKey } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type Column,
  DataTable,
  type ListOptions,
  type ListParams,
  NEWEST_FIRST,
  OLDEST_FIRST,
  StateMessage,
  useServerRows,
  useTableState,
} from '../../components';
import type { Catalogue } from '../../i18n';
import { Page } from '../../layout/Page';
import { type SectionName, SECTIONS } from '../../layout/sections';
import type { FilterControlProps } from './filterControls';

export interface RowDialogProps<Row> {
  row: Row;
  onClose: () => void;
}

interface QueuePageProps<Row, Filter, Key extends QueryKey, PageParam> {
  section: SectionName & keyof Catalogue['queues']['empty'];
  columns: Column<Row>[];
  isNewestFirst?: boolean;
  /** The first of `values` is the default. */
  filter?: { values: readonly Filter[]; Control: ComponentType<FilterControlProps<Filter>> };
  getListOptions: (params: ListParams, filter: Filter) => ListOptions<Row, Key, PageParam>;
  /** Adds a button to each row that opens this dialog. */
  RowDialog?: ComponentType<RowDialogProps<Row>>;
}

/** A list that the server searches, filters, sorts by time and pages. */
export function QueuePage<
  Row extends object,
  Filter extends string,
  Key extends QueryKey,
  PageParam,
>({
  section,
  columns,
  isNewestFirst = false,
  filter,
  getListOptions,
  RowDialog,
}: QueuePageProps<Row, Filter, Key, PageParam>): ReactNode {
  const { t } = useTranslation();
  const table = useTableState(isNewestFirst ? NEWEST_FIRST : OLDEST_FIRST, filter?.values);
  const source = useServerRows(getListOptions(table.listParams, table.filter));
  // A copy, so that a refetch never changes the facts on which the admin is deciding.
  const [openRow, setOpenRow] = useState<Row | null>(null);
  const isDefaultFilter = table.filter === filter?.values[0];
  const actionColumn: Column<Row> = {
    id: 'action',
    header: t('actions.open'),
    isAction: true,
    renderCell: (row) => (
      <Button
        variant="plain"
        className="after:absolute after:inset-0"
        onClick={() => setOpenRow(row)}
      >
        {t('actions.open')}
      </Button>
    ),
  };
  return (
    <Page title={t(`pages.${section}.title`)} subtitle={t(`pages.${section}.subtitle`)}>
      <DataTable
        columns={RowDialog ? [...columns, actionColumn] : columns}
        source={source}
        controls={table}
        filters={
          filter && (
            <filter.Control
              values={filter.values}
              value={table.filter}
              onChange={table.setFilter}
            />
          )
        }
        emptyState={
          <StateMessage
            icon={SECTIONS[section].icon}
            title={t('table.emptyTitle')}
            message={t(`queues.empty.${isDefaultFilter ? section : 'history'}`)}
          />
        }
      />
      {RowDialog && openRow && <RowDialog row={openRow} onClose={() => setOpenRow(null)} />}
    </Page>
  );
}
