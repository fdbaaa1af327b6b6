import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapViewProps } from '@/lib/adapters/maps';
import type { Position } from '@/lib/geometry';
import {
  getContentSize,
  getOffsetFromCenter,
  getWorldSizePx,
  type MapCamera,
  type Pixel,
} from '@/lib/map/projection';

import { buildLandPath } from './landPath';
import { useFakeCamera } from './useFakeCamera';

function buildLinePath(path: Position[], camera: MapCamera, origin: Pixel): string {
  const offsets = path.map((position) => getOffsetFromCenter(camera, position));
  const commands = offsets.map(({ x, y }, index) => {
    const previous = offsets[index - 1];
    // An offset changes sign where the line passes the meridian opposite the camera.
    const isConnected = previous && Math.abs(x - previous.x) < getWorldSizePx(camera.zoom) / 2;
    return `${isConnected ? 'L' : 'M'}${(origin.x + x).toFixed(1)} ${(origin.y + y).toFixed(1)}`;
  });
  return commands.join('');
}

/** Draws coastlines and borders under the app's polylines and markers. It does not animate. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { viewport, theme, markers, polylines } = props;
  const origin = {
    x: viewport.width / 2,
    y: viewport.paddingTop + getContentSize(viewport).height / 2,
  };
  const { camera, gestureProps } = useFakeCamera(props, origin);
  // Jest fires no layout event, so it skips the land.
  const [hasLayout, setHasLayout] = useState(false);
  // Southern markers cover northern ones, so a count at a top corner stays visible.
  const stackedMarkers = [...markers].sort((left, right) => right.position.lat - left.position.lat);

  return (
    <View
      onLayout={() => setHasLayout(true)}
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: theme.water }]}
    >
      <Svg aria-hidden width={viewport.width} height={viewport.height}>
        {hasLayout && (
          <Path
            d={buildLandPath(camera, origin, viewport)}
            fill={theme.land}
            stroke={theme.border}
            strokeOpacity={0.35}
            strokeWidth={0.75}
            strokeLinejoin="round"
          />
        )}
        {polylines.map(({ id, path, color, width }) => (
          <Path
            key={id}
            d={buildLinePath(path, camera, origin)}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View style={StyleSheet.absoluteFill} {...gestureProps} />
      {stackedMarkers.map((marker) => {
        const offset = getOffsetFromCenter(camera, marker.position);
        const left = origin.x + offset.x - marker.anchor.x;
        const top = origin.y + offset.y - marker.anchor.y;
        return (
          <Pressable
            key={marker.id}
            testID="map-marker"
            role="button"
            aria-label={marker.accessibilityLabel}
            onPress={() => marker.onPress()}
            style={[styles.marker, marker.size, { left, top }]}
          >
            {marker.renderContent(() => {})}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute' },
});
