import type { EditRecipe } from '@/lib/database/types';

import type { Adjustment, ColorRecipe } from '../types';
import { FULL_CROP } from './cropGeometry';

export const ADJUSTMENTS: Adjustment[] = ['brightness', 'contrast', 'saturation'];

export const IDENTITY_RECIPE: EditRecipe = {
  filter: 'none',
  crop: FULL_CROP,
  rotation: 0,
  brightness: 0,
  contrast: 0,
  saturation: 0,
};

export function hasColorChanges(recipe: ColorRecipe): boolean {
  return recipe.filter !== 'none' || ADJUSTMENTS.some((adjustment) => recipe[adjustment] !== 0);
}

export function hasChanges(recipe: EditRecipe): boolean {
  return hasColorChanges(recipe) || recipe.rotation !== 0 || recipe.crop.w < 1 || recipe.crop.h < 1;
}
