import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationCategory } from '@yaylov/api-client';
import {
  getNotificationSettingsOptions,
  getNotificationSettingsQueryKey,
  updateNotificationCategoryMutation,
} from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, QueryView, Screen, SwitchRow, Text, useToast } from '../../../components';
import { PermissionNotice } from '../components/PermissionNotice';
import { getSubject } from '../subjects';

/** Each category with the subject whose icon it shares. */
const CATEGORIES = [
  ['messages', 'conversation'],
  ['bookings', 'booking'],
  ['orders', 'order'],
  ['auction', 'lot'],
  ['account', 'vet_profile'],
] as const;

interface CategorySwitchProps {
  category: NotificationCategory;
  subjectType: string;
  isEnabled: boolean;
}

function CategorySwitch({ category, subjectType, isEnabled }: CategorySwitchProps): ReactNode {
  const { t } = useTranslation('notifications');
  const toast = useToast();
  const queryClient = useQueryClient();
  const { icon, tone } = getSubject(subjectType);
  const update = useMutation({
    ...updateNotificationCategoryMutation(),
    // One at a time, so that the last response holds every change.
    scope: { id: 'notificationSettings' },
    onSuccess: (settings) => queryClient.setQueryData(getNotificationSettingsQueryKey(), settings),
    onError: toast.showError,
  });
  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`categories.${category}.title`)}
      subtitle={t(`categories.${category}.description`)}
      isOn={update.isPending ? update.variables.body.isEnabled : isEnabled}
      onChange={(isOn) => update.mutate({ path: { category }, body: { isEnabled: isOn } })}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useQuery(getNotificationSettingsOptions());
  return (
    <Screen title={t('title')}>
      <PermissionNotice />
      <QueryView query={query}>
        {({ mutedCategories }) => (
          <>
            <ListCard>
              {CATEGORIES.map(([category, subjectType]) => (
                <CategorySwitch
                  key={category}
                  category={category}
                  subjectType={subjectType}
                  isEnabled={!mutedCategories.includes(category)}
                />
              ))}
            </ListCard>
            <Text variant="caption">{t('settingsNote')}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
