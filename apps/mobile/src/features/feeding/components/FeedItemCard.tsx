import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FormCard,
  MoneyField,
  NumberField,
  Row,
  SuggestionField,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useFeeds } from '../../reference';
import type { PlanOutput, PlanValues } from '../planSchema';

interface FeedItemCardProps {
  form: UseFormReturn<PlanValues, unknown, PlanOutput>;
  index: number;
  /** Omitted for a plan's only item. */
  onRemove?: () => void;
}

export function FeedItemCard({ form, index, onRemove }: FeedItemCardProps): ReactNode {
  const { t } = useTranslation(['feeding', 'common']);
  const format = useFormat();
  const { control, setValue } = form;
  const feeds = useFeeds().data ?? [];
  const path = `items.${index}` as const;
  const feedId = useWatch({ control, name: `${path}.feedId` });
  const number = index + 1;

  return (
    <FormCard title={t('form.itemTitle', { number })}>
      <SuggestionField
        control={control}
        name={`${path}.feed`}
        label={t('form.feed')}
        placeholder={t('form.feedPlaceholder')}
        listLabel={t('form.chooseFromList')}
        hasSelection={feedId !== null}
        options={feeds.map((feed) => ({ value: feed.id, label: format.localized(feed, 'name') }))}
        onSelect={(id) => setValue(`${path}.feedId`, id, { shouldDirty: true })}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <NumberField
            control={control}
            name={`${path}.kgPerDay`}
            label={t('form.kgPerDay')}
            unit={t('common:units.kg')}
          />
        </Column>
        <Column isFlexible>
          <NumberField
            isInteger
            control={control}
            name={`${path}.mealsPerDay`}
            label={t('form.mealsPerDay')}
          />
        </Column>
      </Row>
      <MoneyField
        isOptional
        control={control}
        name={`${path}.pricePerKgUzs`}
        label={t('form.price')}
      />
      {onRemove && (
        <Button
          isCompact
          variant="text"
          icon="trash-can-outline"
          label={t('form.removeItem')}
          accessibilityLabel={t('form.removeItemLabel', { number })}
          onPress={onRemove}
        />
      )}
    </FormCard>
  );
}
