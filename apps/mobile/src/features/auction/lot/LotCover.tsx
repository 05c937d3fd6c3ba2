import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, getSpeciesPicture, Picture, PICTURES } from '../../../components';
import { sizes, spacing, tileSizes, tones } from '../../../theme';
import { PhotoLink } from '../../chat';
import { Photo } from '../../photos';

const STATUS_BADGES = {
  live: { tone: 'danger', icon: 'access-point' },
  ended: { tone: 'warning', icon: 'timer-sand' },
  sold: { tone: 'success', icon: 'check' },
  unsold: { tone: 'neutral', icon: 'close' },
} as const;

export function LotCover({ lot: { animal, status } }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const picture = getSpeciesPicture(animal.species, animal.sex);
  return (
    <View>
      <PhotoLink photoId={animal.photoId}>
        <Photo
          photoId={animal.photoId}
          size="full"
          style={{
            height: animal.photoId ? sizes.cover : sizes.chart,
            backgroundColor: tones[PICTURES[picture].tone].fill,
          }}
          fallback={<Picture name={picture} size={tileSizes.xl} />}
        />
      </PhotoLink>
      <View style={styles.badge}>
        <Badge {...STATUS_BADGES[status]} label={t(`statuses.${status}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.gutter },
});
