import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'interruptedPhotoPick';
/** After this time the user no longer expects the screen to reopen. */
const LIFETIME_MS = 60 * 60 * 1000;

/**
 * Android may destroy the app while the camera is open. This record is stored for the duration of
 * a pick, so one that exists at start-up belongs to a pick that never returned.
 */
export interface InterruptedPick {
  profileId: string;
  startedAtMs: number;
  route: { name: string; params?: object };
  /** The screen's unsaved input. */
  draft: unknown;
}

export function savePick(pick: InterruptedPick): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pick));
}

export function deletePick(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Deletes a record that has expired or belongs to another account, and then returns null. */
export async function readInterruptedPick(
  profileId: string,
  nowMs: number,
): Promise<InterruptedPick | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json === null) return null;

  const pick = JSON.parse(json) as InterruptedPick;
  if (pick.profileId === profileId && nowMs - pick.startedAtMs <= LIFETIME_MS) return pick;
  await deletePick();
  return null;
}
