import { z } from 'zod';

import { ANIMAL_LIMITS } from '../../../database';
import { fieldSchemas, i18n } from '../../../i18n';
import { type CalendarDate, formatNumber } from '../../../text';
import { type Animal, expandTagRange, MAX_RANGE_SIZE, SEXES, SPECIES } from '../../farm';

type SharedFields = Pick<
  Animal,
  'species' | 'sex' | 'breed' | 'groupId' | 'birthDate' | 'acquiredOn'
>;

export interface TagRangeValues extends Pick<Animal, 'groupId' | 'birthDate' | 'acquiredOn'> {
  firstTag: string;
  lastTag: string;
  species: Animal['species'] | null;
  sex: Animal['sex'] | null;
  breed: string;
}

export interface TagRangeDraft {
  tags: string[];
  fields: SharedFields;
}

export function createTagRangeSchema(
  today: CalendarDate,
): z.ZodType<TagRangeDraft, TagRangeValues> {
  const { text, optionalText, choice, optionalDate } = fieldSchemas;
  return z
    .object({
      firstTag: text(ANIMAL_LIMITS.tagLength),
      lastTag: text(ANIMAL_LIMITS.tagLength),
      species: choice(SPECIES),
      sex: choice(SEXES),
      breed: optionalText(ANIMAL_LIMITS.breedLength),
      groupId: z.string().nullable(),
      birthDate: optionalDate({ max: today }),
      acquiredOn: optionalDate({ max: today }),
    })
    .refine(({ birthDate, acquiredOn }) => !birthDate || !acquiredOn || birthDate <= acquiredOn, {
      path: ['acquiredOn'],
      error: () => i18n.t('farm:form.acquiredBeforeBirth'),
    })
    .transform(({ firstTag, lastTag, ...fields }, context) => {
      const reject = (name: keyof TagRangeValues, message: string) => {
        context.addIssue({ code: 'custom', path: [name], message });
        return z.NEVER;
      };
      const range = expandTagRange(firstTag, lastTag);
      if ('error' in range) {
        return reject(
          range.error === 'firstHasNoNumber' ? 'firstTag' : 'lastTag',
          i18n.t(`bulkActions:range.invalid.${range.error}`, { max: formatNumber(MAX_RANGE_SIZE) }),
        );
      }
      if (range.tags.some((tag) => tag.length > ANIMAL_LIMITS.tagLength)) {
        return reject('lastTag', i18n.t('validation.tooLong', { max: ANIMAL_LIMITS.tagLength }));
      }
      return { tags: range.tags, fields };
    });
}
