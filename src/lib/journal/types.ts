import type { Spot, Trip } from '../database/types';
import type { PhotoReference } from '../photos/photoSources';

/** What the Timeline and the Map show of a spot, the user's own or another traveller's. */
export type JournalSpot = PhotoReference &
  Pick<
    Spot,
    | 'id'
    | 'description'
    | 'takenAt'
    | 'utcOffsetMinutes'
    | 'lat'
    | 'lon'
    | 'country'
    | 'countryCode'
    | 'width'
    | 'height'
  > & { placeName: string | null; geocodeState?: Spot['geocodeState'] };

export type OwnSpot = Spot & { placeName: string | null };

export interface Day<DaySpot = JournalSpot> {
  dayIndex: number;
  /** The date in the trip's time zone, as YYYY-MM-DD. */
  date: string;
  spots: DaySpot[];
}

export interface TripFigures {
  dayCount: number;
  spotCount: number;
  cityCount: number;
  distanceKm: number;
}

/** One of the user's trips with all that is derived from its spots. */
export interface TripJournal {
  trip: Trip;
  days: Day<OwnSpot>[];
  figures: TripFigures;
  coverSpot: OwnSpot | null;
  startDate: string | null;
  endDate: string | null;
}
