import { useNavigation } from '@react-navigation/native';
import type { BookingResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { joinDetails } from '../../farm';
import { useBookingText } from './useBookingText';

interface BookingRowProps {
  booking: BookingResponse;
  /** For a section whose title already gives the status. */
  isStatusHidden?: boolean;
}

export function BookingRow({ booking, isStatusHidden }: BookingRowProps): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const format = useFormat();
  const { getPeerName, getBadge } = useBookingText();
  return (
    <ListRow
      icon={booking.place === 'farm' ? 'barn' : 'stethoscope'}
      tone="info"
      title={getPeerName(booking)}
      subtitle={joinDetails([format.dateTime(booking.start), t(`place.${booking.place}`)])}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {booking.reason}
      </Text>
      {!isStatusHidden && (
        <Row style={styles.status}>
          <Badge {...getBadge(booking)} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.xs } });
