import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  FormCard,
  FormScreen,
  PhoneField,
  SelectField,
  TextField,
  useZodForm,
} from '../../../components';
import { fieldSchemas, REGION_CODES } from '../../../i18n';
import { useProfile, useSession } from '../../../session';
import { formatPhone } from '../../../text';

const MAX_NAME_LENGTH = 80;
const ROLES = ['farmer', 'vet'] as const;
const ROLE_PICTURES = { farmer: 'cow', vet: 'stethoscope' } as const;

const profileSchema = z.object({
  name: fieldSchemas.text(MAX_NAME_LENGTH),
  phone: fieldSchemas.phone(),
  region: fieldSchemas.choice(REGION_CODES),
  role: fieldSchemas.choice(ROLES),
});

interface ProfileFormProps extends Pick<
  ComponentProps<typeof FormScreen>,
  'title' | 'submitLabel' | 'children'
> {
  onSaved?: () => void;
}

/** A whole screen, shared by the first run and by Settings. Saving needs a connection. */
export function ProfileForm({ onSaved, children, ...screenProps }: ProfileFormProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const profile = useProfile();
  const { updateProfile } = useSession();
  const form = useZodForm(profileSchema, {
    name: profile.name ?? '',
    phone: formatPhone(profile.phone ?? ''),
    region: profile.region,
    role: profile.role,
  });

  const regionOptions = REGION_CODES.map((code) => ({
    value: code,
    label: t(`common:regions.${code}`),
  })).sort((first, second) => first.label.localeCompare(second.label));
  const roleOptions = ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`roleDescriptions.${role}`),
    picture: ROLE_PICTURES[role],
  }));

  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={async (values) => {
        await updateProfile(values);
        onSaved?.();
      }}
    >
      <FormCard>
        <TextField
          control={form.control}
          name="name"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <PhoneField
          control={form.control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
        />
        <SelectField
          control={form.control}
          name="region"
          label={t('profile.region')}
          options={regionOptions}
        />
        <ChoiceField
          control={form.control}
          name="role"
          label={t('profile.role')}
          variant="cards"
          options={roleOptions}
        />
      </FormCard>
      {children}
    </FormScreen>
  );
}
