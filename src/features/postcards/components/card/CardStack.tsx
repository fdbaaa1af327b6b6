import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/shared/constants/theme';

import type { PrintedCard } from '../../types';
import { cardGeometry } from '../../utils/cardGeometry';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';

const SIDE_OFFSET_PT = 44;
// What the offsets and rotations of both sides add to the width and the height.
const STACK_MARGIN_PT = 3 * SIDE_OFFSET_PT;

interface CardStackProps {
  card: PrintedCard;
  maxWindowHeightFraction: number;
}

/** An illustration of the card: its front lying askew on its back. */
export function CardStack({ card, maxWindowHeightFraction }: CardStackProps): ReactNode {
  const window = useWindowDimensions();
  const widthPt = cardGeometry.back.width + STACK_MARGIN_PT;
  const heightPt = cardGeometry.front[card.orientation].height + STACK_MARGIN_PT;
  const scale = Math.min(
    (window.width - 2 * spacing.screen) / widthPt,
    (window.height * maxWindowHeightFraction) / heightPt,
  );
  const offset = SIDE_OFFSET_PT * scale;
  const backTransform = [{ translateX: offset }, { translateY: -offset }, { rotate: '5deg' }];
  const frontTransform = [{ translateX: -offset }, { translateY: offset }, { rotate: '-4deg' }];
  return (
    <View aria-hidden style={[styles.stack, { height: heightPt * scale }]}>
      <View style={[styles.side, { transform: backTransform }]}>
        <CardBack card={card} scale={scale} />
      </View>
      <View style={[styles.side, { transform: frontTransform }]}>
        <CardFront card={card} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center' },
  side: { position: 'absolute' },
});
