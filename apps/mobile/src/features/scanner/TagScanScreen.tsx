import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, Screen } from '../../components';
import { useStore } from '../../sync';
import { findAnimalByTag } from './findAnimalByTag';
import { TagScanner } from './TagScanner';
import { TypedTagCard } from './TypedTagCard';

/** Opens the animal that wears the scanned tag, or offers to add it. */
export function TagScanScreen(): ReactElement {
  const { t } = useTranslation(['scanner', 'farm']);
  const navigation = useNavigation();
  const store = useStore();
  const lookup = useMutation({
    networkMode: 'always',
    mutationFn: (tag: string) => findAnimalByTag(store.db, tag),
    onSuccess: (animal) => {
      if (!animal) return;
      navigation.dispatch(StackActions.replace('AnimalDetail', { animalId: animal.id }));
    },
  });

  function renderContent(): ReactNode {
    if (lookup.isError) return <ErrorState error={lookup.error} onRetry={lookup.reset} />;
    if (lookup.data !== null) {
      return (
        <>
          <TagScanner onScan={lookup.mutate} />
          <TypedTagCard onSubmit={lookup.mutate} />
        </>
      );
    }
    const tag = lookup.variables;
    return (
      <EmptyState
        picture="search"
        title={t('unknown.title', { tag })}
        message={t('unknown.message')}
        action={{
          label: t('farm:addAnimal'),
          icon: 'plus',
          onPress: () => navigation.dispatch(StackActions.replace('AnimalForm', { tag })),
        }}
      >
        <Button isCompact variant="text" label={t('scanAgain')} onPress={lookup.reset} />
      </EmptyState>
    );
  }

  return <Screen title={t('title')}>{renderContent()}</Screen>;
}
