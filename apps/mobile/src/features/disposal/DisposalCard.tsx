import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text } from '../../components';
import { useFormat } from '../../i18n';
import { type Animal, joinDetails, returnAnimals, useAnimalText } from '../farm';
import { useQuickWrite } from '../health';
import { REASON_ICONS } from './reasonIcons';

/** How and when the animal left the farm. Renders nothing for an active animal. */
export function DisposalCard({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('disposal');
  const format = useFormat();
  const write = useQuickWrite();
  const { getStatus } = useAnimalText();
  if (animal.status === 'active') return null;

  const { id, disposalReason, disposedOn, disposalPriceUzs, disposalCause, soldLotId } = animal;
  const returnAnimal = () => write(t('returned'), (writer) => returnAnimals(writer, [id]));
  const details = joinDetails([
    disposalPriceUzs !== null && format.money(disposalPriceUzs),
    soldLotId && t('soldAtAuction'),
    disposalCause,
  ]);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={REASON_ICONS[disposalReason ?? 'lost']} tone="neutral" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">
            {joinDetails([getStatus(animal), disposedOn && format.date(disposedOn)])}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </Column>
      </Row>
      {soldLotId === null && (
        <Button
          isCompact
          variant="outline"
          icon="undo-variant"
          label={t('return')}
          onPress={() => void returnAnimal()}
        />
      )}
    </Card>
  );
}
