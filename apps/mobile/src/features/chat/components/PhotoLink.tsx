import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../../../components';

interface PhotoLinkProps {
  /** Null renders `children` without a link. */
  photoId: string | null;
  children: ReactNode;
}

/** Opens the photo on a screen of its own, where it can be zoomed. */
export function PhotoLink({ photoId, children }: PhotoLinkProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  if (!photoId) return children;
  return (
    <Touchable
      aria-label={t('openPhoto')}
      onPress={() => navigation.navigate('ChatPhoto', { photoId })}
    >
      {children}
    </Touchable>
  );
}
