import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';

import { FormTextField } from '@/shared/components/FormTextField';
import { strings } from '@/shared/constants/strings';
import { fonts } from '@/shared/constants/theme';

import { useCardScale } from '../../hooks/useCardScale';
import { MAX_MESSAGE_LENGTH } from '../../schema';
import type { PrintedCard } from '../../types';
import { normalizeMessage } from '../../utils/cardText';
import { CardBack } from '../card/CardBack';

interface MessageStepProps {
  card: PrintedCard;
}

/** The message field, above the back of the card, which follows it as it is typed. */
export function MessageStep({ card }: MessageStepProps): ReactNode {
  const scale = useCardScale();
  const codePoints = Array.from(normalizeMessage(card.message).trim());
  const message = codePoints.slice(0, MAX_MESSAGE_LENGTH).join('');
  return (
    <>
      <FormTextField
        name="message"
        label={strings.postcards.message.label}
        placeholder={strings.postcards.message.placeholder}
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
        style={styles.input}
      />
      <Animated.View aria-hidden entering={FlipInEasyY}>
        <CardBack card={{ ...card, message }} scale={scale} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 128,
    maxHeight: 154,
    fontFamily: fonts.handwriting,
    fontSize: 22,
    lineHeight: 26,
  },
});
