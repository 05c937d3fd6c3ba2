import type {
  CalendarEvent,
  LocalNotification,
  LocationResult,
  SharedFile,
} from '@yaylov/mobile/src/services/types';

export type Permission = 'camera' | 'notifications';

/** What a test sets on a fake device, and what the fakes record for it to read. */
export interface DeviceState {
  isOnline: boolean;
  location: LocationResult;
  deniedPermissions: Permission[];
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { fireAt: Date })[];
  dialedNumbers: string[];
  openedUrls: string[];
  calendarEvents: CalendarEvent[];
  sharedFiles: SharedFile[];
}

const SAMARKAND = { lat: 39.6542, lon: 66.9597 };

export function createDeviceState(overrides: Partial<DeviceState> = {}): DeviceState {
  return {
    isOnline: true,
    location: { status: 'granted', coordinates: SAMARKAND },
    deniedPermissions: [],
    shownNotifications: [],
    scheduledNotifications: [],
    dialedNumbers: [],
    openedUrls: [],
    calendarEvents: [],
    sharedFiles: [],
    ...overrides,
  };
}
