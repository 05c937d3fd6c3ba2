import { Menu } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';

import { Sidebar } from './Sidebar';

export function Shell(): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <div className="min-h-screen lg:grid lg:grid-cols-[300px_minmax(0,1fr)]">
      <button
        type="button"
        aria-expanded={isMenuOpen}
        onClick={() => setIsMenuOpen(!isMenuOpen)}
        className="flex h-12 w-full items-center gap-3 bg-navy px-4 font-bold text-white lg:hidden"
      >
        <Menu size={20} />
        {t('app.menu')}
      </button>
      <div className={`bg-navy lg:block ${isMenuOpen ? '' : 'hidden'}`}>
        <Sidebar onNavigate={() => setIsMenuOpen(false)} />
      </div>
      <main>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
