import {
  applyEdit,
  SPOT_FIELD_GROUPS,
  type SpotFields,
  stampAllGroups,
} from '../database/fieldGroups';
import { countSpots, findSpots, removeSpots, saveSpots } from '../database/spotRepository';
import { saveTombstones } from '../database/tombstoneRepository';
import type { Spot } from '../database/types';
import { addPendingUploads, getMediaKeys } from '../database/uploadRepository';
import { AppError } from '../errors';
import { generateId } from '../ids';
import { MAX_SPOTS_PER_TRIP } from '../limits';
import type { UserScope } from '../session/userScope';
import { commitEdit } from './commitEdit';
import { NO_PLACE_NAMES } from './places';
import { requireTrip } from './tripEdits';

export type SpotChanges = Partial<SpotFields>;

export type NewSpot = SpotChanges &
  Pick<Spot, 'takenAt' | 'utcOffsetMinutes' | 'originalMediaKey' | 'width' | 'height'> &
  Partial<Pick<Spot, 'libraryAssetId'>>;

function buildSpot(scope: UserScope, tripId: string, fields: NewSpot): Spot {
  return {
    id: generateId(scope.adapters),
    tripId,
    description: '',
    lat: null,
    lon: null,
    cityOverride: null,
    manualOrder: false,
    orderInDay: 0,
    orderDate: null,
    editedMediaKey: null,
    editRecipe: null,
    libraryAssetId: null,
    ...fields,
    ...NO_PLACE_NAMES,
    geocodeState: typeof fields.lat === 'number' ? 'pending' : 'none',
    geocodeAttemptCount: 0,
    revision: 0,
    isUnsynced: true,
    updatedAtByGroup: stampAllGroups(SPOT_FIELD_GROUPS, scope.clock.getTimeMs()),
  };
}

function applySpotChanges(spot: Spot, changes: SpotChanges, nowMs: number): Spot {
  const edited = applyEdit(SPOT_FIELD_GROUPS, spot, changes, nowMs);
  if (edited.lat === spot.lat && edited.lon === spot.lon) return edited;
  const geocodeState = edited.lat === null ? 'none' : 'pending';
  return { ...edited, ...NO_PLACE_NAMES, geocodeState, geocodeAttemptCount: 0 };
}

/** Adds a spot whose photo `storePhoto` has stored. Throws `trip_full` at the limit. */
export async function createSpot(scope: UserScope, tripId: string, fields: NewSpot): Promise<Spot> {
  const spot = buildSpot(scope, tripId, fields);
  await commitEdit(scope, [spot.id], async (transaction) => {
    await requireTrip(transaction, tripId);
    const spotCount = (await countSpots(transaction, tripId)) + 1;
    if (spotCount > MAX_SPOTS_PER_TRIP) {
      const message = `spotCount ${spotCount} exceeds MAX_SPOTS_PER_TRIP ${MAX_SPOTS_PER_TRIP}`;
      throw new AppError('trip_full', message);
    }
    await saveSpots(transaction, [spot]);
    await addPendingUploads(transaction, spot.id, getMediaKeys(spot));
  });
  return spot;
}

/**
 * Edits several spots in one transaction. `getChanges` returns only the fields that the user
 * changed: each one overrides other phones' earlier edits of its group.
 */
export function updateSpots(
  scope: UserScope,
  spotIds: string[],
  getChanges: (spot: Spot) => SpotChanges,
): Promise<void> {
  return commitEdit(scope, spotIds, async (transaction) => {
    const nowMs = scope.clock.getTimeMs();
    const editedSpots: Spot[] = [];
    for (const spot of await findSpots(transaction, spotIds)) {
      const edited = applySpotChanges(spot, getChanges(spot), nowMs);
      const newKeys = getMediaKeys(edited).filter((key) => !getMediaKeys(spot).includes(key));
      await addPendingUploads(transaction, spot.id, newKeys);
      editedSpots.push(edited);
    }
    await saveSpots(transaction, editedSpots);
  });
}

export function deleteSpots(scope: UserScope, spotIds: string[]): Promise<void> {
  return commitEdit(scope, spotIds, async (transaction) => {
    await removeSpots(transaction, spotIds);
    await saveTombstones(transaction, 'spot', spotIds, { isUnsynced: true });
  });
}
