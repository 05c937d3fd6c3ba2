import { ProductFormScreen } from './screens/ProductFormScreen';
import { SellerConsoleScreen } from './screens/SellerConsoleScreen';
import { SellerFormScreen } from './screens/SellerFormScreen';

export { NewOrdersSection } from './components/NewOrdersSection';
export { ShopRow } from './components/ShopRow';

export const sellerConsoleScreens = {
  SellerConsole: SellerConsoleScreen,
  SellerForm: SellerFormScreen,
  ProductForm: ProductFormScreen,
};
