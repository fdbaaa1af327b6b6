import { setTimeout as sleep } from 'node:timers/promises';

import { fireEvent } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { createServerTrip } from '../testing/serverTrips';
import { renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';

const CELL_HEIGHT = 100;
const FRAME_DELAY_MS = 100;

/** Matches a day's header, and the descriptions that these tests give their spots. */
const ITEM_TEXT_PATTERN = /^(Day \d+(?= –)|Spot \w+$)/;

/** Creates a trip on the server, and opens it on a phone that has pulled it. */
export async function openTimeline(tripFields: Parameters<typeof createServerTrip>[1] = {}) {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, tripFields);
  const app = renderApp(phone, `/trips/${trip.id}`);
  const spotCount = trip.spots.length.toLocaleString('en-GB');
  if (trip.spots.length > 0) await screen.findByLabelText(new RegExp(`^${spotCount} spots?$`));
  return { ...app, phone, account, trip, scope: app.runtime.sessionStore.getState().scope! };
}

/** Returns the mounted items in order, such as `['Day 1', 'Spot A']`. */
export function listTimelineItems(): string[] {
  return screen
    .queryAllByText(ITEM_TEXT_PATTERN)
    .map((element) => element.props.children.match(ITEM_TEXT_PATTERN)[0]);
}

/** Jest has no layout engine, so each cell is told its frame. */
function layOutCells() {
  screen.getAllByText(ITEM_TEXT_PATTERN).forEach((element, index) => {
    const layout = { x: 0, y: index * CELL_HEIGHT, width: 390, height: CELL_HEIGHT };
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  });
}

/** Long-presses a row and drags it by `rowOffset` items, with the native pan handler's events. */
export async function dragRow(description: string, rowOffset: number) {
  const { handlerTag } = screen.UNSAFE_root.find((node) => node.props.panGesture).props.panGesture;

  async function emitPanEvent(fields: { state: State; oldState?: State; translationY: number }) {
    const eventName =
      'oldState' in fields ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
    DeviceEventEmitter.emit(eventName, { handlerTag, ...fields });
    await sleep(FRAME_DELAY_MS);
  }

  layOutCells();
  await emitPanEvent({ state: State.BEGAN, oldState: State.UNDETERMINED, translationY: 0 });
  fireEvent(screen.getByText(description), 'longPress');
  await sleep(FRAME_DELAY_MS);
  await emitPanEvent({ state: State.ACTIVE, oldState: State.BEGAN, translationY: 0 });

  let translationY = 0;
  for (let step = 1; step <= Math.abs(rowOffset); step += 1) {
    // Like a finger, the drag stops near the target and the list animates the rest.
    translationY = Math.sign(rowOffset) * (step - 0.1) * CELL_HEIGHT;
    await emitPanEvent({ state: State.ACTIVE, translationY });
  }
  await emitPanEvent({ state: State.END, oldState: State.ACTIVE, translationY });
}
