import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ProductResponse } from '@yaylov/api-client';
import { deleteProductMutation, updateProductMutation } from '@yaylov/api-client/query';
import { useTranslation } from 'react-i18next';

import { type SwipeAction, useActionSheet, useConfirm, useToast } from '../../components';
import { useRefetchMarket } from '../market';

interface ProductActions {
  listSwipeActions: (product: ProductResponse) => SwipeAction[];
  /** Offers the swipe actions, editing and the buyer's view in a sheet. */
  openMenu: (product: ProductResponse) => Promise<void>;
}

export function useProductActions(): ProductActions {
  const { t } = useTranslation(['sellerConsole', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const chooseAction = useActionSheet();
  const refetchMarket = useRefetchMarket();
  const callbacks = { onError: toast.showError, onSettled: () => void refetchMarket('products') };
  const update = useMutation({
    ...updateProductMutation(),
    ...callbacks,
    onSuccess: ({ active }) => toast.show(t(active ? 'products.resumed' : 'products.paused')),
  });
  const deletion = useMutation({
    ...deleteProductMutation(),
    ...callbacks,
    onSuccess: () => toast.show(t('common:deleted')),
  });

  async function confirmDeletion({ id, title }: ProductResponse): Promise<void> {
    const isConfirmed = await confirm({
      title: t('products.deleteTitle', { title }),
      message: t('products.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  }

  function listSwipeActions(product: ProductResponse): SwipeAction[] {
    const { id, active } = product;
    return [
      {
        label: t(active ? 'products.pause' : 'products.resume'),
        icon: active ? 'pause' : 'play',
        tone: active ? 'warning' : 'success',
        onPress: () => update.mutate({ path: { id }, body: { active: !active } }),
      },
      {
        label: t('common:actions.delete'),
        icon: 'trash-can-outline',
        tone: 'danger',
        onPress: () => void confirmDeletion(product),
      },
    ];
  }

  async function openMenu(product: ProductResponse): Promise<void> {
    const params = { productId: product.id };
    const actions: SwipeAction[] = [
      {
        label: t('common:actions.edit'),
        icon: 'pencil-outline',
        tone: 'primary',
        onPress: () => navigation.navigate('ProductForm', params),
      },
      {
        label: t('products.view'),
        icon: 'eye-outline',
        tone: 'info',
        onPress: () => navigation.navigate('ProductDetail', params),
      },
      ...listSwipeActions(product),
    ];
    const chosenLabel = await chooseAction({
      title: product.title,
      actions: actions.map(({ label, icon, tone }) => ({ value: label, label, icon, tone })),
    });
    actions.find(({ label }) => label === chosenLabel)?.onPress();
  }

  return { listSwipeActions, openMenu };
}
