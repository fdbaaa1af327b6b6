import { useStore } from 'zustand';

import { useRuntime } from '../runtime';
import type { Preferences } from './preferenceStore';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferenceStore } = useRuntime();
  const value = useStore(preferenceStore, (preferences) => preferences[name]);
  return [value, (nextValue) => void preferenceStore.setState({ [name]: nextValue })];
}
