import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  Column,
  DateField,
  FormCard,
  FormScreen,
  Row,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { useToday } from '../../../i18n';
import { useStore } from '../../../sync';
import { GroupPickerField, SEXES, useSpeciesOptions } from '../../farm';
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
  const speciesOptions = useSpeciesOptions();
  const form = useZodForm(createTagRangeSchema(today), EMPTY_VALUES);
  const { control } = form;
  const { field: group } = useController({ control, name: 'groupId' });
  const [firstTag, lastTag] = useWatch({ control, name: ['firstTag', 'lastTag'] });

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
              <TextField
                control={control}
                name={name}
                label={t(`range.${name}`)}
                placeholder={EXAMPLE_TAGS[name]}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            </Column>
          ))}
        </Row>
        <RangePreview firstTag={firstTag} lastTag={lastTag} />
      </FormCard>
      <FormCard title={t('range.sharedSection')}>
        <ChoiceField
          control={control}
          name="species"
          label={t('farm:fields.species')}
          options={speciesOptions}
          variant="pictures"
        />
        <ChoiceField
          control={control}
          name="sex"
          label={t('farm:fields.sex')}
          options={SEXES.map((value) => ({ value, label: t(`common:sex.${value}`) }))}
        />
        <GroupPickerField
          label={t('farm:fields.groupName')}
          value={group.value}
          onChange={group.onChange}
          isOptional
        />
        <TextField control={control} name="breed" label={t('farm:fields.breed')} isOptional />
        <DateField
          control={control}
          name="birthDate"
          label={t('farm:fields.birthDate')}
          maxDate={today}
          isOptional
        />
        <DateField
          control={control}
          name="acquiredOn"
          label={t('farm:fields.acquiredOn')}
          hint={t('farm:form.acquiredHint')}
          maxDate={today}
          isOptional
        />
      </FormCard>
    </FormScreen>
  );
}
