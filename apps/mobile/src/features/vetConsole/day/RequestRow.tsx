import type { BookingResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { BookingRow, RequestButtons } from '../../vets';

export function RequestRow({ booking }: { booking: BookingResponse }): ReactNode {
  return (
    <>
      <BookingRow isStatusHidden booking={booking} />
      <View style={styles.buttons}>
        <RequestButtons booking={booking} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
