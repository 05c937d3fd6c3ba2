import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, ListCard, Text } from '../../components';
import { useFormat } from '../../i18n';
import type { Animal } from '../farm';

export function AboutSection({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['farm', 'animalDetail', 'common']);
  const format = useFormat();
  const formatDate = (date: string | null) => date && format.date(date, { hasYear: true });
  const birthText =
    animal.birthDate && animal.isBirthDateApproximate
      ? t('animalDetail:approximateBirth', { month: format.month(animal.birthDate).toLowerCase() })
      : formatDate(animal.birthDate);

  return (
    <>
      <ListCard>
        <KeyValueRow label={t('fields.tag')} value={animal.tag} />
        <KeyValueRow label={t('fields.sex')} value={t(`common:sex.${animal.sex}`)} />
        <KeyValueRow label={t('fields.birthDate')} value={birthText} />
        <KeyValueRow label={t('fields.acquiredOn')} value={formatDate(animal.acquiredOn)} />
        <KeyValueRow
          label={t('animalDetail:registeredOn')}
          value={formatDate(animal.registeredOn)}
        />
      </ListCard>
      {animal.notes ? (
        <Card>
          <Text variant="caption">{t('fields.notes')}</Text>
          <Text selectable>{animal.notes}</Text>
        </Card>
      ) : null}
    </>
  );
}
