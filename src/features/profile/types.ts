import type { Position } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';

/** Both dates are inclusive, as YYYY-MM-DD. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** The part of one trip that lies in one country. */
export interface CountryVisit extends DateRange {
  tripId: string;
  tripTitle: string;
  countryCode: string;
  countryName: string;
  cityNames: string[];
  spotCount: number;
  firstSpot: JournalSpot & Position;
}

/** What one trip contributes to the profile. */
export interface TripSummary {
  dateRange: DateRange | null;
  distanceKm: number;
  visits: CountryVisit[];
}

export interface VisitedCountry {
  code: string;
  name: string;
  firstDate: string;
  /** The position of the first spot in the country. */
  position: Position;
  cityCount: number;
  /** Newest first. */
  visits: CountryVisit[];
}

export interface TravelSummary {
  /** By first visit, newest first. */
  countries: VisitedCountry[];
  cityCount: number;
  dayCount: number;
  distanceKm: number;
}
