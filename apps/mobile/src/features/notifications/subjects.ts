import type { NavigationProp } from '@react-navigation/native';
import type { SubjectType } from '@yaylov/api-client';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

interface Subject {
  icon: IconName;
  tone: Tone;
  /** The OpenAPI tags of the queries that a notification about it makes stale. */
  queryTags: string[];
  open?: (navigation: Navigation, id: string) => void;
}

/** What a notification or a conversation can be about. */
const SUBJECTS: Record<SubjectType, Subject> = {
  animal: {
    icon: 'cow',
    tone: 'primary',
    queryTags: [],
    open: (navigation, animalId) => navigation.navigate('AnimalDetail', { animalId }),
  },
  conversation: {
    icon: 'message-text-outline',
    tone: 'info',
    // The chat's own events refresh its queries.
    queryTags: [],
    open: (navigation, conversationId) => navigation.navigate('Chat', { conversationId }),
  },

  booking: {
    icon: 'calendar-clock-outline',
    tone: 'success',
    queryTags: ['bookings', 'slots'],
    open: (navigation, bookingId) => navigation.navigate('BookingDetail', { bookingId }),
  },
  consultation: {
    icon: 'stethoscope',
    tone: 'info',
    queryTags: ['consultations'],
    open: (navigation, consultationId) =>
      navigation.navigate('ConsultationDetail', { consultationId }),
  },
  vet_profile: {
    icon: 'check-decagram-outline',
    tone: 'info',
    queryTags: ['vetProfile'],
    open: (navigation) => navigation.navigate('VetConsole'),
  },

  order: {
    icon: 'package-variant-closed',
    tone: 'primary',
    queryTags: ['orders', 'products'],
    open: (navigation, orderId) => navigation.navigate('OrderDetail', { orderId }),
  },
  product: {
    icon: 'storefront-outline',
    tone: 'primary',
    queryTags: ['products'],
    open: (navigation, productId) => navigation.navigate('ProductDetail', { productId }),
  },
  seller_profile: {
    icon: 'store-check-outline',
    tone: 'info',
    queryTags: ['seller', 'products'],
    open: (navigation) => navigation.navigate('SellerConsole', { section: 'products' }),
  },

  lot: {
    icon: 'gavel',
    tone: 'warning',
    queryTags: ['lots'],
    open: (navigation, lotId) => navigation.navigate('Lot', { lotId }),
  },
};

/** A newer server may name a subject type that this version of the app lacks. */
export function getSubject(type: string): Subject {
  const subjects: Partial<Record<string, Subject>> = SUBJECTS;
  return subjects[type] ?? { icon: 'bell-outline', tone: 'neutral', queryTags: [] };
}
