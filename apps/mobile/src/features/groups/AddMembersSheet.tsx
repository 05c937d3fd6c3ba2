import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet } from '../../components';
import { spacing } from '../../theme';
import { AnimalOptions, toggleMember, useMoveAnimals } from '../farm';

interface AddMembersSheetProps {
  groupId: string;
  isOpen: boolean;
  onClose: () => void;
}

function MemberSelection({ groupId, onClose }: Omit<AddMembersSheetProps, 'isOpen'>) {
  const { t } = useTranslation('farm');
  const [animalIds, setAnimalIds] = useState<ReadonlySet<string>>(new Set());
  const moveAnimals = useMoveAnimals();
  const count = animalIds.size;

  return (
    <>
      <AnimalOptions
        role="checkbox"
        filter={{ excludedGroupId: groupId }}
        isSelected={({ id }) => animalIds.has(id)}
        onPress={({ id }) => setAnimalIds(toggleMember(animalIds, id))}
      />
      <Column style={{ paddingBottom: spacing.md }}>
        <Button
          label={t('groups.addSelected', { count })}
          isDisabled={count === 0}
          isLoading={moveAnimals.isPending}
          onPress={() =>
            moveAnimals.mutate({ animalIds: [...animalIds], groupId }, { onSuccess: onClose })
          }
        />
      </Column>
    </>
  );
}

export function AddMembersSheet({ isOpen, ...props }: AddMembersSheetProps): ReactElement {
  const { t } = useTranslation('farm');
  return (
    <Sheet isTall isOpen={isOpen} onClose={props.onClose} title={t('groups.addMembers')}>
      <MemberSelection {...props} />
    </Sheet>
  );
}
