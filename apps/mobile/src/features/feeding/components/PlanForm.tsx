import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormCard,
  FormScreen,
  SelectSheet,
  Text,
  TextField,
  useField,
  useToast,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useStore } from '../../../sync';
import { type AnimalTarget, joinDetails, TargetPickerField, useAnimals } from '../../farm';
import { getMemberFilter, getTargetName, useCurrentPlans, useFeedName } from '../hooks';
import {
  getItemValues,
  listMeasuredItems,
  MAX_ITEM_COUNT,
  type PlanOutput,
  planSchema,
} from '../planSchema';
import type { CurrentPlan } from '../queries';
import { calculateTotals, countHeads, KG_FRACTION_DIGITS } from '../totals';
import { createPlan, updatePlan } from '../writes';
import { FeedItemCard } from './FeedItemCard';
import { NutritionCard } from './PlanSummary';

interface PlanFormProps {
  /** The plan to edit. */
  plan?: CurrentPlan;
  initialTarget: AnimalTarget | null;
}

export function PlanForm({ plan, initialTarget }: PlanFormProps): ReactNode {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const toast = useToast();
  const [isCopying, setIsCopying] = useState(false);
  const getFeedName = useFeedName();
  const listItemValues = ({ items }: CurrentPlan) =>
    items.map((item) => getItemValues({ ...item, feed: getFeedName(item) }));
  const form = useZodForm(planSchema, {
    name: plan?.name ?? t('form.defaultName'),
    target: initialTarget,
    items: plan ? listItemValues(plan) : [getItemValues()],
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const itemArray = useFieldArray({ control, name: 'items' });
  const targetField = useField(control, 'target');
  const [target, itemValues] = useWatch({ control, name: ['target', 'items'] });

  const otherPlans = useCurrentPlans().data?.filter(({ id }) => id !== plan?.id) ?? [];
  const replacedPlan = otherPlans.find(({ targetId }) => targetId === target?.targetId);
  const members = useAnimals(getMemberFilter(target)).data ?? [];
  const headCount = countHeads(members);
  const measuredItems = listMeasuredItems(itemValues);
  const totals = calculateTotals(measuredItems, headCount);
  const formatTotal = (label: string, valueKg: number) =>
    `${label}: ${format.quantity(valueKg, 'kg', KG_FRACTION_DIGITS)}`;

  async function savePlan({ name, target, items }: PlanOutput) {
    if (plan) {
      const changes = {
        ...(dirtyFields.name && { name }),
        ...(dirtyFields.target && target),
        ...(dirtyFields.items && { items }),
      };
      await store.write((writer) => updatePlan(writer, plan.id, changes));
      toast.show(t('saved'));
      return navigation.goBack();
    }
    const planId = await store.write((writer) => createPlan(writer, { name, items, ...target }));
    toast.show(t('saved'));
    navigation.dispatch(StackActions.replace('FeedingPlanDetail', { planId }));
  }

  function copyPlan(source: CurrentPlan) {
    form.setValue('name', source.name, { shouldDirty: true });
    itemArray.replace(listItemValues(source));
  }

  const summary = (
    <Text variant="label" color="textSecondary" align="center">
      {joinDetails([
        formatTotal(t('totals.daily'), totals.dailyKg),
        formatTotal(t('totals.weekly'), totals.weeklyKg),
      ])}
      {headCount > 1 && `\n${formatTotal(t('totals.groupDaily'), totals.groupDailyKg)}`}
    </Text>
  );

  return (
    <FormScreen
      title={t(plan ? 'editTitle' : 'newTitle')}
      form={form}
      summary={measuredItems.length > 0 && summary}
      onSubmit={savePlan}
    >
      <FormCard title={t('form.mainCard')}>
        <TargetPickerField
          label={t('form.target')}
          value={target}
          error={targetField.error}
          hint={replacedPlan && t('form.replaces', { name: replacedPlan.name })}
          onChange={targetField.setValue}
        />
        <TextField control={control} name="name" label={t('form.name')} />
        {!plan && otherPlans.length > 0 && (
          <Button
            isCompact
            variant="text"
            icon="content-copy"
            label={t('form.copy')}
            onPress={() => setIsCopying(true)}
          />
        )}
      </FormCard>
      {itemArray.fields.map(({ id }, index) => (
        <FeedItemCard
          key={id}
          form={form}
          index={index}
          onRemove={itemArray.fields.length > 1 ? () => itemArray.remove(index) : undefined}
        />
      ))}
      {itemArray.fields.length < MAX_ITEM_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('form.addItem')}
          onPress={() => itemArray.append(getItemValues(), { shouldFocus: false })}
        />
      )}
      <NutritionCard items={measuredItems} members={members} />
      <SelectSheet
        isOpen={isCopying}
        title={t('form.copy')}
        options={otherPlans.map((source) => ({
          value: source,
          label: getTargetName(source),
          description: source.name,
        }))}
        onSelect={copyPlan}
        onClose={() => setIsCopying(false)}
      />
    </FormScreen>
  );
}
