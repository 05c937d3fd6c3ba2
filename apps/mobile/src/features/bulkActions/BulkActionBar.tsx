import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type IconName, IconTile, Row, Text, Touchable } from '../../components';
import { radius, spacing, type Tone } from '../../theme';
import { GROUP_ICON, GroupPickerSheet, useMoveAnimals } from '../farm';

interface BulkAction {
  name: 'move' | 'treat' | 'vaccinate' | 'sell';
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** The actions that apply to every one of `animalIds`. Each ends with a toast that can undo it. */
export function BulkActionBar({ animalIds }: { animalIds: string[] }): ReactElement {
  const { t } = useTranslation('bulkActions');
  const navigation = useNavigation();
  const moveAnimals = useMoveAnimals();
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);
  const isDisabled = animalIds.length === 0 || moveAnimals.isPending;

  const actions: BulkAction[] = [
    { name: 'move', icon: GROUP_ICON, tone: 'info', onPress: () => setIsGroupSheetOpen(true) },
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
      <GroupPickerSheet
        hasNoGroupOption
        isOpen={isGroupSheetOpen}
        onClose={() => setIsGroupSheetOpen(false)}
        title={t('moveTitle')}
        onSelect={(groupId) => moveAnimals.mutate({ animalIds, groupId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radius.input },
});
