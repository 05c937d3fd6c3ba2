import { useQuery } from '@tanstack/react-query';
import { getAdminOverviewOptions, getQueueCountsOptions } from '@yaylov/api-client/query';
import { formatNumber } from '@yaylov/common/text';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Card, ErrorState, TONE_CLASSES } from '../../components';
import { Page } from '../../layout/Page';
import { SECTIONS } from '../../layout/sections';
import { ActivityChart, RegionChart } from './charts';

const QUEUE_NAMES = ['vets', 'licences', 'reports', 'deletions'] as const;
const TOTAL_NAMES = ['accounts', 'verifiedVets', 'listedProducts', 'liveLots'] as const;

function Count({ value }: { value: number | undefined }): ReactNode {
  if (value === undefined) return <span className="skeleton my-1 block h-7 w-14" />;
  return (
    <span className="block text-3xl font-extrabold tracking-tight">{formatNumber(value)}</span>
  );
}

function QueueTile({
  name,
  count,
}: {
  name: (typeof QUEUE_NAMES)[number];
  count?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { path, icon: Icon } = SECTIONS[name];
  return (
    <Link
      to={path}
      className="card grid content-start gap-3 p-5 transition hover:border-primary-border hover:shadow-md"
    >
      <span className="flex items-center gap-3">
        <span
          className={`grid size-11 place-items-center rounded-xl ${TONE_CLASSES[count ? 'primary' : 'neutral']}`}
        >
          <Icon size={22} />
        </span>
        <Count value={count} />
        <ChevronRight size={18} className="ml-auto text-muted" />
      </span>
      <span className="font-medium text-body">{t(`overview.queues.${name}`)}</span>
    </Link>
  );
}

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const overview = useQuery(getAdminOverviewOptions());
  const queueCounts = useQuery(getQueueCountsOptions());
  const error = overview.error ?? queueCounts.error;
  const chartSkeleton = <div className="skeleton h-80 opacity-50" />;

  return (
    <Page title={t('pages.overview.title')} subtitle={t('pages.overview.subtitle')}>
      {error ? (
        <div className="card">
          <ErrorState
            error={error}
            onRetry={() => Promise.all([overview.refetch(), queueCounts.refetch()])}
          />
        </div>
      ) : (
        <>
          <div className="grid grid-cols-2 gap-5 xl:grid-cols-4">
            {QUEUE_NAMES.map((name) => (
              <QueueTile key={name} name={name} count={queueCounts.data?.[name]} />
            ))}
          </div>
          <dl className="card grid grid-cols-2 gap-y-5 divide-border py-5 xl:grid-cols-4 xl:divide-x">
            {TOTAL_NAMES.map((name) => (
              <div key={name} className="grid gap-1 px-6">
                <dt className="text-muted">{t(`overview.totals.${name}`)}</dt>
                <dd>
                  <Count value={overview.data?.totals[name]} />
                </dd>
              </div>
            ))}
          </dl>
          <div className="grid gap-5 xl:grid-cols-[5fr_3fr]">
            <Card title={t('overview.activity')} description={t('overview.activityPeriod')}>
              {overview.data ? <ActivityChart days={overview.data.days} /> : chartSkeleton}
            </Card>
            <Card title={t('overview.regions')} description={t('overview.regionsDescription')}>
              {overview.data ? <RegionChart regions={overview.data.regions} /> : chartSkeleton}
            </Card>
          </div>
        </>
      )}
    </Page>
  );
}
