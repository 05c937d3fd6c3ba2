import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../../components';
import { useSession } from '../../../session';
import { ProfileForm } from '../components/ProfileForm';

/** Shown instead of the app until the profile is complete. */
export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const toast = useToast();
  const { signOut } = useSession();
  return (
    <ProfileForm title={t('profile.setupTitle')} submitLabel={t('common:actions.continue')}>
      <Button
        isCompact
        variant="text"
        label={t('profile.otherAccount')}
        onPress={() => void signOut().catch(toast.showError)}
      />
    </ProfileForm>
  );
}
