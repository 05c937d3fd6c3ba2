import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';

interface ShowMore {
  shownCount: number;
  /** Renders nothing once all `rowCount` rows are shown. */
  renderShowMoreButton: (rowCount: number) => ReactNode;
}

/** Pages a list that is inside a scrolling screen, where it cannot be virtualized. */
export function useShowMore(pageSize: number): ShowMore {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(pageSize);
  return {
    shownCount,
    renderShowMoreButton: (rowCount) =>
      rowCount > shownCount && (
        <Button
          isCompact
          variant="text"
          label={t('actions.showMore')}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      ),
  };
}
