import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BUTTON_ROW_HEIGHT = 60;

/** Returns the height of the bar that overlays the list, including the status bar. */
export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + BUTTON_ROW_HEIGHT;
}
