import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/lib/shapes';
import { Chip } from '@/shared/components/Chip';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { useCardScale } from '../../hooks/useCardScale';
import type { PrintedCard } from '../../types';
import { cardGeometry, type CoverLayout, getCoverLayout } from '../../utils/cardGeometry';
import { CardFront } from '../card/CardFront';

// Below the distance at which the surrounding ScrollView would take the gesture.
const MIN_DRAG_DISTANCE = 2;
const MIN_MOVABLE_OVERFLOW_PT = 1;
// The header, the controls and the footer, which should fit the window together with the card.
const SURROUNDING_HEIGHT = 430;
const MIN_CARD_HEIGHT = 200;

interface PhotoPositionerProps {
  card: PrintedCard;
  photoSize: Size;
  onChange: (field: CoverLayout['focusField'], focus: number) => void;
}

/** The card's front, whose photo moves along its cropped axis by a drag or by three chips. */
export function PhotoPositioner({ card, photoSize, onChange }: PhotoPositionerProps): ReactNode {
  const front = cardGeometry.front[card.orientation];
  const maxHeight = Math.max(MIN_CARD_HEIGHT, useWindowDimensions().height - SURROUNDING_HEIGHT);
  const scale = Math.min(useCardScale(), maxHeight / front.height);
  const { width, height, focusField, overflow } = getCoverLayout(
    photoSize,
    front.photoBoxes[card.layout],
  );
  const isHorizontal = focusField === 'focusX';
  const isMovable = overflow >= MIN_MOVABLE_OVERFLOW_PT;
  const storedFocus = card[focusField];
  const focus = useSharedValue(storedFocus);

  useEffect(() => {
    focus.set(withTiming(storedFocus));
  }, [focus, storedFocus]);

  function commitFocus(value: number): void {
    playSelectionHaptic();
    onChange(focusField, value);
  }

  const drag = Gesture.Pan()
    .enabled(isMovable)
    .minDistance(MIN_DRAG_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const distancePt = (isHorizontal ? changeX : changeY) / scale;
      focus.set(clamp(focus.get() - distancePt / overflow, 0, 1));
    })
    .onEnd(() => {
      scheduleOnRN(commitFocus, focus.get());
    });

  const offsetStyle = useAnimatedStyle(() => {
    const offset = -focus.get() * overflow;
    return {
      transform: [
        { translateX: isHorizontal ? offset : 0 },
        { translateY: isHorizontal ? 0 : offset },
      ],
    };
  });

  return (
    <View style={styles.positioner}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <CardFront card={card} scale={scale}>
            <Animated.View style={[styles.photo, { width, height }, offsetStyle]}>
              <Photo photo={card.photo} size="full" style={StyleSheet.absoluteFill} />
            </Animated.View>
          </CardFront>
        </View>
      </GestureDetector>
      {isMovable && (
        <View>
          <Text variant="caption" color="textSecondary" align="center">
            {strings.postcards.photo.dragHint}
          </Text>
          <View style={styles.chips}>
            {strings.postcards.photo.positions[focusField].map((label, index) => (
              <Chip
                key={label}
                label={label}
                isSelected={storedFocus === index / 2}
                onPress={() => commitFocus(index / 2)}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  positioner: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  photo: { pointerEvents: 'none' },
  chips: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
