import type { strings } from '@/shared/constants/strings';

export type AspectPreset = keyof typeof strings.editor.aspects;

interface AspectPresetDefinition {
  /** Width over height. Null keeps the photo's own. */
  ratio: number | null;
  /** The preset that the same crop has after a quarter turn. */
  rotated: AspectPreset;
}

export const ASPECT_PRESETS: Record<AspectPreset, AspectPresetDefinition> = {
  free: { ratio: null, rotated: 'free' },
  original: { ratio: null, rotated: 'original' },
  square: { ratio: 1, rotated: 'square' },
  '3:2': { ratio: 3 / 2, rotated: '2:3' },
  '2:3': { ratio: 2 / 3, rotated: '3:2' },
  '4:3': { ratio: 4 / 3, rotated: '3:4' },
  '3:4': { ratio: 3 / 4, rotated: '4:3' },
  '16:9': { ratio: 16 / 9, rotated: '9:16' },
  '9:16': { ratio: 9 / 16, rotated: '16:9' },
};
