import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ConversationResponse } from '@yaylov/api-client';
import { getConsultationOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '../../../components';
import { borderWidths, colors, sizes, spacing } from '../../../theme';
import { getAnimalTitle, useAnimalText } from '../../farm';
import { getSubject } from '../../notifications';

/** Opens what the conversation is about. For a consultation it names the attached animal. */
export function SubjectCard({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { getKind } = useAnimalText();
  const { subjectType, subjectId, subjectTitle, role, status } = conversation;
  const subject = getSubject(subjectType);
  const { data: consultation } = useQuery({
    ...getConsultationOptions({ path: { id: subjectId } }),
    enabled: subjectType === 'consultation',
  });
  const animal = consultation?.animal;

  function getTitle(): string {
    if (animal) return getAnimalTitle(animal) || getKind(animal);
    return consultation && status !== 'closed' ? t('noAnimal') : subjectTitle;
  }

  function openSubject(): void {
    if (animal && role === 'recipient') {
      navigation.navigate('SharedAnimal', { type: 'consultation', id: subjectId });
    } else {
      subject.open?.(navigation, subjectId);
    }
  }

  return (
    <Touchable onPress={openSubject} style={styles.subject}>
      <Icon name={subject.icon} color={subject.tone} />
      <Column isFlexible gap="xxs">
        <Text variant="badge" color="neutral">
          {t(`subjects.${subjectType}`, { defaultValue: '' })}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {getTitle()}
        </Text>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
