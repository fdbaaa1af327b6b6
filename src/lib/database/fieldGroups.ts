import type { Spot, Trip } from './types';

export interface GroupedRecord<Group extends string> {
  updatedAtByGroup: Record<Group, string>;
  isUnsynced: boolean;
}

export type FieldGroups<Group extends string, Value> = Record<Group, readonly (keyof Value)[]>;

export const TRIP_FIELD_GROUPS = {
  details: ['title', 'summary'],
  visibility: ['visibility'],
  timeZone: ['timeZone'],
  cover: ['coverSpotId'],
} as const satisfies FieldGroups<keyof Trip['updatedAtByGroup'], Trip>;

export const SPOT_FIELD_GROUPS = {
  description: ['description'],
  time: ['takenAt', 'utcOffsetMinutes'],
  location: ['lat', 'lon', 'cityOverride'],
  order: ['manualOrder', 'orderInDay', 'orderDate'],
  media: ['originalMediaKey', 'editedMediaKey', 'editRecipe', 'width', 'height'],
} as const satisfies FieldGroups<keyof Spot['updatedAtByGroup'], Spot>;

export type TripFields = Pick<
  Trip,
  (typeof TRIP_FIELD_GROUPS)[keyof Trip['updatedAtByGroup']][number]
>;
export type SpotFields = Pick<
  Spot,
  (typeof SPOT_FIELD_GROUPS)[keyof Spot['updatedAtByGroup']][number]
>;

export function listGroups<Group extends string>(valuesByGroup: Record<Group, unknown>): Group[] {
  return Object.keys(valuesByGroup) as Group[];
}

/** Returns `updatedAtByGroup` for a record created at `nowMs`. */
export function stampAllGroups<Group extends string>(
  fieldGroups: Record<Group, unknown>,
  nowMs: number,
): Record<Group, string> {
  const entries = listGroups(fieldGroups).map((group) => [group, new Date(nowMs).toISOString()]);
  return Object.fromEntries(entries) as Record<Group, string>;
}

/** Applies `changes`, and stamps each group that has a field in it, whatever the value. */
export function applyEdit<Group extends string, Value extends GroupedRecord<Group>>(
  fieldGroups: FieldGroups<Group, NoInfer<Value>>,
  record: Value,
  changes: Partial<NoInfer<Value>>,
  nowMs: number,
): Value {
  const updatedAtByGroup: Record<Group, string> = { ...record.updatedAtByGroup };
  for (const group of listGroups(fieldGroups)) {
    if (fieldGroups[group].some((field) => field in changes)) {
      const timeMs = Math.max(nowMs, Date.parse(updatedAtByGroup[group]) + 1);
      updatedAtByGroup[group] = new Date(timeMs).toISOString();
    }
  }
  return { ...record, ...changes, updatedAtByGroup, isUnsynced: true };
}
