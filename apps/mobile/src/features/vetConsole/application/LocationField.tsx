import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, FieldFrame, Notice } from '../../../components';
import { type Coordinates, useServices } from '../../../services';
import { useProfile } from '../../../session';
import { sizes } from '../../../theme';
import { getRegionCenter, MapFrame } from '../../vets';

const REGION_SPAN_DEGREES = 0.6;
const STREET_SPAN_DEGREES = 0.01;

interface LocationFieldProps {
  value: Coordinates | null;
  error?: string;
  onChange: (coordinates: Coordinates) => void;
}

/** Sets the clinic's position from the device or with a pin. */
export function LocationField({ value, error, onChange }: LocationFieldProps): ReactNode {
  const { t } = useTranslation('vetConsole');
  const { location } = useServices();
  const { region } = useProfile();
  // Separate from `value`, so that moving the pin keeps the user's pan and zoom.
  const [center, setCenter] = useState(value);
  const locate = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: (result) => {
      if (result.status !== 'granted') return;
      setCenter(result.coordinates);
      onChange(result.coordinates);
    },
  });
  const status = locate.isError ? 'unavailable' : locate.data?.status;

  return (
    <FieldFrame
      isLabelHidden
      label={t('application.location')}
      hint={t(value ? 'application.pinSet' : 'application.pinHint')}
      error={error}
    >
      <Column>
        <Button
          isCompact
          variant="secondary"
          icon="crosshairs-gps"
          label={t('application.useDevice')}
          isLoading={locate.isPending}
          onPress={() => locate.mutate()}
        />
        {status && status !== 'granted' && (
          <Notice isAlert tone="warning" message={t(`application.locationFailure.${status}`)} />
        )}
        <MapFrame
          label={t('application.map')}
          height={sizes.cover}
          center={center ?? getRegionCenter(region ?? 'UZ-TK')}
          spanDegrees={center ? STREET_SPAN_DEGREES : REGION_SPAN_DEGREES}
          markers={
            value ? [{ id: 'clinic', title: t('application.location'), coordinates: value }] : []
          }
          onMapPress={onChange}
        />
      </Column>
    </FieldFrame>
  );
}
