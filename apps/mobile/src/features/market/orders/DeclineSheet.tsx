import { useMutation } from '@tanstack/react-query';
import type { OrderResponse } from '@yaylov/api-client';
import { declineOrderMutation } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipGroup,
  Notice,
  Sheet,
  Text,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas, getErrorMessage } from '../../../i18n';
import { useRefetchMarket } from '../requests';

const MAX_REASON_LENGTH = 200;
const SUGGESTED_REASONS = ['soldOut', 'tooFar', 'unreachable'] as const;

const declineSchema = z.object({ reason: fieldSchemas.text(MAX_REASON_LENGTH) });

interface DeclineSheetProps {
  order: OrderResponse;
  onClose: () => void;
}

function DeclineForm({ order, onClose }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('market');
  const toast = useToast();
  const refetchMarket = useRefetchMarket();
  const form = useZodForm(declineSchema, { reason: '' });
  const decline = useMutation({
    ...declineOrderMutation(),
    onSuccess: () => {
      onClose();
      toast.show(t('actions.decline.done'));
    },
    onSettled: () => void refetchMarket('orders', 'products'),
  });
  const submitReason = form.handleSubmit((body) =>
    decline.mutate({ path: { id: order.id }, body }),
  );
  const suggestions = SUGGESTED_REASONS.map((key) => t(`decline.suggestions.${key}`));

  return (
    <>
      <Text color="textSecondary">{order.title}</Text>
      <ChipGroup isWrapping>
        {suggestions.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <TextField
        control={form.control}
        name="reason"
        label={t('decline.reason')}
        hint={t('decline.hint')}
      />
      {decline.isError && <Notice isAlert tone="danger" message={getErrorMessage(decline.error)} />}
      <Button
        variant="danger"
        label={t('decline.submit')}
        isLoading={decline.isPending}
        onPress={() => void submitReason()}
      />
    </>
  );
}

export function DeclineSheet(props: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('market');
  return (
    <Sheet isOpen onClose={props.onClose} title={t('decline.title')}>
      <DeclineForm {...props} />
    </Sheet>
  );
}
