import { useNavigation } from '@react-navigation/native';
import { type OwnVetProfile, saveOwnVetProfile, type VetApplication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormCard,
  FormScreen,
  LoadedScreen,
  Notice,
  PhoneField,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas, i18n } from '../../../i18n';
import type { Coordinates } from '../../../services';
import { useProfile, useSession } from '../../../session';
import { formatPhone } from '../../../text';
import { useOwnVetProfile, useVetProfileMutation } from './hooks';
import { LocationField } from './LocationField';
import { RefusalNotice } from './RefusalNotice';

const schema = z.object({
  clinic: fieldSchemas.text(100),
  address: fieldSchemas.optionalText(200),
  phone: fieldSchemas.phone(),
  licenceNumber: fieldSchemas.text(40),
  location: z.custom<Coordinates | null>().pipe(
    z.custom<Coordinates>((value) => value !== null, {
      error: () => i18n.t('vetConsole:application.locationRequired'),
    }),
  ),
});

function ApplicationForm({ vet }: { vet: OwnVetProfile | null }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const profile = useProfile();
  const { refreshProfile } = useSession();
  const save = useVetProfileMutation((body: VetApplication) => saveOwnVetProfile({ body }));
  const form = useZodForm(schema, {
    clinic: vet?.clinic ?? '',
    address: vet?.address ?? '',
    phone: formatPhone(vet?.phone ?? profile.phone ?? ''),
    licenceNumber: vet?.licenceNumber ?? '',
    location: vet && { lat: vet.lat, lon: vet.lon },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'location' });
  const licenceNumber = useWatch({ control, name: 'licenceNumber' });
  const isVerified = vet?.status === 'verified';
  const needsReview = !isVerified || licenceNumber.trim() !== vet.licenceNumber;

  async function submitApplication({ location, ...fields }: z.output<typeof schema>) {
    await save.mutateAsync({ ...fields, ...location });
    // The server has set the role to vet, which changes Home.
    if (profile.role !== 'vet') await refreshProfile();
    toast.show(t(needsReview ? 'application.sent' : 'common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('application.title')}
      form={form}
      onSubmit={submitApplication}
      submitLabel={needsReview ? t('application.submit') : undefined}
    >
      {vet && <RefusalNotice vet={vet} />}
      <FormCard title={t('application.section')}>
        <TextField
          control={control}
          name="clinic"
          label={t('application.clinic')}
          placeholder={t('application.clinicPlaceholder')}
        />
        <TextField
          isOptional
          control={control}
          name="address"
          label={t('application.address')}
          placeholder={t('application.addressPlaceholder')}
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('application.phone')}
          hint={t('application.phoneHint')}
        />
        <TextField
          control={control}
          name="licenceNumber"
          label={t('application.licence')}
          hint={t('application.licenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {isVerified && needsReview && (
          <Notice isAlert tone="warning" message={t('application.licenceChange')} />
        )}
      </FormCard>
      <FormCard title={t('application.location')}>
        <LocationField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </FormCard>
    </FormScreen>
  );
}

export function VetApplicationScreen(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const query = useOwnVetProfile();
  if (query.data !== undefined) return <ApplicationForm vet={query.data} />;
  return (
    <LoadedScreen title={t('application.title')} query={query}>
      {() => null}
    </LoadedScreen>
  );
}
