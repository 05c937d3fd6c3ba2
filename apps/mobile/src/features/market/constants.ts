export const CATEGORIES = ['feed', 'medicine', 'equipment'] as const;
export const UNITS = ['kg', 'sack', 'bale', 'tonne', 'litre', 'piece'] as const;
export const DELIVERY_METHODS = ['delivery', 'pickup'] as const;
export const MAX_STOCK = 10_000_000;
export const MAX_ADDRESS_LENGTH = 300;
