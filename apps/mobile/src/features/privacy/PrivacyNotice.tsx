import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Notice, Row, Screen, SectionLabel, Text } from '../../components';
import { OperatorCard } from './OperatorCard';

const SECTIONS = [
  { key: 'profile', icon: 'account-outline', tone: 'primary' },
  { key: 'farm', icon: 'cow', tone: 'success' },
  { key: 'vets', icon: 'stethoscope', tone: 'info' },
  { key: 'trade', icon: 'storefront-outline', tone: 'warning' },
  { key: 'chat', icon: 'message-text-outline', tone: 'info' },
  { key: 'staff', icon: 'shield-account-outline', tone: 'neutral' },
  { key: 'device', icon: 'cellphone', tone: 'primary' },
  { key: 'services', icon: 'cloud-outline', tone: 'neutral' },
  { key: 'deletion', icon: 'delete-outline', tone: 'danger' },
] as const;

const PARAGRAPH_SEPARATOR = '\n';

export function PrivacyNotice({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')} onBack={onBack}>
      <Notice
        tone="success"
        icon="shield-check-outline"
        title={t('summary.title')}
        message={t('summary.message')}
      />
      {SECTIONS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <Column gap="md">
            <Row gap="md">
              <IconTile icon={icon} tone={tone} />
              <Column isFlexible>
                <Text role="heading" variant="bodyStrong">
                  {t(`sections.${key}.title`)}
                </Text>
              </Column>
            </Row>
            {t(`sections.${key}.text`)
              .split(PARAGRAPH_SEPARATOR)
              .map((paragraph) => (
                <Text key={paragraph} variant="bodySmall" color="textSecondary">
                  {paragraph}
                </Text>
              ))}
          </Column>
        </Card>
      ))}
      <SectionLabel title={t('operator')} />
      <OperatorCard />
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <PrivacyNotice />;
}
