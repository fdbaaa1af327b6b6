import {
  Canvas,
  ColorMatrix,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditRecipe } from '@/lib/database/types';
import type { Rectangle } from '@/lib/shapes';

import { buildColorMatrix } from '../utils/colorMatrix';
import { rotateSize } from '../utils/cropGeometry';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface RecipeCanvasProps {
  image: SkImage;
  recipe: EditRecipe;
  /** The rectangle that the cropped photo fills. It has the crop's aspect ratio. */
  bounds: Rectangle;
  cornerRadius?: number;
}

/** Fills its parent and draws `image` with `recipe` applied. */
export function RecipeCanvas({
  image,
  recipe,
  bounds,
  cornerRadius = 0,
}: RecipeCanvasProps): ReactNode {
  const { crop, rotation } = recipe;
  const uncroppedSize = { width: bounds.width / crop.w, height: bounds.height / crop.h };
  const { width, height } = rotateSize(uncroppedSize, rotation);
  const centerTransform = [
    { translateX: bounds.x + (0.5 - crop.x) * uncroppedSize.width },
    { translateY: bounds.y + (0.5 - crop.y) * uncroppedSize.height },
    { rotate: (rotation * Math.PI) / 180 },
  ];
  return (
    <View aria-hidden style={styles.container}>
      {/* The saved copy is drawn on an sRGB surface, so the preview is too. */}
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group clip={{ rect: bounds, rx: cornerRadius, ry: cornerRadius }}>
          <Group transform={centerTransform}>
            <Image
              image={image}
              rect={{ x: -width / 2, y: -height / 2, width, height }}
              fit="fill"
              sampling={SAMPLING}
            >
              <ColorMatrix matrix={buildColorMatrix(recipe)} />
            </Image>
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
