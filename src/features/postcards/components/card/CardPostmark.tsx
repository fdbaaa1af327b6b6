import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Postmark } from '@/shared/components/Postmark';
import { strings } from '@/shared/constants/strings';
import { fonts } from '@/shared/constants/theme';

import type { PrintedCard } from '../../types';
import { cardGeometry } from '../../utils/cardGeometry';
import { formatPostmarkDate, hasComplexScript } from '../../utils/cardText';

/** The size in points at which the outer ring of Postmark has the printed radius of 43. */
export const POSTMARK_SIZE = 88.5;

const { arcText, rotationDegrees } = cardGeometry.postmark;
const STRAIGHT_NAME_LINE_HEIGHT = 12;

interface CardPostmarkProps {
  card: PrintedCard;
}

export function CardPostmark({ card }: CardPostmarkProps): ReactNode {
  const { appName } = strings.common;
  const placeName = card.placeName || appName;
  const isNameStraight = hasComplexScript(placeName);
  return (
    <View style={styles.postmark}>
      <Postmark
        size={POSTMARK_SIZE}
        topText={isNameStraight ? '' : placeName}
        centerText={card.placeCountryCode ?? appName.charAt(0)}
        bottomText={formatPostmarkDate(card.localDate)}
        color={cardGeometry.colors.postmark}
        rotationDegrees={0}
      />
      {isNameStraight && (
        <Text adjustsFontSizeToFit allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {placeName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  postmark: { alignItems: 'center', transform: [{ rotate: `${rotationDegrees}deg` }] },
  name: {
    position: 'absolute',
    top: POSTMARK_SIZE / 2 - arcText.radius - STRAIGHT_NAME_LINE_HEIGHT / 2,
    width: '45%',
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: arcText.maxFontSize,
    lineHeight: STRAIGHT_NAME_LINE_HEIGHT,
    color: cardGeometry.colors.postmark,
  },
});
