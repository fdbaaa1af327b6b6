import { buildWorldMapLayers, MAP_HEIGHT, MAP_WIDTH } from './worldShapes';

test('fills a large country and gives it no dot', () => {
  const layers = buildWorldMapLayers([{ code: 'BR', position: { lat: -22.9, lon: -43.2 } }]);

  expect(layers).toMatchObject({ visitedPath: expect.stringMatching(/^M/), dots: [] });
});

test.each([
  ['absent from the atlas', 'SG', { lat: 1.29, lon: 103.85 }],
  ['too small to see', 'LU', { lat: 49.61, lon: 6.13 }],
  ['beside the cut in the Pacific', 'WS', { lat: -13.83, lon: -171.77 }],
  ['south of the map', 'AQ', { lat: -77.85, lon: 166.67 }],
])('draws a dot inside the view box for a country %s', (_case, code, position) => {
  const [dot] = buildWorldMapLayers([{ code, position }]).dots;

  expect(Math.abs(dot.x - MAP_WIDTH / 2)).toBeLessThan(MAP_WIDTH / 2);
  expect(Math.abs(dot.y - MAP_HEIGHT / 2)).toBeLessThan(MAP_HEIGHT / 2);
});
