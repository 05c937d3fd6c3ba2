import { useQuery } from '@tanstack/react-query';
import type { EditableItem, ReferenceKind } from '@yaylov/api-client';
import { listEditableItemsOptions } from '@yaylov/api-client/query';
import { matchesSearch } from '@yaylov/common/text';
import { Plus } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import {
  Badge,
  Button,
  CellText,
  type Column,
  createTimeColumn,
  DataTable,
  FilterTabs,
  StateMessage,
  useTableState,
} from '../../components';
import { Page } from '../../layout/Page';
import { SECTIONS } from '../../layout/sections';
import { StatusBadges } from './components/StatusBadges';
import { getLatestContent, listNames } from './content/kinds';
import { listIncompleteLanguages } from './content/translations';

const FILTER_PREDICATES = {
  all: () => true,
  draft: (item: EditableItem) => item.draftContent !== null,
  untranslated: (item: EditableItem) =>
    listIncompleteLanguages(getLatestContent(item) ?? {}).length > 0,
  unreviewed: (item: EditableItem) => !getLatestContent(item)?.reviewedBy,
  retired: (item: EditableItem) => item.status === 'retired',
};
const FILTERS = Object.keys(FILTER_PREDICATES) as (keyof typeof FILTER_PREDICATES)[];

export function ItemListPage({ kind }: { kind: ReferenceKind }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const table = useTableState({ id: 'name', desc: false }, FILTERS);
  const { data, error, refetch } = useQuery(listEditableItemsOptions({ query: { kind } }));
  const { filter, search } = table;
  const { language } = i18n;
  const rows = useMemo(
    () =>
      data?.items
        .filter(FILTER_PREDICATES[filter])
        .filter((item) =>
          matchesSearch(listNames(getLatestContent(item), language).join(' '), search),
        ),
    [data, filter, search, language],
  );
  const getNames = (item: EditableItem) => listNames(getLatestContent(item), language);

  const columns: Column<EditableItem>[] = [
    {
      id: 'name',
      header: t('fields.name'),
      getSortValue: (item) => getNames(item)[0] ?? '',
      renderCell: (item) => {
        const [name, otherName] = getNames(item);
        const link = (
          <Link
            to={`${item.id}?filter=${filter}`}
            className="after:absolute after:inset-0 hover:text-primary"
          >
            {name}
          </Link>
        );
        return <CellText title={link} subtitle={otherName} />;
      },
    },
    {
      id: 'status',
      header: t('columns.status'),
      getSortValue: ({ status }) => status,
      renderCell: (item) => <StatusBadges item={item} />,
    },
    {
      id: 'translation',
      header: t('columns.translation'),
      renderCell: (item) => {
        const suffixes = listIncompleteLanguages(getLatestContent(item) ?? {});
        if (suffixes.length === 0) {
          return <span className="text-muted">{t('items.translated')}</span>;
        }
        return suffixes.map((suffix) => (
          <Badge key={suffix} tone="warning">
            {t(`items.incomplete${suffix}`)}
          </Badge>
        ));
      },
    },
    {
      id: 'reviewer',
      header: t('fields.reviewedBy'),
      renderCell: (item) =>
        getLatestContent(item)?.reviewedBy ?? (
          <span className="text-muted">{t('items.unreviewed')}</span>
        ),
    },
    createTimeColumn(t('columns.updatedAt'), ({ updatedAt }) => updatedAt),
  ];

  const addButton = (
    <Button
      variant="primary"
      icon={Plus}
      onClick={() => void navigate(`${crypto.randomUUID()}?new`)}
    >
      {t(`items.new.${kind}`)}
    </Button>
  );
  const emptyAction =
    filter === 'all' ? (
      addButton
    ) : (
      <Button onClick={() => table.setFilter('all')}>{t('items.showAll')}</Button>
    );

  return (
    <Page
      title={t(`pages.${kind}.title`)}
      subtitle={t(`pages.${kind}.subtitle`)}
      actions={addButton}
    >
      <DataTable
        columns={columns}
        source={{ rows, error, refetch }}
        controls={table}
        filters={
          <FilterTabs
            label={t('table.filter')}
            values={FILTERS}
            value={filter}
            getLabel={(value) => t(`items.filters.${value}`)}
            onChange={table.setFilter}
          />
        }
        emptyState={
          <StateMessage
            icon={SECTIONS[kind].icon}
            title={t('table.emptyTitle')}
            message={t(`items.empty.${filter}`)}
            action={emptyAction}
          />
        }
      />
    </Page>
  );
}
