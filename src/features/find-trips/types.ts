import type { ImportResult } from '@/features/importing';
import type { LibraryDay } from '@/features/library';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import type { Position } from '@/lib/geometry';

export interface DatedAsset extends LibraryAsset {
  createdAtMs: number;
}

export interface ScannedAsset extends DatedAsset {
  /** Null if the photo has no position, or if the scan did not read it. */
  position: Position | null;
}

export interface LocatedAsset extends DatedAsset {
  position: Position;
}

export interface DetectedTrip {
  /** Oldest first. */
  assets: ScannedAsset[];
  /** The last known position before each night, in order. */
  overnightPositions: Position[];
  timeZone: string;
}

export interface TripProposal extends DetectedTrip {
  /** Unique within one scan. */
  id: string;
  /** The assets by their date in `timeZone`. */
  days: LibraryDay[];
  startDate: string;
  endDate: string;
  preselectedAssets: LibraryAsset[];
  /** One of `preselectedAssets`. */
  coverAsset: LibraryAsset;
}

export interface ScanProgress {
  /** The assets listed so far. */
  assets: DatedAsset[];
  /** The part of `assets` whose positions have been sampled, from 0 to 1. */
  fraction: number;
}

export interface ScanResult {
  /** Newest first. */
  proposals: TripProposal[];
  hasPhotos: boolean;
  hasPositions: boolean;
}

/** A local date on which one of the user's trips has a spot. */
export interface TripDate {
  tripId: string;
  title: string;
  date: string;
}

/** A proposal that one of the user's trips covers already. */
export interface ExistingTripMatch extends Pick<TripDate, 'tripId' | 'title'> {
  proposal: TripProposal;
}

export interface ProposalImport extends ImportResult {
  /** Null if no photo was saved, in which case no trip remains. */
  tripId: string | null;
}
