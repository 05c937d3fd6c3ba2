import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type ButtonProps,
  Card,
  Column,
  type IconName,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import type { Tone } from '../../theme';
import type { ExportMutation } from './useExports';

interface ExportCardProps {
  kind: 'workbook' | 'json';
  icon: IconName;
  tone: Tone;
  buttonVariant: ButtonProps['variant'];
  mutation: ExportMutation;
  isDisabled: boolean;
  /** Explains why the export is unavailable or incomplete. */
  warning: string | null;
}

export function ExportCard({
  kind,
  icon,
  tone,
  buttonVariant,
  mutation,
  isDisabled,
  warning,
}: ExportCardProps): ReactNode {
  const { t } = useTranslation('dataExport');
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column gap="xxs" isFlexible>
            <Text role="heading" variant="bodyStrong">
              {t(`${kind}.title`)}
            </Text>
            <Text variant="caption">{t(`${kind}.format`)}</Text>
          </Column>
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {t(`${kind}.description`)}
        </Text>
        {warning && <Notice tone="warning" message={warning} />}
        {mutation.isError && !isDisabled && (
          <Notice
            isAlert
            tone="danger"
            title={t('failed')}
            message={getErrorMessage(mutation.error)}
          />
        )}
        <Button
          icon="tray-arrow-down"
          variant={buttonVariant}
          label={t(`${kind}.action`)}
          isLoading={mutation.isPending}
          isDisabled={isDisabled}
          onPress={() => mutation.mutate()}
        />
      </Column>
    </Card>
  );
}
