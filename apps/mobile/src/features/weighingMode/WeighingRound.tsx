import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FormCard,
  FormScreen,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Sheet,
} from '../../components';
import { useFormat, useToday } from '../../i18n';
import { type Animal, TagField, WeightField } from '../farm';
import { TagScanner } from '../scanner';
import { CurrentAnimal } from './CurrentAnimal';
import { SavedWeighings } from './SavedWeighings';
import { useWeighingRound } from './useWeighingRound';

/** Suggests the next tag after each save. The user may type or scan any other one. */
export function WeighingRound({ animals }: { animals: Animal[] }): ReactElement {
  const { t } = useTranslation(['weighingMode', 'scanner']);
  const today = useToday();
  const format = useFormat();
  const [isScanning, setIsScanning] = useState(false);
  const { form, animal, savedWeighings, saveEntry, skipAnimal } = useWeighingRound(animals);
  const weighedCount = animals.filter(({ weighedOn }) => weighedOn === today).length;
  const isComplete = weighedCount === animals.length;
  const progressText = t('progress', {
    weighed: format.number(weighedCount),
    total: format.number(animals.length),
  });

  return (
    <FormScreen
      title={t('title')}
      subtitle={progressText}
      actions={
        <IconButton
          icon="barcode-scan"
          label={t('scanner:title')}
          onPress={() => setIsScanning(true)}
        />
      }
      form={form}
      submitLabel={t('saveAndNext')}
      onSubmit={saveEntry}
    >
      <ProgressBar label={progressText} progress={weighedCount / animals.length} />
      {isComplete && <Notice tone="success" title={t('complete')} />}
      <FormCard>
        <CurrentAnimal animal={animal} />
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <TagField
              control={form.control}
              name="tag"

              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('weightKg')}
            />
          </Column>
          <Column isFlexible>
            <WeightField control={form.control} name="weightKg" autoFocus={!isComplete} />
          </Column>
        </Row>
        {!isComplete && (
          <Button
            isCompact
            variant="text"
            icon="skip-next-outline"
            label={t('skip')}
            onPress={skipAnimal}
          />
        )}
      </FormCard>
      <SavedWeighings weighings={savedWeighings} />
      <Sheet isOpen={isScanning} onClose={() => setIsScanning(false)} title={t('scanner:title')}>
        <TagScanner
          onScan={(tag) => {
            form.setValue('tag', tag);
            form.clearErrors('tag');
            setIsScanning(false);
          }}
        />
      </Sheet>
    </FormScreen>
  );
}
