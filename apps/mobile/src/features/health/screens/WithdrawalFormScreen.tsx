import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormCard,
  FormScreen,
  LoadedScreen,
  Text,
  useToast,
  useZodForm,
} from '../../../components';
import type { HealthRecord } from '../../../database';
import { useFormat } from '../../../i18n';
import { useStore } from '../../../sync';
import { joinDetails, type Species } from '../../farm';
import { WithdrawalFields } from '../forms/WithdrawalFields';
import { getWithdrawalValues, withdrawalSchema } from '../forms/withdrawalSchema';
import { useHealthRecord } from '../hooks';
import { useHealthText } from '../useHealthText';
import { getApplicableProducts, getStoredPeriods } from '../withdrawal/rules';

/** `recordIds` are the records of one treatment, which have the same periods. */
type Props = StaticScreenProps<{ recordIds: string[]; species: Species }>;
type Params = Props['route']['params'];

function WithdrawalForm({ record, recordIds, species }: Params & { record: HealthRecord }) {
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const toast = useToast();
  const { getMedicationName, getHeadCount } = useHealthText();
  const form = useZodForm(withdrawalSchema, getWithdrawalValues(record));

  async function savePeriods(output: z.output<typeof withdrawalSchema>) {
    const fields = { ...output, ...getStoredPeriods(output, species) };
    const edits = recordIds.map((id) => ({ id, fields }));
    await store.write((writer) => writer.updateMany('healthRecord', edits));
    toast.show(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={getMedicationName(record) ?? t('withdrawal.title')}
        subtitle={joinDetails([format.date(record.date), getHeadCount(recordIds.length)])}
        form={form}
        onSubmit={savePeriods}
      >
        <FormCard title={t('withdrawal.title')}>
          <Text variant="caption">{t('withdrawal.checkBottle')}</Text>
          <WithdrawalFields
            products={getApplicableProducts({ species })}
            firstDoseDate={record.date}
          />
        </FormCard>
      </FormScreen>
    </FormProvider>
  );
}

/** Corrects the periods of one treatment from the bottle, for all its animals at once. */
export function WithdrawalFormScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('withdrawal.title')} query={useHealthRecord(params.recordIds[0] ?? '')}>
      {(record) => <WithdrawalForm record={record} {...params} />}
    </LoadedScreen>
  );
}
