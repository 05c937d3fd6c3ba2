import { useNavigation } from '@react-navigation/native';
import type { BookingResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useBookingText } from './useBookingText';

/** A farmer's booking among other tasks. */
export function AppointmentRow({ booking }: { booking: BookingResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const format = useFormat();
  const { getBadge } = useBookingText();
  return (
    <ListRow
      icon="stethoscope"
      tone="info"
      title={t('booking.title')}
      trailing={null}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Row isWrapping justify="space-between" gap="xs">
        <Text variant="caption">{format.dateTime(booking.start)}</Text>
        <Badge {...getBadge(booking)} />
      </Row>
    </ListRow>
  );
}
