import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { useToast } from '../overlays/Toast';

/** Returns a function that opens the dialer, or shows the number on a device that has none. */
export function useDial(): (phone: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const format = useFormat();
  const toast = useToast();
  return (phone) => {
    links
      .dial(phone)
      .catch(() => toast.showErrorMessage(t('states.dialFailed', { phone: format.phone(phone) })));
  };
}
