import { ChevronLeft, ChevronRight, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export const PAGE_SIZE = 15;
const MAX_SEARCH_LENGTH = 100;

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="relative w-64 max-w-full">
      <Search size={16} className="absolute top-3 left-3 text-muted" />
      <input
        type="search"
        aria-label={t('table.search')}
        placeholder={t('table.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="control pl-9"
      />
    </div>
  );
}

interface PagerProps {
  pageIndex: number;
  loadedRowCount: number;
  hasMore: boolean;
  onChange: (pageIndex: number) => void;
}

export function Pager({ pageIndex, loadedRowCount, hasMore, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  const lastRowNumber = Math.min((pageIndex + 1) * PAGE_SIZE, loadedRowCount);
  const range = {
    first: pageIndex * PAGE_SIZE + 1,
    last: lastRowNumber,
    total: `${loadedRowCount}${hasMore ? '+' : ''}`,
  };
  return (
    <div className="flex items-center gap-2 border-t border-border px-5 py-3">
      <p className="mr-auto text-[13px] text-muted">{t('table.range', range)}</p>
      {(hasMore || loadedRowCount > PAGE_SIZE) && (
        <>
          <Button
            icon={ChevronLeft}
            aria-label={t('table.previousPage')}
            disabled={pageIndex === 0}
            onClick={() => onChange(pageIndex - 1)}
          />
          <Button
            icon={ChevronRight}
            aria-label={t('table.nextPage')}
            disabled={lastRowNumber === loadedRowCount && !hasMore}
            onClick={() => onChange(pageIndex + 1)}
          />
        </>
      )}
    </div>
  );
}
