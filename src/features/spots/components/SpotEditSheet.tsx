import type { ReactNode } from 'react';

import { hasPosition } from '@/lib/geometry';
import { getPlaceName, pickPlaceNames } from '@/lib/journal/places';
import type { SpotChanges } from '@/lib/journal/spotEdits';
import type { OwnSpot, TripJournal } from '@/lib/journal/types';
import { MAX_CITY_NAME_LENGTH, MAX_DESCRIPTION_LENGTH } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';

import { useUpdateSpot } from '../hooks/useSpotMutations';
import type { EditableField } from '../types';
import { findNearbyPosition } from '../utils/nearbyPosition';
import { buildPositionChanges, LOCATION_REMOVAL } from '../utils/spotChanges';
import { LocationSheet } from './LocationSheet';
import { TextSheet } from './TextSheet';
import { TimeSheet } from './TimeSheet';

interface SpotEditSheetProps {
  field: EditableField;
  spot: OwnSpot;
  journal: TripJournal;
  onClose: () => void;
}

/** Edits one field of a spot. If saving fails, the sheet stays open with the user's input. */
export function SpotEditSheet({ field, spot, journal, onClose }: SpotEditSheetProps): ReactNode {
  const updateSpot = useUpdateSpot(spot);
  const { timeZone } = journal.trip;

  function saveChanges(changes: SpotChanges): void {
    updateSpot.mutate(changes, { onSuccess: onClose });
  }

  switch (field) {
    case 'description':
      return (
        <TextSheet
          title={strings.spots.description.title}
          initialText={spot.description}
          placeholder={strings.spots.description.placeholder}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
          onSave={(description) => saveChanges({ description })}
          onClose={onClose}
        />
      );
    case 'city':
      return (
        <TextSheet
          title={strings.spots.city.title}
          initialText={spot.placeName ?? ''}
          placeholder={getPlaceName(pickPlaceNames(spot)) ?? undefined}
          hint={strings.spots.city.hint}
          characterLimit={MAX_CITY_NAME_LENGTH}
          autoCapitalize="words"
          onSave={(cityName) => saveChanges({ cityOverride: cityName || null })}
          onClose={onClose}
        />
      );
    case 'time':
      return (
        <TimeSheet time={spot} tripTimeZone={timeZone} onSave={saveChanges} onClose={onClose} />
      );
    case 'location': {
      const otherSpots = journal.days
        .flatMap((day) => day.spots)
        .filter(({ id }) => id !== spot.id);
      const nearbyPosition = findNearbyPosition(spot, otherSpots, timeZone);
      return (
        <LocationSheet
          nearbyPosition={nearbyPosition}
          initialPosition={
            hasPosition(spot) ? spot : (nearbyPosition ?? otherSpots.find(hasPosition))
          }
          onSelect={(position) => saveChanges(buildPositionChanges(spot, position))}
          onRemove={hasPosition(spot) ? () => saveChanges(LOCATION_REMOVAL) : undefined}
          onClose={onClose}
        />
      );
    }
  }
}
