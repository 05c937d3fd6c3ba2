import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';

import { Button, Dialog } from '../../../components';

/** The `state` of a navigation that the admin has already confirmed. */
export const CONFIRMED_NAVIGATION = 'confirmed';

/** While mounted, asks before the admin leaves the page or closes the tab. */
export function UnsavedChangesGuard(): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      historyAction === 'POP' || nextLocation.state !== CONFIRMED_NAVIGATION,
  );

  useEffect(() => {
    const preventUnload = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', preventUnload);
    return () => removeEventListener('beforeunload', preventUnload);
  }, []);

  if (blocker.state !== 'blocked') return null;
  const footer = (
    <>
      <Button onClick={() => blocker.reset()}>{t('editor.keepEditing')}</Button>
      <Button variant="danger" onClick={() => blocker.proceed()}>
        {t('editor.leave.confirm')}
      </Button>
    </>
  );
  return (
    <Dialog title={t('editor.leave.title')} footer={footer} onClose={() => blocker.reset()}>
      <p className="text-body">{t('editor.leave.message')}</p>
    </Dialog>
  );
}
