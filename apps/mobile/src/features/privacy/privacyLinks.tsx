import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, ListRow } from '../../components';
import { PrivacyNotice } from './PrivacyNotice';

export function PrivacyRow(): ReactNode {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-lock-outline"
      tone="info"
      title={t('title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}

/** For screens outside the navigator. Android's back button closes the modal. */
export function PrivacyLink(): ReactNode {
  const { t } = useTranslation('privacy');
  const [isOpen, setIsOpen] = useState(false);
  const isMotionReduced = useReducedMotion();
  const closeNotice = () => setIsOpen(false);
  return (
    <>
      <Button isCompact variant="text" label={t('title')} onPress={() => setIsOpen(true)} />
      <Modal
        visible={isOpen}
        animationType={isMotionReduced ? 'none' : 'slide'}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeNotice}
      >
        <PrivacyNotice onBack={closeNotice} />
      </Modal>
    </>
  );
}
