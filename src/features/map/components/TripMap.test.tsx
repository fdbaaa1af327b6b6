import {
  LISBON,
  ALFAMA,
  PORTO,
  PORTUGAL_SPOTS,
  createTripOnPhone,
  openMap,
  getMarkerLabels,
} from '@dev/jest/mapScreen';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { HONOLULU, TOKYO } from '@dev/testing/positions';
import { act, waitFor } from 'expo-router/testing-library';

const NO_LOCATION = {};
function moveCamera(phone, center, zoom) {
  act(() => phone.maps.getView().onCameraChange({ center, zoom }));
}

function expectCameraAt(phone, { lat, lon }) {
  expect(phone.maps.getView().camera.center).toEqual({
    lat: expect.closeTo(lat, 3),
    lon: expect.closeTo(lon, 3),
  });
}

describe('route', () => {
  test('nearby spots share a marker', async () => {
    const { phone } = await openMap();

    expect(getMarkerLabels(phone)).toEqual([
      'Lisbon, Portugal, 2 spots',
      'Porto, Portugal, 1 spot',
    ]);
  });

  test('the line joins the located spots in order', async () => {
    const { phone } = await openMap([ALFAMA, NO_LOCATION, LISBON]);

    const [line] = phone.maps.getView().polylines;
    expect(line.path.map(({ lat }) => lat)).toEqual([ALFAMA.lat, LISBON.lat]);
  });

  test('the summary counts spots without a location', async () => {
    await openMap([LISBON, NO_LOCATION, PORTO]);

    expect(screen.getByText('275 km · 2 cities · 1 without location')).toBeVisible();
  });

  test('the line and the view from Tokyo to Honolulu cross the Pacific', async () => {
    const { phone } = await openMap([TOKYO, HONOLULU]);

    const { camera, polylines } = phone.maps.getView();
    expect(camera.center.lon).toBeCloseTo(170.9, 1);
    expect(polylines[0].path.every(({ lon }) => lon >= TOKYO.lon)).toBe(true);
  });

  test('the fit button restores the whole route', async () => {
    const { phone } = await openMap();
    const fittedCamera = phone.maps.getView().camera;
    moveCamera(phone, TOKYO, 10);

    await press('Show the whole route');

    expect(phone.maps.getView().camera).toEqual(fittedCamera);
  });

  test('the map opens on the focused spot', async () => {
    const { phone, trip, mapUrl } = await createTripOnPhone(PORTUGAL_SPOTS);

    renderApp(phone, `${mapUrl}&spotId=${trip.spots[2].id}`);

    await waitFor(() => expectCameraAt(phone, PORTO));
  });
});

describe('markers', () => {
  test('a marker opens its spot', async () => {
    const { trip } = await openMap();

    await press('Porto, Portugal, 1 spot');

    expect(screen).toHavePathname(`/trips/${trip.id}/spots/${trip.spots[2].id}`);
  });

  test('a spot deleted in Spot Detail has no marker on return', async () => {
    const { phone } = await openMap([LISBON, PORTO]);
    await press('Porto, Portugal, 1 spot');

    await press('More');
    await press('Delete spot');
    await press('Delete');

    await waitFor(() => expect(getMarkerLabels(phone)).toEqual(['Lisbon, Portugal, 1 spot']));
  });

  test('a cluster zooms in until its spots separate', async () => {
    const { phone } = await openMap();

    await press('Lisbon, Portugal, 2 spots');

    expect(getMarkerLabels(phone)).toEqual([
      'Lisbon, Portugal, 1 spot',
      'Lisbon, Portugal, 1 spot',
    ]);
  });

  describe('with 30 spots at one position', () => {
    const spots = Array.from({ length: 30 }, (_, index) => ({
      ...LISBON,
      description: `Tile ${index}`,
    }));

    test('the cluster lists every spot', async () => {
      await openMap(spots);

      await press('Lisbon, Portugal, 30 spots');

      expect(screen.getAllByRole('button', { name: /^Tile \d+$/ })).toHaveLength(30);
    });

    test('the last listed spot can be opened', async () => {
      const { trip } = await openMap(spots);

      await press('Lisbon, Portugal, 30 spots');
      await press('Tile 29');

      expect(screen).toHavePathname(`/trips/${trip.id}/spots/${trip.spots[29].id}`);
    });
  });

  test('a 1,000-spot trip mounts at most 100 markers at any zoom', async () => {
    const spots = Array.from({ length: 1000 }, (_, index) => ({
      lat: 39 + (index % 40) / 20,
      lon: -6 + Math.floor(index / 40) / 15,
    }));
    const { phone } = await openMap(spots);
    moveCamera(phone, spots[500], 2);
    await waitFor(() => expect(getMarkerLabels(phone)[0]).toMatch(/1,000 spots$/));

    const markerCounts = Array.from({ length: 19 }, (_, index) => {
      moveCamera(phone, spots[500], index + 2);
      return screen.getAllByTestId('map-marker').length;
    });

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
  });
});

describe('day chips', () => {
  test('a day shows only its own spots', async () => {
    const { phone } = await openMap();

    await press('Day 2');
    moveCamera(phone, LISBON, 5);

    expect(getMarkerLabels(phone)).toEqual(['Porto, Portugal, 1 spot']);
  });

  test('a day frames its spots', async () => {
    const { phone } = await openMap();
    moveCamera(phone, TOKYO, 10);

    await press('Day 2');

    expectCameraAt(phone, PORTO);
  });

  test('"All days" removes the filter', async () => {
    const { phone } = await openMap();

    await press('Day 2');
    await press('All days');

    expect(getMarkerLabels(phone)).toHaveLength(2);
  });

  test('a day without a located spot has no chip', async () => {
    await openMap([...PORTUGAL_SPOTS, { takenAt: '2024-05-03T09:00:00Z' }]);

    expect(screen.queryByRole('button', { name: 'Day 3' })).toBeNull();
  });
});

describe('states', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openFailingMap() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { phone, mapUrl } = await createTripOnPhone(PORTUGAL_SPOTS);
    phone.maps.renderError = new Error('map view failed');
    renderApp(phone, mapUrl);
    await screen.findByText('The map didn’t load');
    return { phone };
  }

  test('a trip without a located spot explains the empty map', async () => {
    const { phone, mapUrl } = await createTripOnPhone([NO_LOCATION]);

    renderApp(phone, mapUrl);

    expect(await screen.findByText('Add photos with location to see your route')).toBeVisible();
  });

  test('the Timeline opens from a map that failed', async () => {
    await openFailingMap();

    await press('Timeline', 'tab');

    expect(await screen.findByText('Tram 28')).toBeVisible();
  });

  test('a map that failed can be retried', async () => {
    const { phone } = await openFailingMap();
    phone.maps.renderError = null;

    await press('Try again');

    expect(getMarkerLabels(phone)).toHaveLength(2);
  });

  test('a build without a map provider says so', async () => {
    const { phone, mapUrl } = await createTripOnPhone(PORTUGAL_SPOTS);
    phone.maps.isAvailable = false;

    renderApp(phone, mapUrl);

    expect(await screen.findByText('No map in this version')).toBeVisible();
  });

  test('going offline shows a notice', async () => {
    const { phone } = await openMap();

    phone.connectivity.setConnectionType('none');

    expect(await screen.findByText('Offline. Parts of the map may be blank.')).toBeVisible();
  });
});
