import { CircleAlert, Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { Button, StateMessage } from '../components';
import { Page } from './Page';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const action = <Button onClick={() => void navigate('/')}>{t('pages.overview.title')}</Button>;
  return (
    <Page title={t('app.console')}>
      <div className="card">
        <StateMessage
          icon={Compass}
          title={t('states.notFoundTitle')}
          message={t('states.notFoundMessage')}
          action={action}
        />
      </div>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  const action = <Button onClick={() => location.reload()}>{t('actions.retry')}</Button>;
  return (
    <Page title={t('app.console')}>
      <div className="card">
        <StateMessage
          icon={CircleAlert}
          tone="danger"
          title={t('states.errorTitle')}
          message={t('errors.unknown')}
          action={action}
        />
      </div>
    </Page>
  );
}
