import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components';

/** The action of an empty state that a first animal would fill. */
export function useAddAnimalAction(): ButtonProps {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  return { label: t('addAnimal'), icon: 'plus', onPress: () => navigation.navigate('AnimalForm') };
}
