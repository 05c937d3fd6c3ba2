import { useQuery } from '@tanstack/react-query';
import type { EditableItem, ReferenceKind } from '@yaylov/api-client';
import { getEditableItemOptions } from '@yaylov/api-client/query';
import { getErrorReason } from '@yaylov/common/http';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams, useSearchParams } from 'react-router';

import { ErrorState } from '../../components';
import { Page } from '../../layout/Page';
import { SECTIONS } from '../../layout/sections';
import { ItemEditor } from './ItemEditor';

function createUnsavedItem(id: string, kind: ReferenceKind): EditableItem {
  return {
    id,
    kind,
    status: 'draft',
    version: 0,
    publishedContent: null,
    draftContent: null,
    updatedAt: '',
  };
}

function ItemLoader({ id, kind }: { id: string; kind: ReferenceKind }): ReactNode {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  // A new item has its final URL from the start, so reloading after a save finds it.
  const isNew = searchParams.has('new');
  const listPath = `${SECTIONS[kind].path}?filter=${searchParams.get('filter') ?? 'all'}`;
  const [item, setItem] = useState<EditableItem>();
  // Loaded once, and never from the cache: the editor keeps its own copy from then on.
  const query = useQuery({
    ...getEditableItemOptions({ path: { id } }),
    gcTime: 0,
    enabled: !item,
  });
  const isUnsaved = isNew && getErrorReason(query.error) === 'not_found';
  const loadedItem = isUnsaved ? createUnsavedItem(id, kind) : query.data;
  if (!item && loadedItem) setItem(loadedItem);

  if (item) return <ItemEditor initialItem={item} listPath={listPath} />;
  return (
    <Page title={t(`pages.${kind}.title`)} backPath={listPath}>
      {query.error ? (
        <div className="card">
          <ErrorState error={query.error} onRetry={query.refetch} />
        </div>
      ) : (
        <div
          role="status"
          aria-label={t('states.loading')}
          className="card grid grid-cols-2 gap-6 p-6"
        >
          {Array.from({ length: 8 }, (_, index) => (
            <div key={index} className="skeleton h-14" />
          ))}
        </div>
      )}
    </Page>
  );
}

export function EditorPage({ kind }: { kind: ReferenceKind }): ReactNode {
  const { id = '' } = useParams();
  return <ItemLoader key={id} id={id} kind={kind} />;
}
