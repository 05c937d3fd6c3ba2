import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet, Touchable } from '../../components';
import { colors, radius } from '../../theme';
import { type Animal, AnimalPicture, getAnimalTitle } from '../farm';
import { Photo } from '../photos';

/** A photo opens at full size when pressed. */
export function ProfilePicture({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['animalDetail', 'farm']);
  const [isOpen, setIsOpen] = useState(false);
  const picture = <AnimalPicture animal={animal} size="lg" />;
  if (!animal.photoId) return picture;

  const title = getAnimalTitle(animal);
  return (
    <>
      <Touchable aria-label={t('viewPhoto')} onPress={() => setIsOpen(true)}>
        {picture}
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Photo
          photoId={animal.photoId}
          size="full"
          contentFit="contain"
          style={styles.photo}
          fallback={picture}
          accessibilityLabel={t('farm:photoOf', { title })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.card, backgroundColor: colors.page },
});
