import { BookingDetailScreen } from './bookings/BookingDetailScreen';
import { BookingFormScreen } from './bookings/BookingFormScreen';
import { BookingListScreen } from './bookings/BookingListScreen';
import { ConsultationDetailScreen } from './consultations/ConsultationDetailScreen';
import { ConsultationFormScreen } from './consultations/ConsultationFormScreen';
import { VetPickerScreen } from './directory/VetPickerScreen';
import { VetProfileScreen } from './directory/VetProfileScreen';
import { EmergencyScreen } from './emergency/EmergencyScreen';
import { OwnVetFormScreen } from './emergency/OwnVetFormScreen';
import { SharedAnimalScreen } from './sharing/SharedAnimalScreen';

export { AppointmentRow } from './bookings/AppointmentRow';
export { BookingRow } from './bookings/BookingRow';
export { type Closure, ClosureSheet } from './bookings/ClosureSheet';
export { DayPicker } from './bookings/DayPicker';
export {
  useBooking,
  useBookingMutation,
  useOpenBookings,
  useUpcomingAppointments,
} from './bookings/hooks';
export { RequestButtons } from './bookings/RequestButtons';
export { getStartDate } from './bookings/rules';
export { useBookingText } from './bookings/useBookingText';
export { useConfirmBooking } from './bookings/useConfirmBooking';
export { useSlotDay } from './bookings/useSlotDay';
export { useConsultations } from './consultations/useConsultations';
export { MapFrame } from './directory/MapFrame';
export { getRegionCenter, isOnDuty } from './directory/ranking';
export { VetsScreen } from './directory/VetsScreen';
export { EmergencyTile } from './emergency/EmergencyTile';
export { OfflineStrip } from './OfflineStrip';
export { readOrNull } from './readOrNull';
export { BookVetTile } from './sharing/BookVetTile';
export { SharedAnimalRow } from './sharing/SharedAnimalRow';
export { writeStoredValue } from './storage';
export { type QueryState, useStoredQuery } from './storageHooks';
export { useNow } from './useNow';

export const vetsScreens = {
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
  BookingList: BookingListScreen,
  ConsultationDetail: ConsultationDetailScreen,
  ConsultationForm: ConsultationFormScreen,
  Emergency: EmergencyScreen,
  OwnVetForm: OwnVetFormScreen,
  SharedAnimal: SharedAnimalScreen,
  VetPicker: VetPickerScreen,
  VetProfile: VetProfileScreen,
};
