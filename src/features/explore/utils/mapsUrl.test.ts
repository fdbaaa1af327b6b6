import { buildMapsUrl } from './mapsUrl';

test.each([
  ['ios', 'https://maps.apple.com/?ll=52.347,-14.551&q=B%26B%20%28Oder%29'],
  ['android', 'geo:52.347,-14.551?q=52.347,-14.551(B%26B%20%28Oder%29)'],
])('escapes the label for %s', (platform, expectedUrl) => {
  expect(buildMapsUrl(platform, { lat: 52.347, lon: -14.551 }, 'B&B (Oder)')).toBe(expectedUrl);
});
