import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  backPath?: string;
  actions?: ReactNode;
  /** Stays in view under the title. */
  notice?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  backPath,
  actions,
  notice,
  children,
}: PageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${title} · ${t('app.name')}`}</title>
      <header className="sticky top-0 z-10 grid gap-3 border-b border-border bg-white px-4 py-3.5 lg:px-8">
        <div className="flex min-h-12 flex-wrap items-center gap-3">
          {backPath && (
            <Link
              to={backPath}
              aria-label={t('actions.back')}
              className="-ml-2 grid size-10 place-items-center rounded-lg text-primary hover:bg-primary-tint"
            >
              <ArrowLeft size={20} />
            </Link>
          )}
          <div className="min-w-48 flex-1">
            <h1 className="truncate text-xl font-extrabold tracking-tight">{title}</h1>
            {subtitle && <div className="text-[13px] text-muted">{subtitle}</div>}
          </div>
          {actions}
        </div>
        {notice}
      </header>
      <div className="mx-auto grid max-w-350 grid-cols-1 gap-5 px-4 py-6 lg:px-8">{children}</div>
    </>
  );
}
