import type { ReactNode } from 'react';

import { findNearbyPosition, LocationSheet } from '@/features/spots';
import { hasPosition, type Position } from '@/lib/geometry';
import { strings } from '@/shared/constants/strings';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';

import { setSpotPositions } from '../services/timelineEdits';
import type { SelectionSheetProps } from '../types';
import { listSpotIds } from '../utils/dayOrder';

export function SetLocationSheet({
  journal,
  spots,
  onSaved,
  onClose,
}: SelectionSheetProps): ReactNode {
  const setPositions = useJournalEdit({
    save: (scope, position: Position) => setSpotPositions(scope, listSpotIds(spots), position),
    successMessage: strings.trips.selection.locationSet(spots.length),
    onSuccess: onSaved,
  });
  const tripSpots = journal.days.flatMap((day) => day.spots);
  const otherSpots = tripSpots.filter((spot) => !spots.includes(spot));
  const nearbyPosition = findNearbyPosition(spots[0], otherSpots, journal.trip.timeZone);
  return (
    <LocationSheet
      title={strings.trips.selection.setLocation}
      message={strings.trips.selection.locationPrompt(spots.length)}
      nearbyPosition={nearbyPosition}
      initialPosition={spots.find(hasPosition) ?? nearbyPosition ?? otherSpots.find(hasPosition)}
      onSelect={(position) => setPositions.mutate(position)}
      onClose={onClose}
    />
  );
}
