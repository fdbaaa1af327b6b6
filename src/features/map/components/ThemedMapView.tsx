import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '@/lib/adapters/maps';
import { useAdapters } from '@/lib/runtime';
import { useColors, useThemeScheme } from '@/shared/theme/ThemeContext';

import { useHasChangedWhileHidden } from '../hooks/useHasChangedWhileHidden';

export function ThemedMapView(props: Omit<MapViewProps, 'theme' | 'isAnimated'>): ReactNode {
  const { maps } = useAdapters();
  const scheme = useThemeScheme();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const overlayIds = [...props.markers, ...props.polylines].map(({ id }) => id);
  const isOutdated = useHasChangedWhileHidden(overlayIds.join());
  // A hidden Android map loses track of added and removed overlays, so it is mounted again later.
  if (isOutdated) return null;

  const theme = {
    scheme,
    land: colors.mapLand,
    water: colors.mapWater,
    road: colors.surface,
    border: colors.textSecondary,
    label: colors.textSecondary,
  };
  return <maps.MapView theme={theme} isAnimated={!isMotionReduced} {...props} />;
}
