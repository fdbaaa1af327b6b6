import { getReplayFrame } from './stops';

const LISBON_WALK = [0, 1, 2].map((index) => ({ lat: 38.71 + index / 200, lon: -9.14 }));
const PORTO_WALK = [0, 1, 2].map((index) => ({ lat: 41.14 + index / 200, lon: -8.61 }));
const ROUTE = [...LISBON_WALK, ...PORTO_WALK];

test('the replay frame stays the same during a walk', () => {
  const frames = [0, 1, 2].map((stopIndex) => getReplayFrame(ROUTE, stopIndex));

  expect(frames).toEqual([LISBON_WALK, LISBON_WALK, LISBON_WALK]);
});

test('the replay frame holds both ends of a long leg', () => {
  expect(getReplayFrame(ROUTE, 3)).toEqual([LISBON_WALK[2], PORTO_WALK[0]]);
});

test('the replay frame narrows to the next walk after a long leg', () => {
  expect(getReplayFrame(ROUTE, 4)).toEqual(PORTO_WALK);
});
