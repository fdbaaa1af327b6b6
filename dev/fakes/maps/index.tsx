import { type ReactNode, useEffect } from 'react';

import type { Maps, MapViewProps } from '@/lib/adapters/maps';

import { FakeMapView } from './FakeMapView';
import { MIN_ZOOM } from './useFakeCamera';

export interface FakeMaps extends Maps {
  /** While set, MapView throws this error when it renders. */
  renderError: Error | null;
  /** Returns the props of the last rendered map. Call its `onCameraChange` to simulate a gesture. */
  getView(): MapViewProps;
}

export function createFakeMaps(): FakeMaps {
  const mountedViews = new Set<MapViewProps>();

  function MapView(props: MapViewProps): ReactNode {
    useEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);
    if (maps.renderError) throw maps.renderError;
    return <FakeMapView {...props} />;
  }

  const maps: FakeMaps = {
    isAvailable: true,
    minZoom: MIN_ZOOM,
    MapView,
    renderError: null,
    getView() {
      const view = [...mountedViews].at(-1);
      if (!view) throw new Error('no MapView is mounted');
      return view;
    },
  };
  return maps;
}
