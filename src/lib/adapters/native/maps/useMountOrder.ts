import { type ReactElement, useState } from 'react';

/**
 * Orders keyed `elements` so that new ones follow those that are already mounted. On Android,
 * react-native-maps 1.27 overwrites the child at an insertion index, and can never remove that one.
 */
export function useMountOrder(elements: ReactElement[]): ReactElement[] {
  const [mountedKeys, setMountedKeys] = useState(() => elements.map(({ key }) => key));
  const orderedElements = [
    ...mountedKeys.flatMap((mountedKey) => elements.find(({ key }) => key === mountedKey) ?? []),
    ...elements.filter(({ key }) => !mountedKeys.includes(key)),
  ];
  const orderedKeys = orderedElements.map(({ key }) => key);
  if (orderedKeys.join() !== mountedKeys.join()) setMountedKeys(orderedKeys);
  return orderedElements;
}
