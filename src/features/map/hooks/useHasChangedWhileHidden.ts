import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

/** Returns whether the screen is hidden and `value` differs from when it was last visible. */
export function useHasChangedWhileHidden(value: string): boolean {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [visibleValue, setVisibleValue] = useState(value);
  if (isScreenFocused && isAppActive && value !== visibleValue) setVisibleValue(value);
  return value !== visibleValue;
}
