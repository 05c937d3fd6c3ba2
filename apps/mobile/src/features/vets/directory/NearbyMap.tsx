import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useToast } from '../../../components';
import { MapFrame } from './MapFrame';
import type { RankedVet } from './ranking';
import type { Position } from './usePosition';

/** Native markers are slow on a cheap phone, so only the nearest vets get one. */
const MAX_MARKER_COUNT = 20;
const INITIALLY_VISIBLE_COUNT = 3;
const MIN_SPAN_DEGREES = 0.04;
const KM_PER_DEGREE = 111;
/** The diameter of the circle through the farthest visible vet, with room for its pin. */
const SPAN_TO_DISTANCE_RATIO = 2.8;

interface NearbyMapProps {
  position: Position;
  rankedVets: RankedVet[];
  onVetPress: (vetId: string) => void;
}

/** The map around the farmer, or the reason why there is none. */
export function NearbyMap({ position, rankedVets, onVetPress }: NearbyMapProps): ReactNode {
  const { t } = useTranslation('vets');
  const toast = useToast();
  const { status, coordinates } = position;

  if (coordinates === null) {
    if (status === 'locating') return <Notice icon="crosshairs-gps" message={t('list.locating')} />;
    const isDenied = status === 'denied';
    const retry = isDenied ? position.requestPermission : position.refresh;
    return (
      <Notice
        icon="map-marker-off-outline"
        title={t('list.byRegionTitle')}
        message={t(isDenied ? 'list.denied' : 'list.unavailable')}
        onPress={() => void retry().catch(toast.showError)}
      />
    );
  }

  const visibleKm = rankedVets.slice(0, INITIALLY_VISIBLE_COUNT).at(-1)?.distanceKm ?? 0;
  return (
    <MapFrame
      label={t('list.map')}
      center={coordinates}
      userPosition={coordinates}
      spanDegrees={Math.max(MIN_SPAN_DEGREES, (SPAN_TO_DISTANCE_RATIO * visibleKm) / KM_PER_DEGREE)}
      markers={rankedVets
        .slice(0, MAX_MARKER_COUNT)
        .map(({ vet }) => ({ id: vet.id, title: vet.name, coordinates: vet }))}
      onMarkerPress={onVetPress}
    />
  );
}
