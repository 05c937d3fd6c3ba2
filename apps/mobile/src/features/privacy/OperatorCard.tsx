import type { ReactNode } from 'react';

import { ListCard, ListRow, useToast } from '../../components';
import { useServices } from '../../services';

/** The operator's name and address. Pressing it starts a mail to them. */
export function OperatorCard(): ReactNode {
  const { operator, links } = useServices();
  const toast = useToast();
  return (
    <ListCard>
      <ListRow
        icon="email-outline"
        tone="info"
        title={operator.name}
        subtitle={operator.email}
        onPress={() => void links.openUrl(`mailto:${operator.email}`).catch(toast.showError)}
      />
    </ListCard>
  );
}
