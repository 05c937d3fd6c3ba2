import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services';
import { useProfile } from '../../session';
import { readInterruptedPick } from './interruptedPick';

/** At start-up, returns to the screen of an interrupted pick. Its `usePhotoPicker` restores it. */
export function useReopenInterruptedScreen(): void {
  const navigation = useNavigation();
  const { clock, crashReporter } = useServices();
  const profile = useProfile();

  const reopenScreen = useEffectEvent(async () => {
    const pick = await readInterruptedPick(profile.id, clock.getTime());
    if (pick) navigation.dispatch(CommonActions.navigate(pick.route.name, pick.route.params));
  });

  useEffect(() => {
    reopenScreen().catch((error: unknown) => crashReporter.recordError(error));
  }, [crashReporter]);
}
