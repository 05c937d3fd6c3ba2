import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';

/** Returns a function that opens the dialer, or shows the number on a device that has none. */
export function useDial(): (phone: string) => void {
  const { t } = useTranslation('vets');
  const { links } = useServices();
  const format = useFormat();
  const toast = useToast();
  return (phone) => {
    links
      .dial(phone)
      .catch(() => toast.showErrorMessage(t('actions.dialFailed', { phone: format.phone(phone) })));
  };
}
