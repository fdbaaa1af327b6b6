import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PositionPickerSheet } from '@/features/map';
import type { Position } from '@/lib/geometry';
import { useAdapters } from '@/lib/runtime';
import { Banner } from '@/shared/components/Banner';
import { Chip } from '@/shared/components/Chip';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useDevicePosition } from '../hooks/useDevicePosition';
import { useNearbyPlaceName } from '../hooks/useNearbyPlaceName';
import type { NearbyPosition } from '../types';

const texts = strings.spots.location;

interface NearbyChipProps {
  position: NearbyPosition;
  onSelect: (position: Position) => void;
}

function NearbyChip({ position, onSelect }: NearbyChipProps): ReactNode {
  const placeName = useNearbyPlaceName(position);
  const label = placeName ? texts.near(placeName) : texts.nearUnnamed;
  return <Chip label={label} onPress={() => onSelect(position)} />;
}

export interface LocationChoicesProps {
  nearbyPosition?: NearbyPosition | null;
  /** Where the map opens. The default is `nearbyPosition`. */
  initialPosition?: Position | null;
  onSelect: (position: Position) => void;
  onSkip?: () => void;
}

/** The ways to give a photo a position, as a row of chips. */
export function LocationChoices({
  nearbyPosition,
  initialPosition,
  onSelect,
  onSkip,
}: LocationChoicesProps): ReactNode {
  const { openSettings } = useAdapters();
  const devicePosition = useDevicePosition();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const isLocating = devicePosition.status === 'locating';

  function selectPosition({ lat, lon }: Position): void {
    // A slow fix must not replace a choice that the user made while waiting for it.
    devicePosition.cancel();
    setIsMapOpen(false);
    onSelect({ lat, lon });
  }

  function skipLocation(): void {
    devicePosition.cancel();
    onSkip?.();
  }

  return (
    <View style={styles.container}>
      <View style={styles.chips}>
        {nearbyPosition && <NearbyChip position={nearbyPosition} onSelect={selectPosition} />}
        <Chip
          label={isLocating ? texts.locating : texts.here}
          disabled={isLocating}
          onPress={() => devicePosition.start(selectPosition)}
        />
        <Chip label={texts.pickOnMap} onPress={() => setIsMapOpen(true)} />
        {onSkip && <Chip label={texts.skip} onPress={skipLocation} />}
      </View>
      {devicePosition.status === 'denied' && (
        <Banner
          icon={LocateOff}
          message={texts.permissionDenied}
          action={{ label: texts.openSettings, onPress: openSettings }}
        />
      )}
      {devicePosition.status === 'unavailable' && (
        <Banner icon={LocateOff} message={texts.unavailable} />
      )}
      {isMapOpen && (
        <PositionPickerSheet
          title={texts.prompt}
          initialPosition={initialPosition ?? nearbyPosition ?? undefined}
          onSelect={selectPosition}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
