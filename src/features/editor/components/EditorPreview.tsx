import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { EditRecipe } from '@/lib/database/types';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

import type { Crop, PreviewImages } from '../types';
import { fitRectangle, FULL_CROP, getPixelCrop, rotateSize } from '../utils/cropGeometry';
import { hasChanges } from '../utils/recipe';
import { CropOverlay } from './CropOverlay';
import { RecipeCanvas } from './RecipeCanvas';

// Keeps the handles clear of the screen's edges, where a drag is the system's back gesture.
const CROP_MARGIN = spacing.xxl;

interface EditorPreviewProps {
  images: PreviewImages;
  recipe: EditRecipe;
  /** Shows the whole photo under the crop frame, in place of the cropped result. */
  isCropping: boolean;
  isAspectLocked: boolean;
  onCropChange: (crop: Crop) => void;
  onHoldChange: (isHeld: boolean) => void;
}

export function EditorPreview({
  images,
  recipe,
  isCropping,
  isAspectLocked,
  onCropChange,
  onHoldChange,
}: EditorPreviewProps): ReactNode {
  const [containerSize, onLayout] = useLayoutSize();
  const crop = isCropping ? FULL_CROP : recipe.crop;
  const visibleSize = getPixelCrop(crop, rotateSize(images.size, recipe.rotation));
  const bounds =
    containerSize && fitRectangle(visibleSize, containerSize, isCropping ? CROP_MARGIN : 0);

  return (
    <View onLayout={onLayout} style={styles.container}>
      {bounds && (
        <RecipeCanvas image={images.preview} recipe={{ ...recipe, crop }} bounds={bounds} />
      )}
      {bounds && isCropping && (
        <CropOverlay
          crop={recipe.crop}
          photoBounds={bounds}
          isAspectLocked={isAspectLocked}
          onChange={onCropChange}
        />
      )}
      {!isCropping && (
        <Pressable
          role="img"
          aria-label={
            hasChanges(recipe) ? strings.editor.editedPhoto : strings.editor.originalPhoto
          }
          onPressIn={() => onHoldChange(true)}
          onPressOut={() => onHoldChange(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
