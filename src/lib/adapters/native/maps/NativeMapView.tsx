import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';

import { getOffsetFromCenter, type MapCamera } from '../../../map/projection';
import type { MapPolyline, MapViewProps } from '../../maps';
import { buildGoogleStyle } from './googleStyle';
import { NativeMarker } from './NativeMarker';
import { type MapProvider, toLatLng, toPosition } from './providers';
import { useMountOrder } from './useMountOrder';

const CENTER_TOLERANCE_PX = 2;
const ZOOM_TOLERANCE = 0.02;

function isSameCamera(left: MapCamera, right: MapCamera): boolean {
  const { x, y } = getOffsetFromCenter(left, right.center);
  return (
    Math.hypot(x, y) < CENTER_TOLERANCE_PX && Math.abs(left.zoom - right.zoom) < ZOOM_TOLERANCE
  );
}

function NativePolyline({ path, color, width }: MapPolyline): ReactNode {
  return <Polyline coordinates={path.map(toLatLng)} strokeColor={color} strokeWidth={width} />;
}

interface NativeMapViewProps extends MapViewProps {
  provider: MapProvider;
}

export function NativeMapView({
  provider,
  viewport,
  camera,
  isAnimated,
  theme,
  markers,
  polylines,
  onCameraChange,
  onPress,
}: NativeMapViewProps): ReactNode {
  const { paddingTop, paddingBottom } = viewport;
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [initialProps] = useState(() => provider.getInitialProps(camera, viewport));
  const [isReady, setIsReady] = useState(false);
  const overlays = useMountOrder([
    ...polylines.map((line) => <NativePolyline key={`polyline:${line.id}`} {...line} />),
    ...markers.map((marker) => <NativeMarker key={`marker:${marker.id}`} marker={marker} />),
  ]);

  const applyCamera = useEffectEvent(() => {
    // Moving to a camera that the map itself reported would interrupt the user's next gesture.
    if (!mapRef.current || camera === reportedCameraRef.current) return;
    reportedCameraRef.current = null;
    provider.moveCamera(mapRef.current, camera, viewport, isAnimated);
  });

  useEffect(() => {
    if (isReady) applyCamera();
  }, [isReady, camera.center.lat, camera.center.lon, camera.zoom, paddingTop, paddingBottom]);

  async function reportCamera(region: Region): Promise<void> {
    if (!isReady || !mapRef.current) return;
    // The read rejects if the native view is detached before it answers.
    const idleCamera = await provider
      .readCamera(mapRef.current, region, viewport)
      .catch(() => null);
    if (!idleCamera || isSameCamera(idleCamera, camera)) return;
    reportedCameraRef.current = idleCamera;
    onCameraChange(idleCamera);
  }

  return (
    <MapView
      ref={mapRef}
      {...initialProps}
      style={StyleSheet.absoluteFill}
      // Android dereferences a null map if the padding changes after layout and before onMapReady.
      mapPadding={
        isReady ? { top: paddingTop, bottom: paddingBottom, left: 0, right: 0 } : undefined
      }
      paddingAdjustmentBehavior="never"
      customMapStyle={buildGoogleStyle(theme)}
      userInterfaceStyle={theme.scheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => void reportCamera(region)}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
    >
      {overlays}
    </MapView>
  );
}
