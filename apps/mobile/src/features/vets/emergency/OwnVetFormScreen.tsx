import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormCard,
  FormScreen,
  PhoneField,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas } from '../../../i18n';
import { formatPhone } from '../../../text';
import { type OwnVetContact, useOwnVetContact, useSaveOwnVetContact } from './ownVetContact';

const schema = z.object({ phone: fieldSchemas.phone(), name: fieldSchemas.optionalText(80) });

function OwnVetForm({ contact }: { contact: OwnVetContact | null }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const toast = useToast();
  const save = useSaveOwnVetContact();
  const form = useZodForm(schema, {
    phone: contact ? formatPhone(contact.phone) : '',
    name: contact?.name ?? '',
  });

  async function saveContact(values: z.output<typeof schema>) {
    // An unedited contact from the directory keeps following that vet's current number.
    const isUnchanged = values.phone === contact?.phone && values.name === contact.name;
    await save.mutateAsync(isUnchanged ? contact : { ...values, vetId: null });
    toast.show(t('ownVet.saved'));
    navigation.goBack();
  }

  async function removeContact() {
    await save.mutateAsync(null);
    toast.show(t('ownVet.removed'), { onUndo: () => save.mutateAsync(contact) });
    navigation.goBack();
  }

  const { control } = form;
  return (
    <FormScreen title={t('emergency.ownVet')} form={form} onSubmit={saveContact}>
      <FormCard>
        <PhoneField
          control={control}
          name="phone"
          label={t('ownVet.phone')}
          hint={t('ownVet.hint')}
        />
        <TextField
          isOptional
          control={control}
          name="name"
          label={t('ownVet.name')}
          autoCapitalize="words"
        />
      </FormCard>
      {contact && (
        <Button
          variant="dangerOutline"
          label={t('ownVet.remove')}
          onPress={() => void removeContact().catch(toast.showError)}
        />
      )}
    </FormScreen>
  );
}

export function OwnVetFormScreen(): ReactNode {
  const { contact, isLoaded } = useOwnVetContact();
  return isLoaded && <OwnVetForm contact={contact} />;
}
