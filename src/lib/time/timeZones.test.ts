import { getOffsetMinutes } from './timeZones';

const INSTANT_MS = Date.parse('2024-05-01T12:00:00Z');
const { DateTimeFormat } = Intl;

/** Makes each new formatter use `overrides` in place of the options that it is given. */
function overrideFormatOptions(overrides) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, ...overrides }),
    );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Atlantic/Reykjavik', 0],
  ['Asia/Kathmandu', 345],
  ['Pacific/Auckland', 720],
  ['America/Los_Angeles', -420],
])('measures the offset of %s on a phone that forces a 12-hour clock', (timeZone, expected) => {
  overrideFormatOptions({ hourCycle: 'h12', hour: 'numeric' });

  expect(getOffsetMinutes(INSTANT_MS, timeZone)).toBe(expected);
});

test.each([
  ['Etc/GMT+5', -300],
  ['Etc/GMT-12', 720],
  ['Etc/GMT', 0],
])('returns the offset of %s on a phone that lacks the zone', (timeZone, expected) => {
  overrideFormatOptions({ timeZone: 'Unknown/Zone' });

  expect(getOffsetMinutes(INSTANT_MS, timeZone)).toBe(expected);
});
