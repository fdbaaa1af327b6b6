import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import type { Filter, PreviewImages, Rotation } from '../types';
import { buildCenteredCrop, rotateSize } from '../utils/cropGeometry';
import { IDENTITY_RECIPE } from '../utils/recipe';
import { RecipeCanvas } from './RecipeCanvas';

export const FILTERS = Object.keys(strings.editor.filters) as Filter[];
export const THUMBNAIL_SIZE = 62;

const THUMBNAIL_BOUNDS = { x: 0, y: 0, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };

interface FilterPanelProps {
  images: PreviewImages;
  rotation: Rotation;
  selectedFilter: Filter;
  onSelect: (filter: Filter) => void;
}

export function FilterPanel({
  images,
  rotation,
  selectedFilter,
  onSelect,
}: FilterPanelProps): ReactNode {
  const styles = useStyles();
  const crop = buildCenteredCrop(rotateSize(images.size, rotation), 1);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map((filter) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === selectedFilter}
          onPress={() => {
            playSelectionHaptic();
            onSelect(filter);
          }}
          style={styles.option}
        >
          <View style={[styles.ring, filter === selectedFilter && styles.selectedRing]}>
            <View style={styles.thumbnail}>
              <RecipeCanvas
                image={images.thumbnail}
                recipe={{ ...IDENTITY_RECIPE, filter, rotation, crop }}
                bounds={THUMBNAIL_BOUNDS}
                cornerRadius={radius.small}
              />
            </View>
          </View>
          <Text
            variant="caption"
            color={filter === selectedFilter ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {strings.editor.filters[filter]}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  option: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.control, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
}));
