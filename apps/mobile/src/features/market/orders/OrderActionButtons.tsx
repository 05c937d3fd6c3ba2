import type { OrderResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import type { OrderActions } from './useOrderActions';

interface OrderActionButtonsProps {
  order: OrderResponse;
  orderActions: OrderActions;
  isCompact?: boolean;
}

export function OrderActionButtons({
  order,
  orderActions,
  isCompact,
}: OrderActionButtonsProps): ReactNode {
  const actions = orderActions.listActions(order);
  const isBusy = actions.some((action) => action.isPending);
  return (
    <Row isWrapping>
      {actions.map(({ label, tone, isPending, onPress }) => (
        <Button
          key={label}
          label={label}
          variant={tone === 'danger' ? 'dangerOutline' : 'primary'}
          isCompact={isCompact}
          isLoading={isPending}
          isDisabled={isBusy && !isPending}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
