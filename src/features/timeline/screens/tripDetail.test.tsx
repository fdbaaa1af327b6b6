import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { dragRow, listTimelineItems, openTimeline } from '@dev/jest/timelineScreen';
import { LISBON } from '@dev/testing/positions';
import { fireEvent, waitFor } from 'expo-router/testing-library';

import { saveTrip } from '@/lib/database/tripRepository';
import { updateSpots } from '@/lib/journal/spotEdits';
import { buildTrip } from '@/lib/journal/tripEdits';
import * as placeFormat from '@/shared/utils/placeFormat';

const TWO_DAYS = {
  spots: [
    { description: 'Spot A', takenAt: '2024-05-01T09:00:00Z', ...LISBON },
    { description: 'Spot B', takenAt: '2024-05-01T10:00:00Z' },
    { description: 'Spot C', takenAt: '2024-05-01T23:30:00Z' },
  ],
};
const TIME_ORDER = ['Day 1', 'Spot A', 'Spot B', 'Day 2', 'Spot C'];
const SWAPPED_ORDER = ['Day 1', 'Spot B', 'Spot A', 'Day 2', 'Spot C'];

function getRow(description) {
  return screen.getByRole('button', { name: description });
}

function performRowAction(description, actionName) {
  fireEvent(getRow(description), 'accessibilityAction', { nativeEvent: { actionName } });
}

function expectTimelineItems(expectedItems) {
  return waitFor(() => expect(listTimelineItems()).toEqual(expectedItems));
}

async function selectItems(...names) {
  await press('More');
  await press('Select spots');
  for (const name of names) await press(name, 'checkbox');
}

/** Returns a function that lists the description of each row rendered since this call. */
function spyOnRowRenders() {
  // Each render of a row formats its place once.
  const formatPlace = jest.spyOn(placeFormat, 'formatPlace').mockClear();
  return () => formatPlace.mock.calls.map(([spot]) => spot.description);
}

describe('display', () => {
  test("a day's header has its number and its date in the trip's time zone", async () => {
    await openTimeline(TWO_DAYS);

    expect(screen.getByRole('heading', { name: /^Day 2 – Thu,? 2 May$/ })).toBeOnTheScreen();
  });

  test('a row shows the local time, the description and the place', async () => {
    await openTimeline(TWO_DAYS);

    expect(getRow('Spot A')).toHaveTextContent('10:00Spot ALisbon, Portugal');
  });

  test('a spot edited offline shows the Local badge', async () => {
    const { phone, scope, trip } = await openTimeline(TWO_DAYS);
    phone.connectivity.setConnectionType('none');

    await updateSpots(scope, [trip.spots[0].id], () => ({ description: 'Spot Z' }));

    expect(await screen.findByRole('button', { name: 'Spot Z' })).toHaveTextContent(/Local/);
  });

  test('a trip without spots shows the empty state', async () => {
    await openTimeline();

    expect(await screen.findByText('No spots yet')).toBeOnTheScreen();
  });

  test('the Map tab shows the map', async () => {
    await openTimeline();

    await press('Map', 'tab');

    expect(await screen.findByText('Add photos with location to see your route')).toBeOnTheScreen();
  });

  test('an unpublished trip shows a notice', async () => {
    const { phone, scope } = await createSignedInPhone();
    const trip = buildTrip(scope, { title: 'Lisbon Week', timeZone: 'Europe/Lisbon' });
    const unpublishedTrip = { ...trip, unpublishedAt: '2024-06-02T00:00:00.000Z' };
    await scope.database.write((transaction) => saveTrip(transaction, unpublishedTrip));
    phone.connectivity.setConnectionType('none');

    renderApp(phone, `/trips/${trip.id}`);

    expect(await screen.findByText(/has unpublished this trip/)).toBeOnTheScreen();
  });

  test('the menu deletes the trip after a confirmation', async () => {
    await openTimeline();

    await press('More');
    await press('Delete trip');
    await press('Delete');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('order', () => {
  test('a spot dragged into the next day stops at the end of its own day', async () => {
    await openTimeline(TWO_DAYS);

    await dragRow('Spot A', 3);

    await expectTimelineItems(SWAPPED_ORDER);
  });

  test('a drop in another day explains how to move a spot there', async () => {
    await openTimeline(TWO_DAYS);

    await dragRow('Spot B', 2);

    expect(await screen.findByText(/Change its time to move it/)).toBeOnTheScreen();
  });

  test.each([
    ['moveUp', 'Spot B'],
    ['moveDown', 'Spot A'],
  ])('the %s accessibility action moves a spot', async (actionName, description) => {
    await openTimeline(TWO_DAYS);

    performRowAction(description, actionName);

    await expectTimelineItems(SWAPPED_ORDER);
  });

  test('a row offers only the moves that stay in its day', async () => {
    await openTimeline(TWO_DAYS);

    const actionLabels = ['Spot A', 'Spot B', 'Spot C'].map((description) =>
      getRow(description).props.accessibilityActions.map((action) => action.label),
    );

    expect(actionLabels).toEqual([['Move down'], ['Move up'], []]);
  });

  test('the toolbar moves a selected spot without a gesture', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('Spot B');

    await press('Move up');

    await expectTimelineItems(SWAPPED_ORDER);
  });

  test('"Sort by time" undoes a manual order', async () => {
    await openTimeline(TWO_DAYS);
    performRowAction('Spot B', 'moveUp');

    await press('Sort by time');

    await expectTimelineItems(TIME_ORDER);
  });

  test('a failed save restores the stored order', async () => {
    const { scope } = await openTimeline(TWO_DAYS);
    await scope.database.read((reader) => reader.execute('PRAGMA query_only = ON'));
    // The fake crash reporter logs the expected error.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    performRowAction('Spot B', 'moveUp');

    await screen.findByText('Something went wrong. Please try again.');
    await expectTimelineItems(TIME_ORDER);
  });
});

describe('selection', () => {
  test('"Select all" selects every spot', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('Spot A');

    await press('Select all');

    expect(await screen.findByText('3 selected')).toBeOnTheScreen();
  });

  test('a second press deselects a spot', async () => {
    await openTimeline(TWO_DAYS);

    await selectItems('All of Day 1', 'Spot A');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Spot B/);
  });

  test('a time shift changes only the selected spots', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('All of Day 1');

    await press('Shift time');
    await press('One hour later');
    await press('One hour later');
    await press('Shift 2 spots');

    await screen.findByText('13:00');
    const times = screen.getAllByText(/^\d\d:\d\d$/).map((element) => element.props.children);
    expect(times).toEqual(['12:00', '13:00', '00:30']);
  });

  test('a time shift across midnight moves the spot to the other day', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('Spot C');

    await press('Shift time');
    await press('One hour earlier');
    await press('Shift 1 spot');

    await expectTimelineItems(['Day 1', 'Spot A', 'Spot B', 'Spot C']);
  });

  test("the first spot's exact time shifts the others by the same duration", async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('All of Day 1');

    await press('Shift time');
    await press('Set its exact date and time');
    await fillField('Time', '15:30');
    await press('Save');
    await press('Shift 2 spots');

    expect(await screen.findByRole('button', { name: '16:30' })).toHaveTextContent(/Spot B/);
  });

  test('"Set location" locates every selected spot', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('Spot B', 'Spot C');

    await press('Set location');
    await press('Near Lisbon');

    await waitFor(() => expect(screen.getAllByText('Lisbon, Portugal').length).toBe(3));
  });

  test('a confirmed deletion removes the selected spots', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems('All of Day 1');

    await press('Delete');
    await press('Delete 2 spots');

    await expectTimelineItems(['Day 1', 'Spot C']);
  });
});

describe('performance', () => {
  test('1,000 spots with 300 in a day mount fewer than 30 rows', async () => {
    const spots = Array.from({ length: 1000 }, (_, index) => ({
      description: `Spot ${index}`,
      takenAt: new Date(
        Date.UTC(2024, 4, 1 + Math.floor(index / 300), 9, index % 300),
      ).toISOString(),
    }));

    await openTimeline({ spots });

    expect(listTimelineItems().slice(0, 2)).toEqual(['Day 1', 'Spot 0']);
    expect(listTimelineItems().length).toBeLessThan(30);
  });

  test('editing one description re-renders one row', async () => {
    const { phone, scope, trip } = await openTimeline(TWO_DAYS);
    phone.connectivity.setConnectionType('none');
    const listRenderedRows = spyOnRowRenders();

    await updateSpots(scope, [trip.spots[1].id], () => ({ description: 'Spot Z' }));

    await screen.findByText('Spot Z');
    expect(listRenderedRows()).toEqual(['Spot Z']);
  });

  test('selecting one spot re-renders one row', async () => {
    await openTimeline(TWO_DAYS);
    await selectItems();
    const listRenderedRows = spyOnRowRenders();

    await press('Spot B', 'checkbox');

    expect(listRenderedRows()).toEqual(['Spot B']);
  });
});
