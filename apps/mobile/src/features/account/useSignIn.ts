import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  changeLocale,
  getLocale,
  getProfileLanguage,
  getProfileLocale,
  readStoredLocale,
} from '../../i18n';
import { useSession } from '../../session';

/**
 * Signs in. A returning user gets the language of their profile, unless one was chosen on this
 * phone; otherwise the profile takes the phone's.
 */
export function useSignIn(): UseMutationResult<void, Error, void> {
  const { signIn, saveLanguage } = useSession();
  return useMutation({
    mutationFn: async () => {
      const profile = await signIn();
      if (!profile || getProfileLocale(profile) === getLocale()) {
        return;
      }
      if (profile.isComplete && (await readStoredLocale()) === null) {
        await changeLocale(getProfileLocale(profile));
      } else {
        await saveLanguage(getProfileLanguage(getLocale()));
      }
    },
  });
}
