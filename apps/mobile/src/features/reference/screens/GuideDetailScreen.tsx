import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Guide } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, ListCard, Notice, Row, SectionLabel, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { GuideBody } from '../components/GuideBody';
import { MedicationRow } from '../components/MedicationRow';
import { ReferenceItemScreen } from '../components/ReferenceItemScreen';
import { ReviewBadge, SourceSection } from '../components/SourceSection';
import { getGuideUrgency } from '../guideUrgency';
import { useGuide, useMedications } from '../queries';

function LinkedMedications({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('reference');
  const navigation = useNavigation();
  const { data: medications = [] } = useMedications();
  const linkedMedications = medications.filter(({ id }) => guide.medicationIds.includes(id));
  if (linkedMedications.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('guides.medications')} />
      <ListCard>
        {linkedMedications.map((medication) => (
          <MedicationRow
            key={medication.id}
            medication={medication}
            onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function GuideContent({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation(['reference', 'common']);
  const format = useFormat();
  const urgency = getGuideUrgency(guide);

  return (
    <>
      <Text role="heading" variant="title">
        {format.localized(guide, 'title')}
      </Text>
      <Row isWrapping>
        {guide.species.map((species) => (
          <Badge key={species} label={t(`common:species.${species}`)} />
        ))}
        {guide.isZoonotic && (
          <Badge tone="danger" icon="account-alert-outline" label={t('guides.zoonotic')} />
        )}
      </Row>
      {urgency !== 'other' && (
        <Notice
          tone="danger"
          title={t(`guides.${urgency}Title`)}
          message={t(`guides.${urgency}Message`)}
        />
      )}
      <GuideBody body={format.localized(guide, 'body')} />
      <LinkedMedications guide={guide} />
      <SourceSection item={guide} />
      <ReviewBadge item={guide} />
      <Text variant="caption">{t('guides.disclaimer')}</Text>
    </>
  );
}

export function GuideDetailScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactNode {
  const { t } = useTranslation('reference');
  const navigation = useNavigation();
  const query = useGuide(route.params.guideId);
  const isUrgent = !!query.data && getGuideUrgency(query.data) !== 'other';

  return (
    <ReferenceItemScreen
      query={query}
      title={t('guides.detailTitle')}
      footer={
        <Button
          label={t('guides.findVet')}
          icon="stethoscope"
          variant={isUrgent ? 'danger' : 'outline'}
          onPress={() => navigation.navigate('Tabs', { screen: 'Vets' }, { pop: true })}
        />
      }
    >
      {(guide) => <GuideContent guide={guide} />}
    </ReferenceItemScreen>
  );
}
