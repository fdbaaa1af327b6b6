import type { ComponentType, ReactNode } from 'react';

import type { Position } from '../geometry';
import type { MapCamera, Pixel, Viewport } from '../map/projection';
import type { Size } from '../shapes';

export interface MapMarker {
  id: string;
  position: Position;
  /** The content is clipped to this size, shadows included. */
  size: Size;
  /** The pixel of the content that lies on `position`. */
  anchor: Pixel;
  accessibilityLabel: string;
  /** The map shows a snapshot of the content, and takes another when this key changes. */
  contentKey: string;
  /** The content calls `requestRedraw` after it changes by itself, as when a photo loads. */
  renderContent(requestRedraw: () => void): ReactNode;
  onPress(): void;
}

export interface MapPolyline {
  id: string;
  /** Continuous longitudes, as from `buildRoutePath`. */
  path: Position[];
  color: string;
  width: number;
}

export interface MapTheme {
  scheme: 'light' | 'dark';
  land: string;
  water: string;
  road: string;
  border: string;
  label: string;
}

export interface MapViewProps {
  /** The size of the parent, which the map fills. The provider's logo stays out of the padding. */
  viewport: Viewport;
  /** The map moves here whenever the values change. */
  camera: MapCamera;
  isAnimated: boolean;
  theme: MapTheme;
  markers: MapMarker[];
  polylines: MapPolyline[];
  /** Called when the map becomes idle away from `camera`, usually after a gesture. */
  onCameraChange(camera: MapCamera): void;
  onPress?(position: Position): void;
}

export interface Maps {
  /** False if this build has no map provider. `MapView` must not be mounted then. */
  isAvailable: boolean;
  /** The provider does not zoom out further than this. */
  minZoom: number;
  MapView: ComponentType<MapViewProps>;
}
