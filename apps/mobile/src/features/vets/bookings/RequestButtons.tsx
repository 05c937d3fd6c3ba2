import type { BookingResponse } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useFormat } from '../../../i18n';
import { ClosureSheet } from './ClosureSheet';
import { useBookingText } from './useBookingText';
import { useConfirmBooking } from './useConfirmBooking';

/** The vet's two answers to a request. */
export function RequestButtons({ booking }: { booking: BookingResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const { getPeerName } = useBookingText();
  const { confirmRequest, isPending } = useConfirmBooking();
  const [isDeclining, setIsDeclining] = useState(false);
  const request = { name: getPeerName(booking), time: format.dateTime(booking.start) };
  return (
    <Row isWrapping>
      <Button
        isCompact
        variant="dangerOutline"
        label={t('booking.decline')}
        accessibilityLabel={t('booking.declineRequest', request)}
        isDisabled={isPending}
        style={styles.button}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        isCompact
        label={t('booking.confirm')}
        accessibilityLabel={t('booking.confirmRequest', request)}
        isLoading={isPending}
        style={styles.button}
        onPress={() => confirmRequest(booking.id)}
      />
      <ClosureSheet
        closure={isDeclining ? { action: 'decline', booking } : null}
        onClose={() => setIsDeclining(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
