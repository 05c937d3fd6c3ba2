import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { useAppFonts } from './components';
import { ProfileSetupScreen, SignInScreen } from './features/account';
import { PendingDeletionScreen, SuspendedAccountScreen } from './features/accountDeletion';
import { useCancelRemindersOnSignOut } from './features/health';
import { restoreLocale } from './i18n';
import { SignedInApp } from './navigation/SignedInApp';
import type { Services } from './services';
import { useDeletedAccountCleanup, useProfile, useSession } from './session';

const NEW_VET_STATE = { routes: [{ name: 'Tabs' }, { name: 'VetApplication' }] };

void preventAutoHideAsync();

function useIsLocaleRestored(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreLocale().then(() => setIsRestored(true));
  }, []);
  return isRestored;
}

/** A vet who has just completed the profile continues with the application. */
function AccountFlow(): ReactNode {
  const { isComplete, role } = useProfile();
  const [isFirstRun] = useState(!isComplete);
  if (!isComplete) {
    return <ProfileSetupScreen />;
  }
  return <SignedInApp initialState={isFirstRun && role === 'vet' ? NEW_VET_STATE : undefined} />;
}

/** Keeps the splash screen until the first screen is known. Nothing here waits for the network. */
function CurrentFlow(): ReactNode {
  const { status, profile } = useSession();
  const areFontsReady = useAppFonts();
  const isLocaleRestored = useIsLocaleRestored();
  useCancelRemindersOnSignOut();
  useDeletedAccountCleanup();
  const isReady = areFontsReady && isLocaleRestored && status !== 'restoring';

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (!profile) {
    return <SignInScreen />;
  }
  if (profile.deletionDueAt) {
    return <PendingDeletionScreen dueAt={profile.deletionDueAt} />;
  }
  if (profile.suspendedAt) {
    return <SuspendedAccountScreen />;
  }
  return <AccountFlow key={profile.id} />;
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <CurrentFlow />
    </AppProviders>
  );
}
