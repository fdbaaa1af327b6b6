import { useState } from 'react';

import type { EditRecipe } from '@/lib/database/types';
import type { Size } from '@/lib/shapes';

import type { Rotation } from '../types';
import { ASPECT_PRESETS, type AspectPreset } from '../utils/aspectPresets';
import { buildCenteredCrop, FULL_CROP, rotateCrop, rotateSize } from '../utils/cropGeometry';
import { IDENTITY_RECIPE } from '../utils/recipe';

interface RecipeDraft {
  recipe: EditRecipe;
  aspect: AspectPreset;
  /** The preview shows the original in place of `recipe`. Any change to `recipe` ends that. */
  isComparing: boolean;
  setIsComparing: (isComparing: boolean) => void;
  updateRecipe: (changes: Partial<EditRecipe>) => void;
  replaceRecipe: (recipe: EditRecipe) => void;
  selectAspect: (aspect: AspectPreset) => void;
  rotateClockwise: () => void;
}

/** Holds the edit in progress of a photo of `size`. It starts from the unedited original. */
export function useRecipeDraft(size: Size): RecipeDraft {
  const [recipe, setRecipe] = useState(IDENTITY_RECIPE);
  const [aspect, setAspect] = useState<AspectPreset>('free');
  const [isComparing, setIsComparing] = useState(false);

  function updateRecipe(changes: Partial<EditRecipe>): void {
    setRecipe((currentRecipe) => ({ ...currentRecipe, ...changes }));
    setIsComparing(false);
  }

  function replaceRecipe(newRecipe: EditRecipe): void {
    setRecipe(newRecipe);
    setAspect('free');
    setIsComparing(false);
  }

  function selectAspect(newAspect: AspectPreset): void {
    setAspect(newAspect);
    if (newAspect === 'free') return;
    const { ratio } = ASPECT_PRESETS[newAspect];
    const rotatedSize = rotateSize(size, recipe.rotation);
    updateRecipe({ crop: ratio === null ? FULL_CROP : buildCenteredCrop(rotatedSize, ratio) });
  }

  function rotateClockwise(): void {
    const rotation = ((recipe.rotation + 90) % 360) as Rotation;
    updateRecipe({ rotation, crop: rotateCrop(recipe.crop) });
    setAspect(ASPECT_PRESETS[aspect].rotated);
  }

  return {
    recipe,
    aspect,
    isComparing,
    setIsComparing,
    updateRecipe,
    replaceRecipe,
    selectAspect,
    rotateClockwise,
  };
}
