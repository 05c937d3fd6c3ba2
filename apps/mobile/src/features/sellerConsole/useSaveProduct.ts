import { createProduct, type ProductResponse, updateProduct } from '@yaylov/api-client';
import { useRef, useState } from 'react';

import { createId } from '../../sync';
import { getErrorNumber, useRefetchMarket } from '../market';
import { useUploadPhoto } from '../photos';
import { getProductChanges, type ProductValues } from './productChanges';

/** Returns a function that creates the product, or edits `product`. It may be called again after a failure. */
export function useSaveProduct(
  product?: ProductResponse,
): (values: ProductValues) => Promise<void> {
  const uploadPhoto = useUploadPhoto();
  const refetchMarket = useRefetchMarket();
  const [id] = useState(() => product?.id ?? createId());
  // What the server is believed to hold: the product as the form opened, or the first attempt.
  const baselineRef = useRef<ProductValues | undefined>(product);

  return async (values) => {
    if (values.photoId && values.photoId !== product?.photoId) await uploadPhoto(values.photoId);
    const baseline = (baselineRef.current ??= values);
    try {
      if (!product) await createProduct({ body: { id, ...values } });
      // A repeated create returns the first attempt's product, so later corrections are an edit.
      const changes = getProductChanges(baseline, values);
      if (Object.keys(changes).length > 0) await updateProduct({ path: { id }, body: changes });
    } catch (error) {
      const stock = getErrorNumber(error, 'stock_changed', 'stock');
      if (stock !== null) baselineRef.current = { ...baseline, stock };
      throw error;
    } finally {
      void refetchMarket('products');
    }
  };
}
