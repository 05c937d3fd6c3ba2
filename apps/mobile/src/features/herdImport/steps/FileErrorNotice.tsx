import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { HerdFileError } from '../parser';

export function FileErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('herdImport');
  if (error === null) return null;
  const message =
    error instanceof HerdFileError
      ? t(`fileErrors.${error.reason}`, { rowNumber: error.rowNumber })
      : getErrorMessage(error);
  return <Notice isAlert tone="danger" title={t('pick.failed')} message={message} />;
}
