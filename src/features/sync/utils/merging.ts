import type { ApiSchemas } from '@/lib/api/types';
import {
  type FieldGroups,
  type GroupedRecord,
  listGroups,
  SPOT_FIELD_GROUPS,
  TRIP_FIELD_GROUPS,
} from '@/lib/database/fieldGroups';
import type { Spot, Trip } from '@/lib/database/types';
import { pickPlaceNames } from '@/lib/journal/places';

/** Returns `remote` with each group in which `local` is later. On a tie the server's stays. */
function keepLaterGroups<Group extends string, Value extends GroupedRecord<Group>>(
  fieldGroups: FieldGroups<Group, NoInfer<Value>>,
  local: Value,
  remote: NoInfer<Value>,
): Value {
  const merged: Value = { ...remote, updatedAtByGroup: { ...remote.updatedAtByGroup } };
  merged.isUnsynced = false;
  for (const group of listGroups(fieldGroups)) {
    if (local.updatedAtByGroup[group] <= remote.updatedAtByGroup[group]) continue;
    for (const field of fieldGroups[group]) merged[field] = local[field];
    merged.updatedAtByGroup[group] = local.updatedAtByGroup[group];
    merged.isUnsynced = true;
  }
  return merged;
}

export function mergeTrip(local: Trip | undefined, remote: ApiSchemas['TripOutput']): Trip {
  if (!local) return { ...remote, isUnsynced: false, isTimeZoneChosen: true };
  if (remote.revision < local.revision) return local;
  return keepLaterGroups(TRIP_FIELD_GROUPS, local, { ...local, ...remote });
}

export function mergeSpot(local: Spot | undefined, remote: ApiSchemas['SpotOutput']): Spot {
  if (!local) return { ...remote, isUnsynced: false, libraryAssetId: null, geocodeAttemptCount: 0 };
  if (remote.revision < local.revision) return local;
  const merged = keepLaterGroups(SPOT_FIELD_GROUPS, local, { ...local, ...remote });
  if (merged.lat === remote.lat && merged.lon === remote.lon) return merged;
  // The server's place names describe a position that the user has changed since.
  return { ...merged, ...pickPlaceNames(local), geocodeState: local.geocodeState };
}

/** Moves every timestamp after `nowMs` back to it, after the server reported `clock_skew`. */
export function restampFutureGroups<Value extends Trip | Spot>(
  record: Value,
  nowMs: number,
): Value {
  const now = new Date(nowMs).toISOString();
  const entries = Object.entries(record.updatedAtByGroup).map(([group, timestamp]) => [
    group,
    timestamp > now ? now : timestamp,
  ]);
  return { ...record, updatedAtByGroup: Object.fromEntries(entries) };
}
