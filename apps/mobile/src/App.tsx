import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { useAppFonts } from './components';
import { ProfileSetupScreen, SignInScreen } from './features/account';
import { PendingDeletionScreen } from './features/accountDeletion';
import { useCancelRemindersOnSignOut } from './features/health';
import { restoreLocale } from './i18n';
import { SignedInApp } from './navigation/SignedInApp';
import type { Services } from './services';
import { useDeletedAccountCleanup, useSession } from './session';

void preventAutoHideAsync();

function useIsLocaleRestored(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreLocale().then(() => setIsRestored(true));
  }, []);
  return isRestored;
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
  return profile.isComplete ? <SignedInApp key={profile.id} /> : <ProfileSetupScreen />;
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <CurrentFlow />
    </AppProviders>
  );
}
