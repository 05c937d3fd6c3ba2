import * as Linking from 'expo-linking';

import type { Links } from '../types';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  dial: (phone) => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
  openUrl,
  openAppSettings: () => Linking.openSettings(),
};
