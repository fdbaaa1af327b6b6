import { useWindowDimensions } from 'react-native';

import { spacing } from '@/shared/constants/theme';

import { cardGeometry } from '../utils/cardGeometry';

/** Returns the scale at which the card's long edge spans the screen between its margins. */
export function useCardScale(): number {
  const { width } = useWindowDimensions();
  return Math.min(1, (width - 2 * spacing.screen) / cardGeometry.back.width);
}
