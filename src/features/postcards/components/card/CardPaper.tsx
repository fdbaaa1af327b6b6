import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/shapes';

import { cardGeometry } from '../../utils/cardGeometry';

const CORNER_RADIUS = 3;

interface CardPaperProps {
  size: Size;
  scale: number;
  children: ReactNode;
}

/** One side of a card. Its children are laid out in points, so lines break as they do in print. */
export function CardPaper({ size: { width, height }, scale, children }: CardPaperProps): ReactNode {
  return (
    <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
      <View style={[styles.paper, { width, height, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: CORNER_RADIUS,
    boxShadow: '0 1px 3px rgba(16, 22, 30, 0.12), 0 8px 18px rgba(16, 22, 30, 0.12)',
  },
  paper: {
    position: 'absolute',
    transformOrigin: 'top left',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: cardGeometry.colors.paper,
  },
});
