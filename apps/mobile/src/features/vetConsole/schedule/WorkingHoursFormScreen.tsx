import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOwnScheduleOptions } from '@yaylov/api-client/query';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ChoiceField,
  Column,
  FormCard,
  FormScreen,
  LoadedScreen,
  Row,
  TimeField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas, i18n } from '../../../i18n';
import { useSaveSchedule } from './hooks';
import {
  countSlots,
  findOverlap,
  formatTimeRange,
  getHoursKey,
  groupPeriods,
  WEEKDAYS,
  type WorkingHours,
} from './periods';
import { WeekdaysField } from './WeekdaysField';

const SLOT_MINUTES = [15, 30, 45, 60, 90, 120];

const DEFAULT_HOURS: WorkingHours = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
  slotMinutes: 60,
};

function createSchema(otherHours: WorkingHours[]) {
  const t = i18n.getFixedT(null, 'vetConsole');
  return z
    .object({
      weekdays: z.array(z.literal(WEEKDAYS)).min(1, { error: () => t('schedule.daysRequired') }),
      startTime: fieldSchemas.time(),
      endTime: fieldSchemas.time(),
      slotMinutes: z.number(),
    })
    .superRefine((hours, context) => {
      const overlap = findOverlap(hours, otherHours);
      if (countSlots(hours) === 0) {
        context.addIssue({
          code: 'custom',
          path: ['slotMinutes'],
          message: t('schedule.tooShort'),
        });
      } else if (overlap) {
        const weekday = i18n.t(`vets:weekdays.${overlap.weekday}`);
        const message = t('schedule.overlap', { weekday, time: formatTimeRange(overlap.other) });
        context.addIssue({ code: 'custom', path: ['weekdays'], message });
      }
    });
}

interface WorkingHoursFormProps {
  schedule: WorkingHours[];
  hoursKey?: string;
}

function WorkingHoursForm({ schedule, hoursKey }: WorkingHoursFormProps): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const save = useSaveSchedule();
  const [editedHours] = useState(schedule.find((hours) => getHoursKey(hours) === hoursKey));
  const otherHours = schedule.filter((hours) => getHoursKey(hours) !== hoursKey);
  const form = useZodForm(createSchema(otherHours), editedHours ?? DEFAULT_HOURS);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  async function saveHours(hours: WorkingHours) {
    await save.mutateAsync([...otherHours, hours]);
    toast.show(t('common:saved'));
    navigation.goBack();
  }

  async function deleteHours() {
    await save.mutateAsync(otherHours);
    toast.show(t('common:deleted'), { onUndo: () => save.mutateAsync(schedule) });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('schedule.title')} form={form} onSubmit={saveHours}>
      <FormCard>
        <WeekdaysField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <TimeField control={control} name="startTime" label={t('schedule.start')} />
          </Column>
          <Column isFlexible>
            <TimeField control={control} name="endTime" label={t('schedule.end')} />
          </Column>
        </Row>
        <ChoiceField
          control={control}
          name="slotMinutes"
          label={t('schedule.slotLength')}
          options={SLOT_MINUTES.map((minutes) => ({
            value: minutes,
            label: t('schedule.minutes', { minutes }),
          }))}
        />
      </FormCard>
      {editedHours && (
        <Button
          variant="dangerOutline"
          label={t('common:actions.delete')}
          isDisabled={save.isPending}
          onPress={() => void deleteHours().catch(toast.showError)}
        />
      )}
    </FormScreen>
  );
}

export function WorkingHoursFormScreen({
  route,
}: StaticScreenProps<{ hoursKey?: string }>): ReactNode {
  const { t } = useTranslation('vetConsole');
  const query = useQuery(getOwnScheduleOptions());
  return (
    <LoadedScreen title={t('schedule.title')} query={query}>
      {({ periods }) => (
        <WorkingHoursForm schedule={groupPeriods(periods)} hoursKey={route.params.hoursKey} />
      )}
    </LoadedScreen>
  );
}
