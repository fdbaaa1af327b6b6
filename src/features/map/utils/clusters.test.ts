import { BELEM, LISBON, PORTO } from '@dev/testing/positions';

import { getPositionAtOffset } from '@/lib/map/projection';

import { findExpansionCamera, getVisibleClusters, snapStopsToClusters } from './clusters';

const VIEWPORT = { width: 430, height: 932, paddingTop: 160, paddingBottom: 120 };
const COUNTRY_CAMERA = { center: LISBON, zoom: 6 };

/** Returns 1,000 positions around the camera, just too far apart for the default cluster radius. */
function buildGrid(camera) {
  return Array.from({ length: 1000 }, (_, index) =>
    getPositionAtOffset(camera, {
      x: ((index % 25) - 12) * 65,
      y: (Math.floor(index / 25) - 20) * 65,
    }),
  );
}

test('nearby stops form a cluster that the earliest one leads', () => {
  const clusters = getVisibleClusters([BELEM, PORTO, LISBON], COUNTRY_CAMERA, VIEWPORT);

  expect(clusters).toEqual([
    { leadStop: BELEM, stops: [BELEM, LISBON] },
    { leadStop: PORTO, stops: [PORTO] },
  ]);
});

test('the focused stop leads its cluster', () => {
  const clusters = getVisibleClusters([BELEM, LISBON], COUNTRY_CAMERA, VIEWPORT, LISBON);

  expect(clusters).toEqual([{ leadStop: LISBON, stops: [BELEM, LISBON] }]);
});

test('stops on both sides of the antimeridian form one cluster', () => {
  const stops = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));

  expect(getVisibleClusters(stops, { center: stops[0], zoom: 8 }, VIEWPORT)).toHaveLength(1);
});

test('a stop far outside the viewport has no marker', () => {
  const clusters = getVisibleClusters([LISBON, PORTO], { center: LISBON, zoom: 12 }, VIEWPORT);

  expect(clusters).toEqual([{ leadStop: LISBON, stops: [LISBON] }]);
});

test('1,000 stops form at most 100 clusters at any zoom', () => {
  const clusterCounts = Array.from({ length: 43 }, (_, index) => {
    const camera = { center: LISBON, zoom: index / 2 };
    return getVisibleClusters(buildGrid(camera), camera, VIEWPORT).length;
  });

  expect(Math.max(...clusterCounts)).toBeLessThanOrEqual(100);
});

test('the marker limit merges stops and drops none', () => {
  const stops = buildGrid({ center: LISBON, zoom: 13 });

  const clusters = getVisibleClusters(stops, { center: LISBON, zoom: 12 }, VIEWPORT);

  expect(clusters.flatMap((cluster) => cluster.stops)).toHaveLength(1000);
});

test('the route passes through the lead stop of each cluster', () => {
  const stops = [BELEM, PORTO, LISBON];
  const clusters = getVisibleClusters(stops, COUNTRY_CAMERA, VIEWPORT);

  expect(snapStopsToClusters(stops, clusters)).toEqual([BELEM, PORTO, BELEM]);
});

test('the expansion camera separates a cluster', () => {
  const camera = findExpansionCamera([BELEM, LISBON], COUNTRY_CAMERA, VIEWPORT);

  expect(getVisibleClusters([BELEM, LISBON], camera, VIEWPORT)).toHaveLength(2);
});

test('stops 5 metres apart have no expansion camera', () => {
  const stops = [LISBON, { ...LISBON, lat: LISBON.lat + 0.000045 }];

  expect(findExpansionCamera(stops, COUNTRY_CAMERA, VIEWPORT)).toBeNull();
});
