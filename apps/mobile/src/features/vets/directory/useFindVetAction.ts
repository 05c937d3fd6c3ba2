import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The action of an empty state that leads to the list of vets. */
export function useFindVetAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  return {
    label: t('bookings.findVet'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Vets' }, { pop: true }),
  };
}
