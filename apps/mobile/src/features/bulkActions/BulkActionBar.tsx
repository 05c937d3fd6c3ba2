import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type IconName,
  IconTile,
  type Option,
  Row,
  SelectSheet,
  Text,
  Touchable,
} from '../../components';
import { radius, spacing, type Tone } from '../../theme';
import {
  GROUP_ICON,
  GroupNameSheet,
  NEW_GROUP_VALUE,
  useGroupOptions,
  useMoveAnimals,
} from '../farm';

const NO_GROUP_VALUE = 'none';

interface BulkAction {
  name: 'move' | 'treat' | 'vaccinate' | 'sell';
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** The actions that apply to every one of `animalIds`. Each ends with a toast that can undo it. */
export function BulkActionBar({ animalIds }: { animalIds: string[] }): ReactElement {
  const { t } = useTranslation(['bulkActions', 'farm']);
  const navigation = useNavigation();
  const groupOptions = useGroupOptions();
  const moveAnimals = useMoveAnimals();
  const [openSheet, setOpenSheet] = useState<'groups' | 'newGroup' | null>(null);
  const isDisabled = animalIds.length === 0 || moveAnimals.isPending;

  const actions: BulkAction[] = [
    { name: 'move', icon: GROUP_ICON, tone: 'info', onPress: () => setOpenSheet('groups') },
    {
      name: 'treat',
      icon: 'pill',
      tone: 'success',
      onPress: () => navigation.navigate('BulkTreatment', { animalIds }),
    },
    {
      name: 'vaccinate',
      icon: 'needle',
      tone: 'primary',
      onPress: () => navigation.navigate('VaccinationForm', { animalIds }),
    },
    {
      name: 'sell',
      icon: 'cash',
      tone: 'warning',
      onPress: () => navigation.navigate('DisposalForm', { animalIds }),
    },
  ];
  const moveOptions: Option<string>[] = [
    ...groupOptions,
    { value: NO_GROUP_VALUE, label: t('farm:groups.none'), icon: 'minus-circle-outline' },
  ];

  function selectGroup(value: string) {
    if (value === NEW_GROUP_VALUE) setOpenSheet('newGroup');
    else moveAnimals.mutate({ animalIds, groupId: value === NO_GROUP_VALUE ? null : value });
  }

  return (
    <Row gap="xs" align="flex-start">
      {actions.map(({ name, icon, tone, onPress }) => (
        <Touchable
          key={name}
          aria-label={t(`actions.${name}`)}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
          <Text variant="badge" align="center">
            {t(`actions.${name}`)}
          </Text>
        </Touchable>
      ))}
      <SelectSheet
        isOpen={openSheet === 'groups'}
        onClose={() => setOpenSheet(null)}
        title={t('moveTitle')}
        options={moveOptions}
        value={null}
        onSelect={selectGroup}
      />
      <GroupNameSheet
        isOpen={openSheet === 'newGroup'}
        onClose={() => setOpenSheet(null)}
        onSaved={selectGroup}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radius.input },
});
