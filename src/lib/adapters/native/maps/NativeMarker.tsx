import { type ReactNode, useEffect, useReducer, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';

import type { MapMarker } from '../../maps';
import { toLatLng } from './providers';

/** Long enough for changed content to be laid out and drawn. */
const SNAPSHOT_DELAY_MS = 150;

/** Tracks view changes only briefly after each change, because tracking redraws on every frame. */
export function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { size, anchor } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const [redrawCount, requestRedraw] = useReducer((count: number) => count + 1, 0);
  const [snapshotVersion, setSnapshotVersion] = useState<string | null>(null);
  const contentVersion = `${marker.contentKey}:${redrawCount}`;

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android stops tracking a few frames after the last layout, which may precede the photo.
      markerRef.current?.redraw();
      setSnapshotVersion(contentVersion);
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentVersion]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(marker.position)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      centerOffset={{ x: size.width / 2 - anchor.x, y: size.height / 2 - anchor.y }}
      tracksViewChanges={snapshotVersion !== contentVersion}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress()}
    >
      {/* Android sizes the snapshot by the first native child, so it must not be flattened. */}
      <View collapsable={false} style={size}>
        {marker.renderContent(requestRedraw)}
      </View>
    </Marker>
  );
}
