import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet, useConfirm, useToast } from '../../components';
import { type ImageSource, useServices } from '../../services';
import { useProfile } from '../../session';
import { useAccount } from '../../sync';
import { deletePick, type InterruptedPick, readInterruptedPick, savePick } from './interruptedPick';

interface PhotoPickerOptions<Draft> {
  /** Receives the id of the stored photo. */
  onPick: (photoId: string) => void;
  /** Returns the screen's unsaved input, which must be serialisable as JSON. */
  getDraft: () => Draft;
  /** Called on mount when the app was destroyed during this screen's pick. `onPick` follows. */
  restoreDraft: (draft: Draft) => void;
}

interface PhotoPicker {
  /** Asks for the camera or the gallery. A denial or a failure is explained on screen. */
  pickPhoto: () => Promise<void>;
  isPicking: boolean;
}

export function usePhotoPicker<Draft>({
  onPick,
  getDraft,
  restoreDraft,
}: PhotoPickerOptions<Draft>): PhotoPicker {
  const { t } = useTranslation(['photos', 'common']);
  const { clock, crashReporter, imagePicker, links } = useServices();
  const { id: profileId } = useProfile();
  const { name, params } = useRoute();
  const { photoQueue } = useAccount();
  const openActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const route = { name, params };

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

  async function launchPicker(source: ImageSource): Promise<string | null> {
    await savePick({ profileId, startedAtMs: clock.getTime(), route, draft: getDraft() });
    const result = await imagePicker.pickImage(source).finally(deletePick);
    if (result.status === 'denied') void explainDenial(source);
    return result.status === 'picked' ? result.uri : null;
  }

  async function storePhoto(getImageUri: () => Promise<string | null>): Promise<void> {
    setIsPicking(true);
    try {
      const uri = await getImageUri();
      if (uri) onPick(await photoQueue.addDraft(uri));
    } catch {
      toast.showErrorMessage(t('pickFailed'));
    } finally {
      setIsPicking(false);
    }
  }

  const resumePick = useEffectEvent(async (pick: InterruptedPick | null) => {
    if (!pick || JSON.stringify(pick.route) !== JSON.stringify(route)) return;
    await deletePick();
    restoreDraft(pick.draft as Draft);
    await storePhoto(() => imagePicker.getPendingImageUri());
  });

  useEffect(() => {
    readInterruptedPick(profileId, clock.getTime())
      .then((pick) => resumePick(pick))
      .catch((error: unknown) => crashReporter.recordError(error));
  }, [profileId, clock, crashReporter]);

  return {
    isPicking,
    async pickPhoto() {
      const source = await askForSource();
      if (source) await storePhoto(() => launchPicker(source));
    },
  };
}

/** Returns a function that uploads a picked photo now, unless the server has it. It throws offline. */
export function useUploadPhoto(): (photoId: string) => Promise<void> {
  const { photoQueue } = useAccount();
  return (photoId) => photoQueue.upload(photoId);
}
