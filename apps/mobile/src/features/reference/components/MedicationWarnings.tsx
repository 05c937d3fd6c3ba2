import type { Medication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Notice, Row, Text } from '../../../components';
import { useFormat, useLocale } from '../../../i18n';
import { pickLocalizedList } from '../localizedList';
import { Bullet } from './Bullet';

/** The label's notes and contraindications. An empty list means unknown, not safe. */
export function MedicationWarnings({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('reference');
  const notes = useFormat().localized(medication, 'notes');
  const contraindications = pickLocalizedList(medication, 'contraindications', useLocale());

  return (
    <>
      {notes ? <Notice title={t('medications.notes')} message={notes} /> : null}
      <Card>
        <Row>
          <Icon name="cancel" color="danger" />
          <Text role="heading" variant="bodyStrong">
            {t('medications.contraindications')}
          </Text>
        </Row>
        <Column gap="sm">
          {contraindications.map((text, index) => (
            <Bullet key={index} text={text} color="danger" />
          ))}
          <Text variant="caption">
            {contraindications.length > 0
              ? t('medications.contraindicationsIncomplete')
              : t('medications.contraindicationsUnknown')}
          </Text>
        </Column>
      </Card>
    </>
  );
}

export function RetiredMedicationNotice(): ReactNode {
  const { t } = useTranslation('reference');
  return (
    <Notice
      tone="danger"
      title={t('medications.retiredTitle')}
      message={t('medications.retiredMessage')}
    />
  );
}
