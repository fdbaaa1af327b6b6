import { hasPosition } from '@/lib/geometry';
import type { TripJournal } from '@/lib/journal/types';
import { DAY_MS } from '@/lib/time/timeZones';

import type { CountryVisit, DateRange, TravelSummary, TripSummary, VisitedCountry } from '../types';

function listCountryVisits({ trip, days }: TripJournal): CountryVisit[] {
  const visitsByCode = new Map<string, CountryVisit>();
  for (const { date, spots } of days) {
    for (const spot of spots.filter(hasPosition)) {
      const { countryCode, country, placeName } = spot;
      if (countryCode === null || country === null) continue;
      const visit: CountryVisit = visitsByCode.get(countryCode) ?? {
        tripId: trip.id,
        tripTitle: trip.title,
        countryCode,
        countryName: country,
        startDate: date,
        endDate: date,
        cityNames: [],
        spotCount: 0,
        firstSpot: spot,
      };
      visit.endDate = date;
      visit.spotCount += 1;
      if (placeName && !visit.cityNames.includes(placeName)) visit.cityNames.push(placeName);
      visitsByCode.set(countryCode, visit);
    }
  }
  return [...visitsByCode.values()];
}

export function summarizeTrip(journal: TripJournal): TripSummary {
  const { startDate, endDate, figures } = journal;
  return {
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    distanceKm: figures.distanceKm,
    visits: listCountryVisits(journal),
  };
}

function sortByStartDate<Range extends DateRange>(ranges: Range[]): Range[] {
  return [...ranges].sort(
    (left, right) => Date.parse(left.startDate) - Date.parse(right.startDate),
  );
}

/** Counts the dates in the union of `ranges`. */
function countDays(ranges: DateRange[]): number {
  let totalMs = 0;
  let countedUntilMs = -Infinity;
  for (const { startDate, endDate } of sortByStartDate(ranges)) {
    const startMs = Math.max(Date.parse(startDate), countedUntilMs);
    countedUntilMs = Math.max(Date.parse(endDate) + DAY_MS, countedUntilMs);
    totalMs += countedUntilMs - startMs;
  }
  return totalMs / DAY_MS;
}

function groupVisitsByCountry(allVisits: CountryVisit[]): VisitedCountry[] {
  const visitsByCode = new Map<string, [CountryVisit, ...CountryVisit[]]>();
  for (const visit of sortByStartDate(allVisits)) {
    const earlierVisits = visitsByCode.get(visit.countryCode);
    if (earlierVisits) earlierVisits.push(visit);
    else visitsByCode.set(visit.countryCode, [visit]);
  }
  return [...visitsByCode.values()].reverse().map((visits) => {
    const [{ countryCode, countryName, startDate, firstSpot }] = visits;
    return {
      code: countryCode,
      name: countryName,
      firstDate: startDate,
      position: { lat: firstSpot.lat, lon: firstSpot.lon },
      cityCount: new Set(visits.flatMap((visit) => visit.cityNames)).size,
      visits: [...visits].reverse(),
    };
  });
}

export function summarizeTravel(trips: TripSummary[]): TravelSummary {
  const countries = groupVisitsByCountry(trips.flatMap((trip) => trip.visits));
  return {
    countries,
    cityCount: countries.reduce((total, country) => total + country.cityCount, 0),
    dayCount: countDays(trips.flatMap((trip) => trip.dateRange ?? [])),
    distanceKm: trips.reduce((totalKm, trip) => totalKm + trip.distanceKm, 0),
  };
}
