import type { ProductCategory, ProductSort, Region } from '@yaylov/api-client';

export interface ProductFilters {
  category?: ProductCategory;
  region?: Region;
  sort: ProductSort;
}

export const DEFAULT_FILTERS: ProductFilters = { sort: 'newest' };
export const SORTS = ['newest', 'price_ascending', 'price_descending'] as const;

/** Counts the choices of the filter sheet; the category has its own chips. */
export function countSheetFilters({ region, sort }: ProductFilters): number {
  return Number(region !== undefined) + Number(sort !== DEFAULT_FILTERS.sort);
}
