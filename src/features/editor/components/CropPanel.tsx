import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';

import { ASPECT_PRESETS, type AspectPreset } from '../utils/aspectPresets';

interface CropPanelProps {
  selectedAspect: AspectPreset;
  onSelectAspect: (aspect: AspectPreset) => void;
  onRotate: () => void;
}

export function CropPanel({ selectedAspect, onSelectAspect, onRotate }: CropPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.aspects}
      >
        {(Object.keys(ASPECT_PRESETS) as AspectPreset[]).map((aspect) => (
          <Chip
            key={aspect}
            label={strings.editor.aspects[aspect]}
            isSelected={aspect === selectedAspect}
            onPress={() => onSelectAspect(aspect)}
          />
        ))}
      </ScrollView>
      <Button
        variant="secondary"
        icon={RotateCwSquare}
        label={strings.editor.rotate}
        onPress={onRotate}
        style={styles.rotateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  aspects: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  rotateButton: { alignSelf: 'center', minHeight: sizes.touchTarget, borderRadius: radius.pill },
});
