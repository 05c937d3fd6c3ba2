import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../../app.json';
import { Column, ListCard, Screen, SectionLabel, Text } from '../../../components';
import { LanguageRow, ProfileCard, SignOutButton } from '../../account';
import { DealCountsRow } from '../../auction';
import { AccountDeletionRow } from '../../accountDeletion';
import { DataExportRow } from '../../dataExport';
import { VaccinationReminderSwitch } from '../../health';
import { BlockedUsersRow } from '../../moderation';
import { NotificationSettingsRow } from '../../notifications';
import { PrivacyRow } from '../../privacy';
import { ShopRow } from '../../sellerConsole';
import { SyncStatusRow } from '../../syncStatus';
import { VetSettingsRow } from '../../vetConsole';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ProfileCard />
      <ListCard>
        <DealCountsRow />
        <ShopRow />
        <VetSettingsRow />
      </ListCard>

      <SectionLabel title={t('sections.app')} />
      <ListCard>
        <LanguageRow />
        <NotificationSettingsRow />
        <VaccinationReminderSwitch />
        <BlockedUsersRow />
      </ListCard>

      <SectionLabel title={t('sections.data')} />
      <ListCard>
        <SyncStatusRow />
        <DataExportRow />
        <PrivacyRow />
        <AccountDeletionRow />
      </ListCard>

      <SignOutButton />
      <Column gap="xxs">
        <Text variant="caption" align="center">
          {t('version', { version: appConfig.expo.version })}
        </Text>
        <Text variant="caption" align="center">
          {t('credits')}
        </Text>
      </Column>
    </Screen>
  );
}
