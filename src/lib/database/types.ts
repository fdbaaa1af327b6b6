import type { ApiSchemas } from '../api/types';

export type Visibility = ApiSchemas['TripOutput']['visibility'];
export type EditRecipe = NonNullable<ApiSchemas['SpotOutput']['editRecipe']>;
export type RecordType = 'trip' | 'spot';

/** `revision` is 0, and the link is null, until the server has acknowledged the trip. */
export interface Trip extends Omit<ApiSchemas['TripOutput'], 'shareSlug' | 'shareUrl'> {
  shareSlug: string | null;
  shareUrl: string | null;
  /** The row holds an edit that the server has not acknowledged. */
  isUnsynced: boolean;
  /** False while `timeZone` is only the default that this phone filled in. */
  isTimeZoneChosen: boolean;
}

/** `revision` is 0 until the server has acknowledged the spot. */
export type Spot = ApiSchemas['SpotOutput'] & {
  /** The row holds an edit that the server has not acknowledged. */
  isUnsynced: boolean;
  /** The photo in this phone's library that the spot was imported from. */
  libraryAssetId: string | null;
  geocodeAttemptCount: number;
};
