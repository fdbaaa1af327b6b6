import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceImage } from '@/features/library';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { palettes, shadows } from '@/shared/constants/theme';

import { pickEvenly } from '../utils/sequences';

const FRAME_STYLES = [
  { transform: [{ rotate: '-10deg' }] },
  { transform: [{ rotate: '2deg' }, { translateY: '-8%' }], zIndex: 1 },
  { transform: [{ rotate: '11deg' }] },
] as const;

interface PhotoFanProps {
  assets: LibraryAsset[];
  photoWidth: number;
}

/** Three of `assets` as overlapping instant photos. A frame without an asset stays blank. */
export function PhotoFan({ assets, photoWidth }: PhotoFanProps): ReactNode {
  const shownAssets = pickEvenly(assets, FRAME_STYLES.length);
  const frameSize = {
    marginHorizontal: -0.14 * photoWidth,
    padding: 0.06 * photoWidth,
    paddingBottom: 0.18 * photoWidth,
    borderRadius: 0.07 * photoWidth,
  };
  return (
    <View aria-hidden style={styles.row}>
      {FRAME_STYLES.map((frameStyle, index) => {
        const asset = shownAssets[index];
        return (
          <View key={index} style={[styles.frame, frameSize, frameStyle]}>
            <View style={[styles.photo, { width: photoWidth }]}>
              {asset && <DeviceImage uri={asset.thumbnailUri} style={StyleSheet.absoluteFill} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', isolation: 'isolate' },
  frame: { backgroundColor: palettes.light.surface, boxShadow: shadows.floating },
  photo: { aspectRatio: 0.9, backgroundColor: palettes.light.surfaceVariant },
});
