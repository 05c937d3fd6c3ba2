import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  DateField,
  FormCard,
  FormScreen,
  Row,
  useToast,
  useZodForm,
} from '../../../components';
import { useToday } from '../../../i18n';
import { useStore } from '../../../sync';
import {
  AcquiredOnField,
  BreedField,
  GroupField,
  SexField,
  SpeciesField,
  TagField,
} from '../../farm';
import { createTagRange } from './createTagRange';
import { RangePreview } from './RangePreview';
import { createTagRangeSchema, type TagRangeDraft, type TagRangeValues } from './tagRangeSchema';

const EMPTY_VALUES: TagRangeValues = {
  firstTag: '',
  lastTag: '',
  species: null,
  sex: null,
  breed: '',
  groupId: null,
  birthDate: null,
  acquiredOn: null,
};
const EXAMPLE_TAGS = { firstTag: '0001', lastTag: '0500' };

export function TagRangeScreen(): ReactElement {
  const { t } = useTranslation(['bulkActions', 'farm', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const store = useStore();
  const toast = useToast();
  const form = useZodForm(createTagRangeSchema(today), EMPTY_VALUES);
  const { control } = form;
  const [firstTag, lastTag, species] = useWatch({
    control,
    name: ['firstTag', 'lastTag', 'species'],
  });

  async function saveRange(draft: TagRangeDraft) {
    const ids = await store.write((writer) => createTagRange(writer, draft, today));
    if (ids.length === 0) {
      form.setError('lastTag', { message: t('range.invalid.allTaken') }, { shouldFocus: true });
      return;
    }
    navigation.goBack();
    toast.show(t('range.added', { heads: t('common:counts.head', { count: ids.length }) }), {
      onUndo: () => store.write((writer) => writer.delete('animal', ids)),
    });
  }

  return (
    <FormScreen title={t('range.title')} form={form} onSubmit={saveRange}>
      <FormCard>
        <Row gap="md" align="flex-start">
          {(['firstTag', 'lastTag'] as const).map((name) => (
            <Column key={name} isFlexible>
              <TagField
                control={control}
                name={name}
                label={t(`range.${name}`)}
                placeholder={EXAMPLE_TAGS[name]}
              />
            </Column>
          ))}
        </Row>
        <RangePreview firstTag={firstTag} lastTag={lastTag} />
      </FormCard>
      <FormCard title={t('range.sharedSection')}>
        <SpeciesField control={control} name="species" />
        <SexField control={control} name="sex" />
        <GroupField control={control} name="groupId" />
        <BreedField control={control} name="breed" species={species} />
        <DateField
          control={control}
          name="birthDate"
          label={t('farm:fields.birthDate')}
          maxDate={today}
          isOptional
        />
        <AcquiredOnField control={control} name="acquiredOn" />
      </FormCard>
    </FormScreen>
  );
}
