import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  Row,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {
  discardRejectedRow,
  resumeRejectedRow,
  useLocalMutation,
  useSyncEngine,
} from '../../../sync';
import { AnimalPicture, getAnimalTitle, joinDetails } from '../../farm';
import type { Problem } from '../problems';
import { useEditProblem } from '../useEditProblem';
import { RenameTagSheet } from './RenameTagSheet';

const EXPLAINED_REASONS = ['duplicate_tag', 'invalid_reference', 'not_found', 'read_only'] as const;

function CorrectionButtons({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation(['syncStatus', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const { requestSync } = useSyncEngine();
  const [isRenaming, setIsRenaming] = useState(false);
  const editRow = useEditProblem(problem);
  const { id, animal, reason } = problem;
  const resume = useLocalMutation((writer) => resumeRejectedRow(writer.db, id), {
    onSuccess: requestSync,
    onError: (error) => toast.showError(error),
  });

  if (animal && reason === 'duplicate_tag') {
    return (
      <>
        <Button isCompact label={t('rename.title')} onPress={() => setIsRenaming(true)} />
        <RenameTagSheet isOpen={isRenaming} animal={animal} onClose={() => setIsRenaming(false)} />
      </>
    );
  }
  return (
    <>
      {editRow && <Button isCompact label={t('problem.edit')} onPress={editRow} />}
      {!editRow && animal && !animal.isDeleted && reason !== 'read_only' && (
        <Button
          isCompact
          label={t('problem.openAnimal')}
          onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
        />
      )}
      <Button
        isCompact
        variant="outline"
        label={t('problem.resend')}
        onPress={() => resume.mutate()}
      />
    </>
  );
}

function DiscardButton({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation('syncStatus');
  const confirm = useConfirm();
  const toast = useToast();
  const effect = problem.isOnlyOnPhone ? 'remove' : 'revert';
  const discard = useLocalMutation((writer) => discardRejectedRow(writer, problem.id), {
    onSuccess: () => toast.show(t(`${effect}.done`)),
    onError: (error) => toast.showError(error),
  });

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${effect}.title`),
      message: t(`${effect}.message`),
      confirmLabel: t(`${effect}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      discard.mutate();
    }
  }

  return (
    <Button
      isCompact
      variant="dangerOutline"
      label={t(`${effect}.action`)}
      onPress={() => void confirmAndDiscard()}
    />
  );
}

/** One rejected row: what it is, why the server refused it, and what the user can do. */
export function ProblemCard({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation(['syncStatus', 'common']);
  const { animal, tagHolder, entityType } = problem;
  const reason = EXPLAINED_REASONS.find((known) => known === problem.reason) ?? 'invalid_fields';
  const entityName = t(`entities.${entityType}`);
  const title = joinDetails([animal && getAnimalTitle(animal), problem.title]);
  const tagHolderText =
    tagHolder &&
    t('problem.tagHolder', {
      animal: joinDetails([
        getAnimalTitle(tagHolder),
        t(`common:animalKind.${tagHolder.species}.${tagHolder.sex}`),
      ]),
    });

  return (
    <Card>
      <Row gap="md">
        {animal ? (
          <AnimalPicture animal={animal} />
        ) : (
          <IconTile icon="file-document-outline" size="md" />
        )}
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{title || entityName}</Text>
          {title ? <Text variant="caption">{entityName}</Text> : null}
        </Column>
      </Row>
      <Notice
        tone="danger"
        title={t(`reasons.${reason}.title`)}
        message={tagHolderText ?? t(`reasons.${reason}.message`)}
      />
      <Column gap="sm">
        <CorrectionButtons problem={problem} />
        <DiscardButton problem={problem} />
      </Column>
    </Card>
  );
}
