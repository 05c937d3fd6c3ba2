import type { AccountSummary } from '@yaylov/api-client';
import type { TFunction } from 'i18next';

import { AccountLabel, type Column } from '../../components';

export function formatRegion(t: TFunction, { region }: AccountSummary): string {
  return region ? t(`regions.${region}`) : '';
}

/** The name and the region of the row's account. */
export function createAccountColumns(t: TFunction): Column<{ account: AccountSummary }>[] {
  return [
    {
      id: 'account',
      header: t('columns.account'),
      renderCell: ({ account }) => <AccountLabel account={account} />,
    },
    {
      id: 'region',
      header: t('columns.region'),
      renderCell: ({ account }) => formatRegion(t, account),
    },
  ];
}
