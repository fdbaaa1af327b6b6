import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useReplay } from './useReplay';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function startReplay(stopCount) {
  const hook = renderHook(useReplay, { initialProps: stopCount });
  act(() => hook.result.current.play());
  return hook;
}

function finishStop() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

test('a paused replay stays on its stop', () => {
  const { result } = startReplay(5);
  finishStop();

  act(() => result.current.pause());
  finishStop();

  expect(result.current.stopIndex).toBe(1);
});

test('play continues from the stop that was sought', () => {
  const { result } = startReplay(5);
  act(() => result.current.seek(2));

  act(() => result.current.play());
  finishStop();

  expect(result.current.stopIndex).toBe(3);
});

test('play restarts a replay that has ended', () => {
  const { result } = startReplay(2);
  finishStop();

  act(() => result.current.play());

  expect(result.current).toMatchObject({ stopIndex: 0, isPlaying: true });
});

test('the replay does not advance while its screen is unfocused', () => {
  useIsFocused.mockReturnValue(false);
  const { result } = startReplay(5);

  finishStop();

  expect(result.current.stopIndex).toBe(0);
});

test('stopIndex stays in range when stops are deleted', () => {
  const { result, rerender } = startReplay(5);
  act(() => result.current.seek(4));

  rerender(3);

  expect(result.current.stopIndex).toBe(2);
});
