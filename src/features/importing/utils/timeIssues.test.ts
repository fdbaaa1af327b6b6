import { findTimeIssues } from './timeIssues';

function buildTime(date) {
  return { takenAt: `${date}T10:00:00.000Z`, utcOffsetMinutes: 60 };
}

function listIssues(draftDates, spotDates = []) {
  const drafts = draftDates.map((date) => ({
    id: date,
    time: buildTime(date),
    timeSource: 'exif',
  }));
  const issues = findTimeIssues(drafts, {
    spots: spotDates.map(buildTime),
    timeZone: 'Europe/Lisbon',
  });
  return issues.map(({ draft, neighbourTime }) => ({
    date: draft.id,
    neighbourDate: neighbourTime?.takenAt.slice(0, 10) ?? null,
  }));
}

test('three weeks without photos are no issue', () => {
  expect(listIssues(['2024-05-01', '2024-05-02', '2024-05-23'])).toEqual([]);
});

test('the neighbour of an outlier is the previous photo', () => {
  expect(listIssues(['2024-05-01', '2000-01-01', '2024-05-03'])).toEqual([
    { date: '2000-01-01', neighbourDate: '2024-05-01' },
  ]);
});

test('the neighbour of a leading outlier is the next photo', () => {
  expect(listIssues(['2000-01-01', '2024-05-03'])).toEqual([
    { date: '2000-01-01', neighbourDate: '2024-05-03' },
  ]);
});

test('future dates are outliers even as the majority', () => {
  const issues = listIssues(['2024-05-01', '2050-01-01', '2050-01-02']);

  expect(issues.map(({ date }) => date)).toEqual(['2050-01-01', '2050-01-02']);
});

test('a single photo is compared with the spots of the trip', () => {
  expect(listIssues(['2025-09-01'], ['2024-05-01', '2024-05-02'])).toEqual([
    { date: '2025-09-01', neighbourDate: '2024-05-02' },
  ]);
});
