import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet } from '../../components';
import { ReportSheet, useBlocking } from '../moderation';

interface ReportMenuProps {
  user: { id: string; name: string };
  /** Adds the action that reports this listing. */
  productId?: string;
}

/** The header button that reports a listing or a user, or blocks the user. */
export function ReportMenu({ user, productId }: ReportMenuProps): ReactNode {
  const { t } = useTranslation(['market', 'common', 'moderation']);
  const chooseAction = useActionSheet();
  const { block } = useBlocking();
  const [target, setTarget] = useState<{ type: 'product' | 'user'; id: string } | null>(null);

  async function openMenu(): Promise<void> {
    const actions = [
      { value: 'product', label: t('moderation:report.title.product'), icon: 'flag-outline' },
      { value: 'user', label: t('moderation:report.title.user'), icon: 'account-alert-outline' },
      { value: 'block', label: t('contact.block'), icon: 'account-cancel-outline', tone: 'danger' },
    ] as const;
    const choice = await chooseAction({
      title: user.name,
      actions: actions.filter(({ value }) => value !== 'product' || productId),
    });
    if (choice === 'block') await block(user);
    if (choice === 'user') setTarget({ type: 'user', id: user.id });
    if (choice === 'product' && productId) setTarget({ type: 'product', id: productId });
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
      {target && <ReportSheet isOpen target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
