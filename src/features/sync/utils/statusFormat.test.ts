import { formatFailureReason, formatStatusDetail } from './statusFormat';

const NOTHING_UNSYNCED = { photoCount: 0, editCount: 0 };

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2024-05-03T22:00-04:00')));
afterAll(() => jest.restoreAllMocks());

test.each([
  ['2024-05-03T09:12-04:00', 'Last synced today, 09:12'],
  ['2024-05-02T23:59-04:00', 'Last synced yesterday, 23:59'],
  ['2024-05-01T09:12-04:00', 'Last synced 1 May 2024, 09:12'],
])('formats a sync at %s in the zone of the phone', (syncedAt, expectedText) => {
  expect(formatStatusDetail(NOTHING_UNSYNCED, Date.parse(syncedAt))).toBe(expectedText);
});

test('names the waiting edits while the title counts photos', () => {
  expect(formatStatusDetail({ photoCount: 3, editCount: 1 }, null)).toBe(
    '1 edit waiting · not synced yet',
  );
});

test('shows no unknown error code to the user', () => {
  expect(formatFailureReason('internal_error')).toMatch(/^Something went wrong/);
});
