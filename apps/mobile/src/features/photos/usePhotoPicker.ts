import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet, useConfirm, useToast } from '../../components';
import { type ImageSource, useServices } from '../../services';
import { useAccount } from '../../sync';

export interface PhotoPicker {
  /**
   * Resolves to the id of the stored photo, or to null when the user cancels, denies the permission
   * or the photo cannot be stored; the last two are explained on screen. Without `source` it asks
   * for one.
   */
  pickPhoto: (source?: ImageSource) => Promise<string | null>;
  isPicking: boolean;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation(['photos', 'common']);
  const { imagePicker, links } = useServices();
  const { photoQueue } = useAccount();
  const openActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  function askForSource(): Promise<ImageSource | null> {
    return openActionSheet<ImageSource>({
      title: t('add'),
      actions: [
        { value: 'camera', label: t('source.camera'), icon: 'camera-outline' },
        { value: 'gallery', label: t('source.gallery'), icon: 'image-multiple-outline' },
      ],
    });
  }

  async function explainDenial(source: ImageSource): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t('common:states.permissionTitle'),
      message: t(`denied.${source}`),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) {
      await links.openAppSettings();
    }
  }

  async function pickFromSource(source: ImageSource): Promise<string | null> {
    setIsPicking(true);
    try {
      const result = await imagePicker.pickImage(source);
      if (result.status === 'denied') {
        void explainDenial(source);
      }
      return result.status === 'picked' ? await photoQueue.addDraft(result.uri) : null;
    } catch {
      toast.showErrorMessage(t('pickFailed'));
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return {
    isPicking,
    async pickPhoto(source) {
      const chosenSource = source ?? (await askForSource());
      return chosenSource && pickFromSource(chosenSource);
    },
  };
}

/** Returns a function that uploads a picked photo now, unless the server has it. It throws offline. */
export function useUploadPhoto(): (photoId: string) => Promise<void> {
  const { photoQueue } = useAccount();
  return (photoId) => photoQueue.upload(photoId);
}
