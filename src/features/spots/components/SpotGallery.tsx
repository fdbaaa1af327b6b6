import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { JournalSpot } from '@/lib/journal/types';
import { getDisplayedMediaKey } from '@/lib/photos/photoSources';
import type { Size } from '@/lib/shapes';
import { Banner } from '@/shared/components/Banner';
import { Photo } from '@/shared/components/Photo';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatPlace } from '@/shared/utils/placeFormat';

/** The current photo and its two neighbours are mounted. */
const WINDOW_SIZE = 3;

/** Gallery does not re-render an item whose data changed, so a new photo needs a new key. */
function getItemKey(spot: JournalSpot): string {
  return `${spot.id} ${'photoUrl' in spot ? spot.photoUrl : getDisplayedMediaKey(spot)}`;
}

interface SpotGalleryProps {
  spots: JournalSpot[];
  currentSpot: JournalSpot;
  size: Size;
  contentFit: 'cover' | 'contain';
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** Photos to swipe through, with pinch and double-tap zoom. */
export function SpotGallery({
  spots,
  currentSpot,
  size,
  contentFit,
  onIndexChange,
  onTap,
}: SpotGalleryProps): ReactNode {
  const index = spots.indexOf(currentSpot);
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  // Gallery keeps the `onIndexChange` of its first render.
  const onIndexChangeRef = useRef(onIndexChange);

  useLayoutEffect(() => {
    onIndexChangeRef.current = onIndexChange;
  }, [onIndexChange]);

  useLayoutEffect(() => {
    if (index === galleryIndexRef.current) return;
    galleryIndexRef.current = index;
    galleryRef.current?.setIndex(index);
  }, [index]);

  function handleIndexChange(galleryIndex: number): void {
    if (galleryIndex === galleryIndexRef.current) return;
    galleryIndexRef.current = galleryIndex;
    onIndexChangeRef.current(galleryIndex);
  }

  function renderPhoto(spot: JournalSpot): ReactElement {
    const key = getItemKey(spot);
    return (
      <Photo
        photo={spot}
        // Offline, the Timeline's thumbnail may be cached where the full photo is not.
        size={failedKeys.includes(key) ? 'small' : 'full'}
        allowDownscaling={false}
        onError={() => setFailedKeys((keys) => [...keys, key])}
        style={contentFit === 'cover' ? size : fitContainer(spot.width / spot.height, size)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={strings.spots.photoLabel(formatPlace(currentSpot))}
        style={StyleSheet.absoluteFill}
      >
        <Gallery
          ref={galleryRef}
          data={spots}
          initialIndex={index}
          windowSize={WINDOW_SIZE}
          gap={spacing.sm}
          tapOnEdgeToItem={false}
          keyExtractor={getItemKey}
          renderItem={renderPhoto}
          onIndexChange={handleIndexChange}
          onTap={onTap}
        />
      </View>
      {failedKeys.includes(getItemKey(currentSpot)) && (
        <Banner
          icon={ImageOff}
          message={strings.spots.photoFailed}
          action={{ label: strings.common.tryAgain, onPress: () => setFailedKeys([]) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'center', padding: spacing.screen },
});
