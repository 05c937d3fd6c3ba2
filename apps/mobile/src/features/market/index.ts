import { ProductDetailScreen } from './catalog/ProductDetailScreen';
import { MyOrdersScreen } from './orders/MyOrdersScreen';
import { OrderDetailScreen } from './orders/OrderDetailScreen';
import { OrderFormScreen } from './orders/OrderFormScreen';

export { ListingStatusNotice } from './catalog/ListingStatusNotice';
export { MarketScreen } from './catalog/MarketScreen';
export { CATEGORIES, MAX_ADDRESS_LENGTH, MAX_STOCK, UNITS } from './constants';
export { OrderActionButtons } from './orders/OrderActionButtons';
export { OrderRow } from './orders/OrderRow';
export { type OrderActions, useOrderActions } from './orders/useOrderActions';
export { ProductTile } from './ProductImage';
export { getErrorNumber, useRefetchMarket } from './requests';
export { useMarketText } from './useMarketText';

export const marketScreens = {
  ProductDetail: ProductDetailScreen,
  OrderForm: OrderFormScreen,
  OrderDetail: OrderDetailScreen,
  MyOrders: MyOrdersScreen,
};
