import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/shared/components/Photo';
import { TripCover } from '@/shared/components/TripCover';
import { radius } from '@/shared/constants/theme';

import type { TripListing } from '../types';

export const COLLAGE_HEIGHT = 170;
const GAP = 2;

interface PhotoCollageProps {
  photos: TripListing['photos'];
}

export function PhotoCollage({ photos }: PhotoCollageProps): ReactNode {
  const [cover, ...sidePhotos] = photos.map(({ url }) => ({ photoUrl: url }));
  return (
    <View style={styles.collage}>
      <View style={styles.cover}>
        <TripCover photo={cover ?? null} />
      </View>
      {sidePhotos.length > 0 && (
        <View style={styles.side}>
          {sidePhotos.map((photo, index) => (
            <Photo key={index} photo={photo} size="small" style={styles.sidePhoto} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: 'row',
    gap: GAP,
    height: COLLAGE_HEIGHT,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  cover: { flex: 2 },
  side: { flex: 1, gap: GAP },
  sidePhoto: { flex: 1 },
});
