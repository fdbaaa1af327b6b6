import { PORTO, openMap, getMarkerLabels } from '@dev/jest/mapScreen';
import { press, screen } from '@dev/jest/renderApp';
import { fireEvent, waitFor } from 'expo-router/testing-library';

async function openReplay() {
  const map = await openMap();
  await press('Replay the route');
  return map;
}

describe('replay', () => {
  function scrubTo(stopNumber) {
    fireEvent(screen.getByLabelText('Position on the route'), 'valueChange', stopNumber);
  }

  test('it plays to the last stop by itself', async () => {
    await openReplay();

    await screen.findByRole('button', { name: 'Replay again' });

    expect(screen.getByText('3 of 3')).toBeVisible();
  });

  test('the scrubber shows the day and place of a stop', async () => {
    await openReplay();

    scrubTo(3);

    expect(screen.getByText(/^Day 2 – Thu,? 2 May · 10:00$/)).toBeVisible();
    expect(screen.getByText('Porto, Portugal')).toBeVisible();
  });

  test('the marker moves to the next stop', async () => {
    const { phone } = await openReplay();
    scrubTo(2);

    await press('Next stop');

    await waitFor(() =>
      expect(phone.maps.getView().markers[0].position.lat).toBeCloseTo(PORTO.lat),
    );
  });

  test('the photo opens its spot', async () => {
    const { trip } = await openReplay();
    scrubTo(2);

    await press('Fado night');

    expect(screen).toHavePathname(`/trips/${trip.id}/spots/${trip.spots[1].id}`);
  });

  test('closing it restores the markers', async () => {
    const { phone } = await openReplay();

    await press('Close replay');

    expect(getMarkerLabels(phone)).toHaveLength(2);
  });
});
