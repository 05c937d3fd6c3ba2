import './randomValues';

import type { Services } from '../types';
import { barcodeScanner } from './barcodeScanner';
import { calendar } from './calendar';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { MapView } from './MapView';
import { createNetworkStatus } from './network';
import { secureStorage } from './secureStorage';
import { sqlDriver } from './sqlDriver';

/** The services that a development build shares with a release. */
export type DeviceServices = Omit<Services, 'operator' | 'googleSignIn' | 'crashReporter' | 'push'>;

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    clock,
    secureStorage,
    sqlDriver,
    fileStorage,
    documents,
    imagePicker,
    location,
    MapView,
    DatePicker,
    barcodeScanner,
    localNotifications: createLocalNotifications(),
    WebSocket,
    calendar,
    links,
    network: createNetworkStatus(apiUrl),
    haptics,
  };
}
