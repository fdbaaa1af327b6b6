import { renderApp, screen } from '@dev/jest/renderApp';
import { dragRow, listTimelineItems, openTimeline } from '@dev/jest/timelineScreen';

test('acceptance 8: a dragged order persists after a restart', async () => {
  const { phone, trip, stopApp } = await openTimeline({
    spots: [{ description: 'Spot A' }, { description: 'Spot B' }],
  });
  phone.connectivity.setConnectionType('none');

  await dragRow('Spot B', -1);
  await screen.findByText('In your own order');
  await stopApp();
  renderApp(phone, `/trips/${trip.id}`);

  await screen.findByText('Spot A');
  expect(listTimelineItems()).toEqual(['Day 1', 'Spot B', 'Spot A']);
});
