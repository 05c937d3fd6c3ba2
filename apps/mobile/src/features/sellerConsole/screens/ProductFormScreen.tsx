import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getProductOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '../../../components';
import { ProductForm } from '../components/ProductForm';

function EditProductForm({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation('sellerConsole');
  // Not cached after the form closes, so that the next edit starts from the current stock.
  const query = useQuery({ ...getProductOptions({ path: { id: productId } }), gcTime: 0 });
  return (
    <LoadedScreen title={t('productForm.editTitle')} query={query}>
      {(product) => <ProductForm product={product} />}
    </LoadedScreen>
  );
}

export function ProductFormScreen({ route }: StaticScreenProps<{ productId?: string }>): ReactNode {
  const { productId } = route.params;
  return productId ? <EditProductForm productId={productId} /> : <ProductForm />;
}
