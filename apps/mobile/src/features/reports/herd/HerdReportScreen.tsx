import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { animals, flockChanges } from '../../../database';
import { useToday } from '../../../i18n';
import { useLocalQuery } from '../../../sync';
import { type Species, SPECIES, useAddAnimalAction } from '../../farm';
import { useDocumentSharing } from '../documents/useDocumentSharing';
import { getPresetPeriod } from '../period';
import { calculateBalance } from './balance';
import { BalanceCard } from './BalanceCard';
import { HeadCountChart } from './HeadCountChart';
import { listMovements, type Movement, UNKNOWN_DATE } from './movements';
import { DEFAULT_PRESET, PeriodPicker } from './PeriodPicker';

function HerdReport({ allMovements }: { allMovements: Movement[] }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const today = useToday();
  const { shareTreatmentRegister, isPreparing } = useDocumentSharing();
  const [period, setPeriod] = useState(() => getPresetPeriod(DEFAULT_PRESET, today));
  const [species, setSpecies] = useState<Species | 'all'>('all');

  const speciesOptions = SPECIES.filter((value) =>
    allMovements.some((movement) => movement.species === value),
  ).map((value) => ({ value, label: t(`common:speciesPlural.${value}`) }));
  const movements = allMovements.filter(
    (movement) => species === 'all' || movement.species === species,
  );
  const undatedCount = movements.filter(
    ({ date, reason }) => date === UNKNOWN_DATE && reason === 'initial',
  ).length;

  return (
    <>
      <PeriodPicker period={period} onChange={setPeriod} />
      <SectionLabel title={t('herd.title')} />
      {speciesOptions.length > 1 && (
        <ChipRow<Species | 'all'>
          label={t('herd.species')}
          options={[{ value: 'all', label: t('common:all') }, ...speciesOptions]}
          value={species}
          onChange={setSpecies}
        />
      )}
      <BalanceCard balance={calculateBalance(movements, period)} />
      {undatedCount > 0 && (
        <Text variant="caption">
          {t('herd.undated', { heads: t('common:counts.head', { count: undatedCount }) })}
        </Text>
      )}
      <HeadCountChart movements={movements} period={period} />
      <SectionLabel title={t('documents')} />
      <ListCard>
        <ListRow
          icon="file-pdf-box"
          tone="danger"
          title={t('register.title')}
          subtitle={t(isPreparing ? 'preparing' : 'register.hint')}
          trailing={<Icon name="share-variant-outline" />}
          isDisabled={isPreparing}
          onPress={() => shareTreatmentRegister(period)}
        />
      </ListCard>
      <Text variant="caption">{t('healthRecord.location')}</Text>
    </>
  );
}

export function HerdReportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const addAnimalAction = useAddAnimalAction();
  const query = useLocalQuery({
    queryKey: ['herdMovements'],
    tables: [animals, flockChanges],
    queryFn: listMovements,
  });
  const empty = (
    <EmptyState
      picture="chart"
      title={t('empty.title')}
      message={t('empty.message')}
      action={addAnimalAction}
    />
  );
  return (
    <Screen title={t('title')}>
      <QueryView query={query} empty={empty}>
        {(movements) => <HerdReport allMovements={movements} />}
      </QueryView>
    </Screen>
  );
}
