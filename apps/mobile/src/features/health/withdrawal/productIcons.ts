import type { IconName } from '../../../components';
import type { Product } from './rules';

export const PRODUCT_ICONS: Record<Product, IconName> = {
  milk: 'cup-off-outline',
  egg: 'egg-off-outline',
  meat: 'food-steak-off',
};
