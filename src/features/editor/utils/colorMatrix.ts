import type { ColorRecipe, Filter } from '../types';

/** Skia's row-major 4×5 matrix. The last column is an offset, on a scale of 0 to 1. */
type ColorMatrix = number[];
type Rgb = [red: number, green: number, blue: number];

const COLUMN_COUNT = 5;
const OFFSET_COLUMN = 4;
const LUMA_WEIGHTS: Rgb = [0.299, 0.587, 0.114];

function buildLevels([red, green, blue]: Rgb, offsets: Rgb = [0, 0, 0]): ColorMatrix {
  return [
    [red, 0, 0, 0, offsets[0]],
    [0, green, 0, 0, offsets[1]],
    [0, 0, blue, 0, offsets[2]],
    [0, 0, 0, 1, 0],
  ].flat();
}

function buildGain(gain: number, offset = 0): ColorMatrix {
  return buildLevels([gain, gain, gain], [offset, offset, offset]);
}

/** Scales each channel's distance from mid-grey. */
function buildContrast(factor: number): ColorMatrix {
  return buildGain(factor, (1 - factor) / 2);
}

/** Scales each channel's distance from the pixel's luma. A `factor` of 0 gives greyscale. */
function buildSaturation(factor: number): ColorMatrix {
  const [red, green, blue] = LUMA_WEIGHTS.map((weight) => weight * (1 - factor)) as Rgb;
  return [
    [red + factor, green, blue, 0, 0],
    [red, green + factor, blue, 0, 0],
    [red, green, blue + factor, 0, 0],
    [0, 0, 0, 1, 0],
  ].flat();
}

/** Returns the matrix that applies `first`, then `second`. */
function composeMatrices(first: ColorMatrix, second: ColorMatrix): ColorMatrix {
  return second.map((value, index) => {
    const column = index % COLUMN_COUNT;
    const rowStart = index - column;
    let sum = column === OFFSET_COLUMN ? value : 0;
    for (let channel = 0; channel < OFFSET_COLUMN; channel++) {
      sum += second[rowStart + channel]! * first[channel * COLUMN_COUNT + column]!;
    }
    return sum;
  });
}

const FILTER_STEPS: Record<Filter, ColorMatrix[]> = {
  none: [],
  vivid: [buildSaturation(1.4), buildContrast(1.12)],
  warm: [buildLevels([1.08, 0.96, 0.85], [0.04, 0.02, 0])],
  cool: [buildSaturation(0.92), buildLevels([0.89, 0.96, 1.08], [0, 0.01, 0.05])],
  mono: [buildSaturation(0), buildContrast(1.15)],
  fade: [buildSaturation(0.7), buildLevels([0.77, 0.76, 0.73], [0.18, 0.17, 0.18])],
  // Teal shadows and cream highlights.
  film: [buildSaturation(0.68), buildLevels([1.17, 0.98, 0.83], [-0.09, 0.01, 0.06])],
  bright: [buildSaturation(1.08), buildGain(1.12, 0.08)],
};

/** Returns the one matrix that both the preview and the saved copy are drawn with. */
export function buildColorMatrix(recipe: ColorRecipe): ColorMatrix {
  return [
    ...FILTER_STEPS[recipe.filter],
    buildGain(1.8 ** recipe.brightness),
    buildContrast(1.6 ** recipe.contrast),
    buildSaturation(1 + recipe.saturation),
  ].reduce(composeMatrices);
}
