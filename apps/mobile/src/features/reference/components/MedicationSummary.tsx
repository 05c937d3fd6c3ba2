import type { Medication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconTile, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useMedicationText } from '../useMedicationText';
import { FORM_ICONS } from './MedicationRow';
import { ReviewBadge } from './SourceSection';

export function MedicationSummary({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('reference');
  const format = useFormat();
  const text = useMedicationText();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FORM_ICONS[medication.form]} tone="success" size="md" />
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="heading">
            {format.localized(medication, 'name')}
          </Text>
          <Text variant="caption">
            {`${t(`categories.${medication.category}`)} · ${t(`forms.${medication.form}`)}`}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="xxs">
        <Text variant="headline">{text.strength(medication)}</Text>
        <Text variant="caption">{t('medications.compareStrength')}</Text>
      </Column>
      <ReviewBadge item={medication} />
    </Card>
  );
}
