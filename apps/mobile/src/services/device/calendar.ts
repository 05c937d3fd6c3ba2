import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { DeviceCalendar } from '../types';

/** The system event form needs calendar access only before iOS 17. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: DeviceCalendar = {
  async addEvent({ startsAt, endsAt, ...details }) {
    if (isPermissionRequired()) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({ ...details, startDate: startsAt, endDate: endsAt });
  },
};
