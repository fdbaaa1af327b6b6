import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeMaps } from '.';

const mockHandle = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  getCamera: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function StubView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockHandle);
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: (props) => <StubView testID="map" {...props} />,
    Marker: (props) => <StubView testID="marker" {...props} />,
    Polyline: (props) => <StubView testID="polyline" {...props} />,
  };
});

const CAMERA = { center: { lat: 38.7, lon: -9.1 }, zoom: 10 };

function createMaps(platform, hasKey) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasGoogleMapsKey: { [platform]: hasKey } };
  return createNativeMaps();
}

function renderMap({ hasKey = true, ...overrides } = {}) {
  const { MapView } = createMaps('ios', hasKey);
  const props = {
    viewport: { width: 390, height: 844, paddingTop: 160, paddingBottom: 120 },
    camera: CAMERA,
    isAnimated: true,
    theme: { scheme: 'light' },
    markers: [],
    polylines: [],
    onCameraChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  return {
    onCameraChange: props.onCameraChange,
    updateProps: (changes) => screen.rerender(<MapView {...props} {...changes} />),
  };
}

function buildMarker(id, renderContent = () => null) {
  return {
    id,
    accessibilityLabel: id,
    position: CAMERA.center,
    size: { width: 70, height: 70 },
    anchor: { x: 35, y: 35 },
    contentKey: '',
    renderContent,
  };
}

function emitIdleEvent(region = {}) {
  return act(async () => screen.getByTestId('map').props.onRegionChangeComplete(region));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('Android has no map without a Google key', () => {
  expect(createMaps('android', false).isAvailable).toBe(false);
});

test.each([
  { hasKey: true, expectedProvider: 'google' },
  { hasKey: false, expectedProvider: undefined },
])('iOS with hasKey $hasKey uses provider $expectedProvider', ({ hasKey, expectedProvider }) => {
  renderMap({ hasKey });

  expect(screen.getByTestId('map').props.provider).toBe(expectedProvider);
});

test('an Apple region converts back to the camera that it was made from', async () => {
  const { onCameraChange } = renderMap({ hasKey: false });

  await emitIdleEvent(mockHandle.animateToRegion.mock.lastCall[0]);

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('the map moves to a new camera', () => {
  const { updateProps } = renderMap();

  updateProps({ camera: { ...CAMERA, zoom: 12 } });

  expect(mockHandle.animateCamera.mock.lastCall[0].zoom).toBe(12);
});

test('the map does not move to a camera that it reported', async () => {
  const { onCameraChange, updateProps } = renderMap();
  mockHandle.getCamera.mockResolvedValue({ center: { latitude: 41, longitude: -8 }, zoom: 7 });
  await emitIdleEvent();
  mockHandle.animateCamera.mockClear();

  updateProps({ camera: onCameraChange.mock.lastCall[0] });

  expect(mockHandle.animateCamera).not.toHaveBeenCalled();
});

test('a new marker is mounted after the existing ones', () => {
  const { updateProps } = renderMap({ markers: [buildMarker('b'), buildMarker('c')] });

  updateProps({ markers: [buildMarker('a'), buildMarker('c'), buildMarker('b')] });

  const labels = screen.getAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['b', 'c', 'a']);
});

test('a marker stops tracking view changes after its snapshot', () => {
  renderMap({ markers: [buildMarker('a')] });

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});

test('a marker takes another snapshot when its photo loads late', () => {
  const renderContent = jest.fn(() => null);
  renderMap({ markers: [buildMarker('a', renderContent)] });
  act(() => jest.runOnlyPendingTimers());
  const [requestRedraw] = renderContent.mock.lastCall;

  act(() => requestRedraw());
  act(() => jest.runOnlyPendingTimers());

  expect(mockHandle.redraw).toHaveBeenCalledTimes(2);
});
