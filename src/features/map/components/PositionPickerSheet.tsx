import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Position } from '@/lib/geometry';
import type { MapCamera } from '@/lib/map/projection';
import { useAdapters } from '@/lib/runtime';
import { Badge } from '@/shared/components/Badge';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useColors } from '@/shared/theme/ThemeContext';

import { CITY_ZOOM } from '../constants';
import { usePlaceLabel } from '../hooks/usePlaceLabel';
import { useViewport } from '../hooks/useViewport';
import { MapGuard } from './MapGuard';
import { OfflineMapBanner } from './OfflineMapBanner';
import { PickerControls } from './PickerControls';
import { ThemedMapView } from './ThemedMapView';

const WORLD_CENTER = { lat: 30, lon: 0 };

/** The lower half of the drawing is empty, so that the tip is at the centre of the parent. */
function CenterPin(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pin]}>
      <Svg width={36} height={92}>
        <Circle cx={18} cy={46} r={5} fill={colors.accent} opacity={0.3} />
        <Path
          d="M18 46C13 37 2 29 2 18a16 16 0 0 1 32 0c0 11-11 19-16 28z"
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Circle cx={18} cy={18} r={6} fill={colors.surface} />
      </Svg>
    </View>
  );
}

interface PositionPickerProps {
  /** Without it, the map shows the world and the user has to move it before confirming. */
  initialPosition?: Position | null;
  onSelect: (position: Position) => void;
}

function PositionPicker({ initialPosition, onSelect }: PositionPickerProps): ReactNode {
  const styles = useStyles();
  const { minZoom } = useAdapters().maps;
  const { viewport, onMapLayout } = useViewport();
  const [chosenCamera, setChosenCamera] = useState<MapCamera | null>(
    initialPosition
      ? { center: { lat: initialPosition.lat, lon: initialPosition.lon }, zoom: CITY_ZOOM }
      : null,
  );
  const camera = chosenCamera ?? { center: WORLD_CENTER, zoom: minZoom };
  const placeLabel = usePlaceLabel(chosenCamera?.center ?? null);

  return (
    <View style={styles.content}>
      <Text color="textSecondary">{strings.map.picker.hint}</Text>
      <OfflineMapBanner />
      <View onLayout={onMapLayout} style={styles.map}>
        <ThemedMapView
          viewport={viewport}
          camera={camera}
          markers={[]}
          polylines={[]}
          onCameraChange={setChosenCamera}
          onPress={(center) => setChosenCamera({ ...camera, center })}
        />
        <CenterPin />
        <View aria-live="polite" style={styles.place}>
          {placeLabel && (
            <Badge icon={MapPin} label={placeLabel} color="onPrimary" background="primary" />
          )}
        </View>
      </View>
      <PickerControls camera={camera} onChange={setChosenCamera} />
      <Button
        label={strings.map.picker.confirm}
        disabled={!chosenCamera}
        onPress={() => onSelect(camera.center)}
      />
    </View>
  );
}

interface PositionPickerSheetProps extends PositionPickerProps {
  title: string;
  onClose: () => void;
}

/** Lets the user move the map under a fixed pin. The caller closes it after `onSelect`. */
export function PositionPickerSheet({
  title,
  onClose,
  ...props
}: PositionPickerSheetProps): ReactNode {
  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <MapGuard>
        <PositionPicker {...props} />
      </MapGuard>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapWater,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  place: { alignItems: 'center', padding: spacing.md, pointerEvents: 'none' },
}));
