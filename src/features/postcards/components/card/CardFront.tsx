import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/shared/constants/strings';
import { getRectangleStyle } from '@/shared/utils/rectangleStyle';

import type { PrintedCard } from '../../types';
import { cardGeometry } from '../../utils/cardGeometry';
import { CardPaper } from './CardPaper';
import { CardPhoto } from './CardPhoto';
import { FittedText } from './FittedText';

interface CardFrontProps {
  card: PrintedCard;
  scale: number;
  /** Replaces the photo. */
  children?: ReactNode;
}

export function CardFront({ card, scale, children }: CardFrontProps): ReactNode {
  const front = cardGeometry.front[card.orientation];
  return (
    <CardPaper size={front} scale={scale}>
      <View
        accessible
        role="img"
        aria-label={strings.postcards.preview.frontLabel}
        style={[getRectangleStyle(front.photoBoxes[card.layout]), styles.photoBox]}
      >
        {children ?? <CardPhoto card={card} size="full" />}
      </View>
      {card.layout === 'framed' && (
        <FittedText variant="caption" text={card.caption} box={front.captionBox} />
      )}
    </CardPaper>
  );
}

const styles = StyleSheet.create({
  photoBox: { overflow: 'hidden' },
});
