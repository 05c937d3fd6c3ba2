import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet } from '../../../components';
import { useBlocking } from '../useBlocking';
import { ReportSheet } from './ReportSheet';

interface ReportMenuProps {
  user: { id: string; name: string };
  /** Adds the action that reports this listing. */
  productId?: string;
}

/** The header button that reports a listing or a user, or blocks the user. */
export function ReportMenu({ user, productId }: ReportMenuProps): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const chooseAction = useActionSheet();
  const { block } = useBlocking();
  const [openTarget, setOpenTarget] = useState<'product' | 'user' | null>(null);
  const closeSheet = () => setOpenTarget(null);

  async function openMenu(): Promise<void> {
    const actions = [
      { value: 'product', label: t('report.title.product'), icon: 'flag-outline' },
      { value: 'user', label: t('report.title.user'), icon: 'account-alert-outline' },
      {
        value: 'block',
        label: t('block.messages'),
        icon: 'account-cancel-outline',
        tone: 'danger',
      },
    ] as const;
    const choice = await chooseAction({
      title: user.name,
      actions: actions.filter(({ value }) => value !== 'product' || productId),
    });
    if (choice === 'block') await block(user);
    else if (choice) setOpenTarget(choice);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
      <ReportSheet
        isOpen={openTarget === 'user'}
        target={{ type: 'user', id: user.id }}
        onClose={closeSheet}
      />
      {productId && (
        <ReportSheet
          isOpen={openTarget === 'product'}
          target={{ type: 'product', id: productId }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
