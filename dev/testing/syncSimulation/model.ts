import { SPOT_FIELD_GROUPS, TRIP_FIELD_GROUPS } from '@/lib/database/fieldGroups';

import type { PhoneRecords } from '../journalRecords';

const FIELDS_BY_GROUP: Record<string, readonly string[]> = {
  ...TRIP_FIELD_GROUPS,
  ...SPOT_FIELD_GROUPS,
};

interface SyncedRecord {
  id: string;
  updatedAtByGroup: Record<string, string>;
}

/** The last value that one phone's user gave one field group of one record. */
interface GroupEdit {
  phoneIndex: number;
  recordId: string;
  group: string;
  value: string;
  timestamp: string;
}

/** Returns the fields of `group` as one comparable string. */
export function getGroupValue(record: object, group: string): string {
  return JSON.stringify(FIELDS_BY_GROUP[group]!.map((field) => Reflect.get(record, field)));
}

/** Records what the users did, and derives from it what must exist once sync has finished. */
export class SyncModel {
  private readonly edits = new Map<string, GroupEdit>();
  private readonly createdTripIds = new Set<string>();
  private readonly deletedIds = new Set<string>();
  private readonly originalTripIdBySpot = new Map<string, string>();
  private readonly acceptedTripIdBySpot = new Map<string, string>();

  recordEdit(phoneIndex: number, record: SyncedRecord, group: string): void {
    this.edits.set(`${phoneIndex}/${record.id}/${group}`, {
      phoneIndex,
      recordId: record.id,
      group,
      value: getGroupValue(record, group),
      timestamp: record.updatedAtByGroup[group]!,
    });
  }

  recordCreation(phoneIndex: number, record: SyncedRecord & { tripId?: string }): void {
    if (record.tripId) this.originalTripIdBySpot.set(record.id, record.tripId);
    else this.createdTripIds.add(record.id);
    for (const group of Object.keys(record.updatedAtByGroup))
      this.recordEdit(phoneIndex, record, group);
  }

  recordDeletion(recordId: string): void {
    this.deletedIds.add(recordId);
  }

  /** The server has stored the spot, even if its phone never got the response. */
  recordAcceptance(spot: { id: string; tripId: string }): void {
    this.acceptedTripIdBySpot.set(spot.id, spot.tripId);
  }

  /** Follows the timestamps of a phone's edits, which it restamps after `clock_skew`. */
  recordRestamps(phoneIndex: number, { trips, spots }: PhoneRecords): void {
    const records: SyncedRecord[] = [...trips, ...spots];
    for (const edit of this.edits.values()) {
      const record =
        edit.phoneIndex === phoneIndex && records.find(({ id }) => id === edit.recordId);
      if (record && getGroupValue(record, edit.group) === edit.value) {
        edit.timestamp = record.updatedAtByGroup[edit.group]!;
      }
    }
  }

  isDeleted(recordId: string | undefined): boolean {
    return recordId !== undefined && this.deletedIds.has(recordId);
  }

  /** Any other trip was made by the app for recovered photos. */
  isUserCreatedTrip(tripId: string): boolean {
    return this.createdTripIds.has(tripId);
  }

  listExpectedTripIds(): string[] {
    return [...this.createdTripIds].filter((tripId) => !this.isDeleted(tripId));
  }

  /** A spot ends only by its own deletion, or by that of the trip in which the server stored it. */
  listExpectedSpotIds(): string[] {
    return [...this.originalTripIdBySpot.keys()].filter(
      (spotId) => !this.isDeleted(spotId) && !this.isDeleted(this.acceptedTripIdBySpot.get(spotId)),
    );
  }

  /** A spot leaves the trip that it was added to only for a recovered trip, after a deletion. */
  isInExpectedTrip(spot: { id: string; tripId: string }): boolean {
    const originalTripId = this.originalTripIdBySpot.get(spot.id);
    if (this.isDeleted(originalTripId)) return !this.isUserCreatedTrip(spot.tripId);
    return spot.tripId === originalTripId;
  }

  /** Returns the value of the latest edit, or both values on a tie, or none if nobody edited. */
  listWinningValues(recordId: string, group: string): string[] {
    const edits = [...this.edits.values()].filter(
      (edit) => edit.recordId === recordId && edit.group === group,
    );
    return edits
      .filter((edit) => edits.every((other) => other.timestamp <= edit.timestamp))
      .map((edit) => edit.value);
  }
}
