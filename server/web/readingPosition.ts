import type { Spot } from './spots';

/** The distance of the reading line below the sticky map and day navigation. */
const READING_LINE_OFFSET_PX = 200;

/** Calls `listener` now and on each change with the spot being read; undefined above the days. */
export function watchCurrentSpot(spots: Spot[], listener: (spot: Spot | undefined) => void): void {
  let currentSpot = findCurrentSpot(spots);
  listener(currentSpot);
  addEventListener('scroll', () => {
    const spot = findCurrentSpot(spots);
    if (spot === currentSpot) return;
    currentSpot = spot;
    listener(spot);
  });
}

function findCurrentSpot(spots: Spot[]): Spot | undefined {
  const stickyHeight = parseFloat(getComputedStyle(document.documentElement).scrollPaddingTop);
  const readingLine = stickyHeight + READING_LINE_OFFSET_PX;
  const daySection = [...document.querySelectorAll('.day')].findLast(
    (section) => section.getBoundingClientRect().top <= readingLine,
  );
  const daySpots = spots.filter((spot) => spot.daySection === daySection);
  const spotAtLine = daySpots.find(
    ({ figure }) => figure.getBoundingClientRect().bottom > readingLine,
  );
  return spotAtLine ?? daySpots.at(-1);
}
