import { z } from 'zod';

import { fieldSchemas, i18n } from '../../../i18n';

export const VISIT_PLACES = ['clinic', 'farm'] as const;

export const bookingSchema = z
  .object({
    slotId: fieldSchemas.id(),
    animalId: z.string().nullable(),
    reason: fieldSchemas.text(500),
    place: fieldSchemas.choice(VISIT_PLACES),
    address: fieldSchemas.optionalText(200),
  })
  .refine(({ place, address }) => place === 'clinic' || address !== null, {
    path: ['address'],
    error: () => i18n.t('validation.required'),
    // Runs although other fields are invalid, so that every error shows at once.
    when: () => true,
  })
  .transform((values) => ({ ...values, address: values.place === 'farm' ? values.address : null }));

export type BookingValues = z.output<typeof bookingSchema>;
