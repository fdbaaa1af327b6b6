import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import type { EditRecipe, Trip } from '@/lib/database/types';
import type { Position } from '@/lib/geometry';
import type { OwnSpot } from '@/lib/journal/types';
import type { StoredPhoto } from '@/lib/photos/photoFiles';
import type { SpotTime } from '@/lib/time/spotTime';

export interface CameraCapture {
  uri: string;
  takenAtMs: number;
  /** Resolves to null without permission or a fix. */
  positionPromise: Promise<Position | null>;
}

/** A photo of the import in progress, with the fields of its future spot. */
export interface SpotDraft {
  id: string;
  /** Null for a camera capture. */
  asset: LibraryAsset | null;
  sourceUri: string;
  thumbnailUri: string;
  description: string;
  time: SpotTime;
  /** `import` stands in for a missing time. A `confirmed` time is never questioned. */
  timeSource: 'exif' | 'import' | 'confirmed';
  position: Position | null;
  isLocationSkipped: boolean;
  edit: { recipe: EditRecipe; photo: StoredPhoto } | null;
  hasOpenedDescribe: boolean;
  /** Set by the first save. */
  savedSpot: SavedSpot | null;
  /** The spot has the draft's current fields. */
  isSaved: boolean;
}

export type DraftChanges = Partial<
  Pick<SpotDraft, 'description' | 'time' | 'timeSource' | 'position' | 'isLocationSkipped' | 'edit'>
>;

export interface SavedSpot {
  spotId: string;
  originalPhoto: StoredPhoto;
}

/** What drafts are compared with: the trip's earlier spots, and the zone that it will have. */
export interface TripContext extends Pick<Trip, 'timeZone' | 'isTimeZoneChosen'> {
  spots: OwnSpot[];
}

export interface TimeIssue {
  draft: SpotDraft;
  reason: 'missing' | 'outlier';
  neighbourTime: SpotTime | null;
}

export interface ImportFailure extends Pick<SpotDraft, 'asset' | 'thumbnailUri'> {
  error: unknown;
}

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
  /** Set if one operation both reads and saves the photos. It is at least `completedCount`. */
  readCount?: number;
}

export interface ProgressOptions {
  /** Aborting starts no further photo. Those in progress complete. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult {
  savedCount: number;
  failures: ImportFailure[];
}

export interface ImportState {
  step: 'picking' | 'reading' | 'editing' | 'describing' | 'saving' | 'finished';
  trip: TripContext;
  /** `trip` has a zone that the next save must write first. */
  hasUnsavedTimeZone: boolean;
  offeredTimeZone: string | null;
  drafts: SpotDraft[];
  /** The draft in the Editor or in Describe. */
  draftIndex: number;
  /** The draft that the requested save covers, or null for "Save all". */
  requestedDraftId: string | null;
  /** What the user must answer before the requested save. */
  question: 'time' | 'location' | null;
  progress: ImportProgress;
  readFailures: ImportFailure[];
  saveFailures: ImportFailure[];
}
