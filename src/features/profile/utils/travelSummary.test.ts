import { groupSpotsByDay } from '@/lib/journal/days';
import { getTripFigures } from '@/lib/journal/figures';

import { summarizeTravel, summarizeTrip } from './travelSummary';

const PORTUGAL = { country: 'Portugal', countryCode: 'PT' };
const LISBON = { ...PORTUGAL, placeName: 'Lisbon', lat: 38.7139, lon: -9.1394 };
const PORTO = { ...PORTUGAL, placeName: 'Porto', lat: 41.1496, lon: -8.611 };
const MADRID = { country: 'Spain', countryCode: 'ES', placeName: 'Madrid', lat: 40.42, lon: -3.7 };
const NO_PLACE = { country: null, countryCode: null, placeName: null, lat: null, lon: null };

/** Each argument is one trip, as its places by date. */
function summarizeTrips(...trips) {
  return summarizeTravel(
    trips.map((placesByDate, index) => {
      const spots = Object.entries(placesByDate).map(([date, place]) => ({
        ...place,
        id: date,
        takenAt: `${date}T12:00:00Z`,
        utcOffsetMinutes: 0,
      }));
      const days = groupSpotsByDay(spots, 'UTC');
      return summarizeTrip({
        trip: { id: `trip ${index}` },
        days,
        figures: getTripFigures(days),
        startDate: days[0]?.date ?? null,
        endDate: days.at(-1)?.date ?? null,
      });
    }),
  );
}

test('dates a country by its first visit', () => {
  const { countries } = summarizeTrips({ '2024-05-01': LISBON }, { '2022-03-04': PORTO });

  expect(countries).toMatchObject([{ code: 'PT', firstDate: '2022-03-04' }]);
});

test('orders countries by first visit, newest first', () => {
  const { countries } = summarizeTrips({
    '2024-05-01': LISBON,
    '2024-05-02': MADRID,
    '2024-05-03': PORTO,
  });

  expect(countries.map((country) => country.code)).toEqual(['ES', 'PT']);
});

test("lists a country's trips newest first", () => {
  const { countries } = summarizeTrips({ '2022-03-04': PORTO }, { '2024-05-01': LISBON });

  expect(countries[0].visits.map((visit) => visit.tripId)).toEqual(['trip 1', 'trip 0']);
});

test('counts a city of two trips once', () => {
  const summary = summarizeTrips({ '2022-03-04': LISBON }, { '2024-05-01': LISBON });

  expect(summary.cityCount).toBe(1);
});

test('counts a day of overlapping trips once', () => {
  const summary = summarizeTrips(
    { '2024-05-01': LISBON, '2024-05-10': LISBON },
    { '2024-05-03': PORTO },
    { '2024-05-09': MADRID, '2024-05-12': MADRID },
  );

  expect(summary.dayCount).toBe(12);
});

test('adds no distance between trips', () => {
  const summary = summarizeTrips(
    { '2024-05-01': LISBON, '2024-05-02': PORTO },
    { '2024-06-01': MADRID },
  );

  expect(summary.distanceKm).toBeCloseTo(274.6, 0);
});

test('counts only the day of a spot without a location', () => {
  const summary = summarizeTrips({ '2024-05-01': NO_PLACE });

  expect(summary).toEqual({ countries: [], cityCount: 0, dayCount: 1, distanceKm: 0 });
});

test('counts no day for a trip without spots', () => {
  expect(summarizeTrips({}).dayCount).toBe(0);
});
