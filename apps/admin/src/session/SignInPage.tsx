import { LoaderCircle } from 'lucide-react';
import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import markUrl from '../assets/mark.svg';
import { LanguageSwitch, Notice } from '../components';
import { type ErrorKey, getErrorKey } from '../i18n';
import type { Services } from '../services/types';
import type { SignedOutState } from './sessionStore';

interface SignInPageProps {
  state: SignedOutState;
  services: Services;
  onIdToken: (idToken: string) => Promise<void>;
}

export function SignInPage({ state, services, onIdToken }: SignInPageProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [errorKey, setErrorKey] = useState<ErrorKey | null>(null);
  const [isPending, startTransition] = useTransition();

  function signIn(idToken: string): void {
    setErrorKey(null);
    startTransition(() => onIdToken(idToken).catch((error) => setErrorKey(getErrorKey(error))));
  }

  return (
    <main className="grid min-h-screen lg:grid-cols-2">
      <section className="relative grid place-content-center justify-items-center gap-3 overflow-hidden bg-primary p-10 text-center text-white">
        <div className="absolute -top-40 -left-40 size-120 rounded-full bg-white/8" />
        <div className="absolute -right-32 -bottom-40 size-96 rounded-full bg-white/8" />
        <img
          src={markUrl}
          alt=""
          className="mb-4 size-32 rounded-full bg-white/10 p-4 ring-12 ring-white/5"
        />
        <p className="text-4xl font-extrabold tracking-tight">{t('app.name')}</p>
        <p className="max-w-sm text-base text-balance">{t('signIn.tagline')}</p>
      </section>
      <section className="grid place-items-center bg-white p-6">
        <div className="grid w-80 gap-6">
          <div>
            <h1 className="text-2xl font-extrabold tracking-tight">{t('app.console')}</h1>
            <p className="mt-2 text-muted">{t('signIn.message')}</p>
          </div>
          {errorKey && <Notice tone="danger">{t(errorKey)}</Notice>}
          {state.status === 'expired' && <Notice tone="info">{t('errors.unauthorized')}</Notice>}
          {state.status === 'notAdmin' && (
            <Notice tone="warning" title={t('signIn.notAdminTitle')}>
              {t('signIn.notAdminMessage', { email: state.email ?? '' })}
            </Notice>
          )}
          {isPending ? (
            <p role="status" className="flex h-10 items-center justify-center gap-2 text-muted">
              <LoaderCircle size={18} className="animate-spin" />
              {t('states.loading')}
            </p>
          ) : (
            <services.GoogleSignInButton
              language={i18n.language}
              onIdToken={signIn}
              onError={() => setErrorKey('errors.google')}
            />
          )}
          <LanguageSwitch />
        </div>
      </section>
    </main>
  );
}
