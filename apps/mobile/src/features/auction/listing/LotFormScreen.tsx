import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadedScreen, Screen } from '../../../components';
import { useAddAnimalAction, useHeadCount } from '../../farm';
import { LotForm, type LotFormProps } from './LotForm';

export function LotFormScreen({ route }: StaticScreenProps<LotFormProps>): ReactNode {
  const { t } = useTranslation('auction');
  const addAnimalAction = useAddAnimalAction();
  const headCountQuery = useHeadCount();
  return (
    <LoadedScreen title={t('form.title')} query={headCountQuery}>
      {(headCount) =>
        headCount > 0 ? (
          <LotForm {...route.params} />
        ) : (
          <Screen title={t('form.title')}>
            <EmptyState
              picture="cow"
              title={t('form.noAnimals.title')}
              message={t('form.noAnimals.message')}
              action={addAnimalAction}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
