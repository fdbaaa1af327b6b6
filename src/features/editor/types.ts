import type { SkImage } from '@shopify/react-native-skia';

import type { EditRecipe } from '@/lib/database/types';
import type { Size } from '@/lib/shapes';

export type Filter = EditRecipe['filter'];
export type Rotation = EditRecipe['rotation'];
/** Fractions of the rotated photo's width and height. */
export type Crop = EditRecipe['crop'];
export type Adjustment = 'brightness' | 'contrast' | 'saturation';
export type ColorRecipe = Pick<EditRecipe, 'filter' | Adjustment>;
export type EditorTool = 'filters' | 'adjust' | 'crop';

export interface Vector {
  x: number;
  y: number;
}

/** Reduced copies of the unedited photo. */
export interface PreviewImages {
  preview: SkImage;
  thumbnail: SkImage;
  /** The size of the source, not of either copy. */
  size: Size;
}
