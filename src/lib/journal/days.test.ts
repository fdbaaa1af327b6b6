import cases from '../../../server/tests/trips/day_grouping_cases.json';
import { groupSpotsByDay } from './days';

test.each(cases)('$name', ({ spots, timeZone, expectedDays }) => {
  const rows = spots.map((fields, index) => ({
    id: String(index),
    manualOrder: 'orderDate' in fields,
    orderInDay: 0,
    orderDate: null,
    ...fields,
  }));

  const days = groupSpotsByDay(rows.reverse(), timeZone);

  expect(
    days.map(({ spots: daySpots, ...day }) => ({
      ...day,
      spotIndexes: daySpots.map((spot) => Number(spot.id)),
    })),
  ).toEqual(expectedDays);
});
