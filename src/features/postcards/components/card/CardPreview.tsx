import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { useCardScale } from '../../hooks/useCardScale';
import type { PrintedCard } from '../../types';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';

const texts = strings.postcards.preview;

interface CardPreviewProps {
  card: PrintedCard;
  /** The view that SharePreviewButton captures. */
  ref: Ref<View>;
}

export function CardPreview({ card, ref }: CardPreviewProps): ReactNode {
  const styles = useStyles();
  const scale = useCardScale();
  return (
    <View ref={ref} collapsable={false} style={styles.preview}>
      <View style={styles.side}>
        <Text variant="caption" color="textSecondary">
          {texts.front}
        </Text>
        <CardFront card={card} scale={scale} />
      </View>
      <View style={styles.side}>
        <Text variant="caption" color="textSecondary">
          {texts.back}
        </Text>
        <CardBack card={card} scale={scale} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {texts.printNote}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The view spans the screen's margins and has a background, so that its capture has both.
  preview: {
    gap: spacing.screen,
    marginHorizontal: -spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  side: { gap: spacing.sm },
}));
