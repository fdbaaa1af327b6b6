import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationChoices, LocationSheet } from '@/features/spots';
import type { Position } from '@/lib/geometry';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { usePositionLabel } from '../hooks/usePositionLabel';
import { findMapStartPosition, needsLocation, suggestPosition } from '../utils/draftLocations';
import type { DraftRowProps } from './DraftTimeRow';

const texts = strings.importing.location;

export function DraftLocationRow({ draft, drafts, trip, onChange }: DraftRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = usePositionLabel(draft.position);
  const nearbyPosition = suggestPosition(draft, drafts, trip);
  const initialPosition = draft.position ?? nearbyPosition ?? findMapStartPosition(drafts, trip);

  function savePosition(position: Position | null): void {
    setIsSheetOpen(false);
    onChange({ position, isLocationSkipped: position === null });
  }

  const choices = { nearbyPosition, initialPosition, onSelect: savePosition };
  if (needsLocation(draft)) {
    return (
      <>
        <ListRow
          icon={MapPinOff}
          label={texts.missing}
          trailing={
            <Button
              variant="link"
              label={strings.spots.location.skip}
              onPress={() => savePosition(null)}
              style={styles.skipButton}
            />
          }
        />
        <View style={styles.choices}>
          <LocationChoices {...choices} />
        </View>
      </>
    );
  }
  return (
    <>
      <ListRow
        icon={draft.position ? MapPin : MapPinOff}
        label={label}
        description={draft.position ? undefined : texts.skipped}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LocationSheet
          {...choices}
          onRemove={draft.position ? () => savePosition(null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skipButton: { marginVertical: -spacing.xs },
  choices: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
