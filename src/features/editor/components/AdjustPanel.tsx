import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

import type { ColorRecipe } from '../types';
import { ADJUSTMENTS } from '../utils/recipe';

/** A recipe's -1 to 1 is shown as -100 to 100. */
const SLIDER_SCALE = 100;
// Slider treats a value of 0 as unset, so its range is shifted above 0.
const NEUTRAL_POSITION = 200;

interface AdjustmentRowProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

function AdjustmentRow({ label, value, onChange }: AdjustmentRowProps): ReactNode {
  const colors = useColors();
  const percentage = Math.round(value * SLIDER_SCALE);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        minimumValue={NEUTRAL_POSITION - SLIDER_SCALE}
        maximumValue={NEUTRAL_POSITION + SLIDER_SCALE}
        step={1}
        value={NEUTRAL_POSITION + percentage}
        tapToSeek
        onValueChange={(position) =>
          onChange((Math.round(position) - NEUTRAL_POSITION) / SLIDER_SCALE)
        }
        // Neutral is in the middle, so a track filled from the left would mislead.
        minimumTrackTintColor={colors.textSecondary}
        maximumTrackTintColor={colors.textSecondary}
        thumbTintColor={value === 0 ? colors.primary : colors.accent}
        style={styles.slider}
      />
      <Touchable
        aria-label={strings.editor.resetAdjustment(label)}
        onPress={() => onChange(0)}
        style={styles.value}
      >
        <Text
          variant="captionStrong"
          color={value === 0 ? 'textSecondary' : 'accent'}
          align="right"
          maxFontSizeMultiplier={1.2}
        >
          {percentage > 0 ? `+${percentage}` : percentage}
        </Text>
      </Touchable>
    </View>
  );
}

interface AdjustPanelProps {
  recipe: ColorRecipe;
  onChange: (changes: Partial<ColorRecipe>) => void;
}

export function AdjustPanel({ recipe, onChange }: AdjustPanelProps): ReactNode {
  return ADJUSTMENTS.map((adjustment) => (
    <AdjustmentRow
      key={adjustment}
      label={strings.editor.adjustments[adjustment]}
      value={recipe[adjustment]}
      onChange={(value) => onChange({ [adjustment]: value })}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.screen },
  label: { width: 88 },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
