import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePrintedAddress } from '../../hooks/useAddressRules';
import type { PrintedCard } from '../../types';
import { cardGeometry } from '../../utils/cardGeometry';
import { CardPaper } from './CardPaper';
import { CardPostmark, POSTMARK_SIZE } from './CardPostmark';
import { FittedText } from './FittedText';

const { back, colors, postmark } = cardGeometry;

interface CardBackProps {
  card: PrintedCard;
  scale: number;
}

export function CardBack({ card, scale }: CardBackProps): ReactNode {
  const address = usePrintedAddress(card);
  return (
    <CardPaper size={back} scale={scale}>
      <Svg aria-hidden width={back.width} height={back.height}>
        <Rect {...back.dividerBox} fill={colors.rule} />
        <Rect
          {...back.stampBox}
          fill="none"
          stroke={colors.text}
          strokeWidth={back.stampStrokeWidth}
          strokeDasharray="3 3"
        />
      </Svg>
      <FittedText variant="message" text={card.message} box={back.messageBox} />
      <View style={styles.postmark}>
        <CardPostmark card={card} />
      </View>
      {card.recipientName !== '' && (
        <FittedText variant="address" text={address} box={back.addressBox} />
      )}
    </CardPaper>
  );
}

const styles = StyleSheet.create({
  postmark: {
    position: 'absolute',
    left: postmark.centerX - POSTMARK_SIZE / 2,
    top: postmark.centerY - POSTMARK_SIZE / 2,
  },
});
