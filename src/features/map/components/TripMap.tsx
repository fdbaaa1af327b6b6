import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasPosition } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';
import { EmptyState } from '@/shared/components/EmptyState';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { MapGuard } from './MapGuard';
import { RouteMap, type RouteMapProps } from './RouteMap';

interface TripMapProps<Spot extends JournalSpot> extends RouteMapProps<Spot> {
  /** Laid out as a row beside the fit button. It stays usable if the map is empty or fails. */
  header: ReactNode;
}

/** A trip's route. It fills the screen, and applies the safe area insets itself. */
export function TripMap<Spot extends JournalSpot>({
  header,
  ...props
}: TripMapProps<Spot>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>{header}</View>
      {props.days.some((day) => day.spots.some(hasPosition)) ? (
        <MapGuard>
          <RouteMap key={props.focusedSpotId} {...props} />
        </MapGuard>
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={strings.map.emptyTitle}
          message={strings.map.emptyMessage}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg + sizes.touchTarget + spacing.screen,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.screen,
    pointerEvents: 'box-none',
  },
}));
