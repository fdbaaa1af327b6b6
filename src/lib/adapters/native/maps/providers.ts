import type MapView from 'react-native-maps';
import type { Camera, LatLng, MapViewProps, Region } from 'react-native-maps';

import type { Position } from '../../../geometry';
import {
  getContentSize,
  getPositionAtOffset,
  getWorldSizePx,
  type MapCamera,
  type Viewport,
} from '../../../map/projection';
import { wrapLongitude } from '../../../map/routePath';

const ANIMATION_DURATION_MS = 600;

/** Translates a MapCamera for one provider of react-native-maps. */
export interface MapProvider {
  getInitialProps(camera: MapCamera, viewport: Viewport): MapViewProps;
  moveCamera(map: MapView, camera: MapCamera, viewport: Viewport, isAnimated: boolean): void;
  readCamera(map: MapView, region: Region, viewport: Viewport): Promise<MapCamera>;
}

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function toRegion(camera: MapCamera, viewport: Viewport): Region {
  const { width, height } = getContentSize(viewport);
  // MapKit enlarges a region to the view's aspect ratio. At half height, the width sets the zoom.
  const north = getPositionAtOffset(camera, { x: 0, y: -height / 4 });
  const south = getPositionAtOffset(camera, { x: 0, y: height / 4 });
  return {
    ...toLatLng(camera.center),
    latitudeDelta: Math.abs(north.lat - south.lat),
    longitudeDelta: 360 * Math.min(1, width / getWorldSizePx(camera.zoom)),
  };
}

export const googleProvider: MapProvider = {
  getInitialProps: (camera) => ({ provider: 'google', initialCamera: toGoogleCamera(camera) }),
  moveCamera(map, camera, _viewport, isAnimated) {
    if (isAnimated) map.animateCamera(toGoogleCamera(camera), { duration: ANIMATION_DURATION_MS });
    else map.setCamera(toGoogleCamera(camera));
  },
  async readCamera(map) {
    const { center, zoom } = await map.getCamera();
    return { center: toPosition(center), zoom: zoom! };
  },
};

/** Apple's camera has an altitude and no zoom level, so it is set and read as a region. */
export const appleProvider: MapProvider = {
  getInitialProps: (camera, viewport) => ({ initialRegion: toRegion(camera, viewport) }),
  moveCamera(map, camera, viewport, isAnimated) {
    map.animateToRegion(toRegion(camera, viewport), isAnimated ? ANIMATION_DURATION_MS : 0);
  },
  async readCamera(_map, region, viewport) {
    const worldSizePx = (360 / region.longitudeDelta) * viewport.width;
    return { center: toPosition(region), zoom: Math.log2(worldSizePx / getWorldSizePx(0)) };
  },
};
