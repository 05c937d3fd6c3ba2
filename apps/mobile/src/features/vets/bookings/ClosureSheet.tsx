import { type BookingResponse, cancelBooking, declineBooking } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Input, Notice, Sheet, Text, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { useBookingMutation } from './hooks';
import { useBookingText } from './useBookingText';

const MAX_NOTE_LENGTH = 300;
const REQUESTS = { decline: declineBooking, cancel: cancelBooking };

export interface Closure {
  action: keyof typeof REQUESTS;
  booking: BookingResponse;
}

function ClosureForm({ action, booking, onClose }: Closure & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('vets');
  const toast = useToast();
  const { getPeerName } = useBookingText();
  const [note, setNote] = useState('');
  const request = useBookingMutation(() =>
    REQUESTS[action]({ path: { id: booking.id }, body: { note: note.trim() || null } }),
  );

  function submitClosure() {
    request.mutate(undefined, {
      onSuccess: () => {
        toast.show(t(`booking.${action}Toast`));
        onClose();
      },
    });
  }

  return (
    <>
      <Text color="textSecondary">{t('booking.closeMessage', { name: getPeerName(booking) })}</Text>
      <Input
        isOptional
        label={t('booking.noteField')}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={setNote}
      />
      {request.isError && <Notice isAlert tone="danger" message={getErrorMessage(request.error)} />}
      <Button
        variant="danger"
        label={t(`booking.${action}`)}
        isLoading={request.isPending}
        onPress={submitClosure}
      />
      <Button variant="outline" label={t('booking.keep')} onPress={onClose} />
    </>
  );
}

interface ClosureSheetProps {
  /** The sheet is open while this is set. */
  closure: Closure | null;
  onClose: () => void;
}

/** Confirms a decline or a cancellation, with an optional note for the other party. */
export function ClosureSheet({ closure, onClose }: ClosureSheetProps): ReactNode {
  const { t } = useTranslation('vets');
  if (!closure) return null;
  return (
    <Sheet isOpen title={t(`booking.${closure.action}Title`)} onClose={onClose}>
      <ClosureForm {...closure} onClose={onClose} />
    </Sheet>
  );
}
