import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type Column,
  DataTable,
  type RowSource,
  StateMessage,
  type TableControls,
} from '../../components';
import { Page } from '../../layout/Page';
import { type SectionName, SECTIONS } from '../../layout/sections';

export interface RowDialogProps<Row> {
  row: Row;
  onClose: () => void;
}

interface QueuePageProps<Row> {
  section: SectionName;
  columns: Column<Row>[];
  source: RowSource<Row>;
  controls: TableControls;
  filters?: ReactNode;
  emptyMessage: string;
  /** Adds a button to each row that opens this dialog. */
  RowDialog?: ComponentType<RowDialogProps<Row>>;
}

export function QueuePage<Row extends object>({
  section,
  columns,
  emptyMessage,
  RowDialog,
  ...tableProps
}: QueuePageProps<Row>): ReactNode {
  const { t } = useTranslation();
  // A copy, so that a refetch never changes the facts on which the admin is deciding.
  const [openRow, setOpenRow] = useState<Row | null>(null);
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
        {...tableProps}
        columns={RowDialog ? [...columns, actionColumn] : columns}
        emptyState={
          <StateMessage
            icon={SECTIONS[section].icon}
            title={t('table.emptyTitle')}
            message={emptyMessage}
          />
        }
      />
      {RowDialog && openRow && <RowDialog row={openRow} onClose={() => setOpenRow(null)} />}
    </Page>
  );
}
