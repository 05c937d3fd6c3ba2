import { useQuery } from '@tanstack/react-query';
import { getQueueCountsOptions } from '@yaylov/api-client/query';
import { LogOut } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import markUrl from '../assets/mark.svg';
import { DecisionDialog, LanguageSwitch } from '../components';
import { useSession } from '../session/SessionContext';
import { type SectionName, SECTIONS } from './sections';

const COUNT_REFRESH_INTERVAL_MS = 60_000;

const GROUPS = [
  { heading: null, sectionNames: ['overview', 'auditLog'] },
  { heading: 'reference', sectionNames: ['medication', 'guide', 'vaccine_template', 'feed'] },
  {
    heading: 'moderation',
    sectionNames: ['vets', 'licences', 'reports', 'suspensions', 'deletions'],
  },
] as const;

function AccountPanel(): ReactNode {
  const { t } = useTranslation();
  const { profile, signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('decisions.signOut.label');
  return (
    <div className="flex items-center gap-2 pl-3">
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{profile.name}</p>
        <p className="truncate text-xs text-white/70">{profile.email}</p>
      </div>
      <button
        type="button"
        aria-label={label}
        title={label}
        onClick={() => setIsConfirming(true)}
        className="grid size-10 place-items-center rounded-lg text-white/70 hover:bg-white/10 hover:text-white"
      >
        <LogOut size={18} />
      </button>
      {isConfirming && (
        <DecisionDialog
          title={label}
          decisions={[{ name: 'signOut', submit: async () => signOut() }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </div>
  );
}

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useQuery({
    ...getQueueCountsOptions(),
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
  });

  function renderLink(name: SectionName): ReactNode {
    const { path, icon: Icon, countName } = SECTIONS[name];
    const count = (countName && counts?.[countName]) ?? 0;
    return (
      <NavLink
        key={name}
        to={path}
        end={path === '/'}
        onClick={onNavigate}
        className="flex h-10 items-center gap-3 rounded-xl px-3 font-medium text-white/75 -outline-offset-2 hover:bg-white/8 hover:text-white aria-[current=page]:bg-primary aria-[current=page]:font-semibold aria-[current=page]:text-white"
      >
        <Icon size={18} />
        <span className="flex-1 truncate">{t(`pages.${name}.title`)}</span>
        {count > 0 && (
          <span className="min-w-6 rounded-full bg-white px-1.5 text-center text-xs leading-5 font-bold text-navy">
            {count}
          </span>
        )}
      </NavLink>
    );
  }

  return (
    <aside className="flex flex-col gap-5 px-4 py-5 text-white lg:sticky lg:top-0 lg:h-screen">
      <div className="flex items-center gap-3 px-2">
        <img src={markUrl} alt="" className="size-10 rounded-xl bg-primary p-1" />
        <div>
          <p className="text-lg leading-tight font-extrabold">{t('app.name')}</p>
          <p className="text-xs text-white/70">{t('app.console')}</p>
        </div>
      </div>
      <nav
        aria-label={t('app.menu')}
        className="grid flex-1 grid-cols-1 content-start gap-4 overflow-y-auto"
      >
        {GROUPS.map(({ heading, sectionNames }) => (
          <div key={heading}>
            {heading && (
              <p className="mb-1.5 px-3 text-xs font-bold tracking-wider text-white/55 uppercase">
                {t(`app.groups.${heading}`)}
              </p>
            )}
            {sectionNames.map(renderLink)}
          </div>
        ))}
      </nav>
      <div className="grid grid-cols-1 gap-3 border-t border-white/10 pt-4">
        <LanguageSwitch isOnDark />
        <AccountPanel />
      </div>
    </aside>
  );
}
