import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import { buildJpegDataUri } from '../fakes/dataUri';

export const RED = [200, 70, 60];
export const GREEN = [70, 160, 80];
export const BLUE = [60, 90, 190];
export const SAND = [210, 190, 140];

const JPEG_TOLERANCE = 6;

/** Returns a JPEG whose quadrants are RED, GREEN, BLUE and SAND, in reading order. */
export function buildQuadrantPhotoUri({ width, height } = { width: 160, height: 120 }): string {
  const surface = Skia.Surface.Make(width, height)!;
  [RED, GREEN, BLUE, SAND].forEach((color, index) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(`rgb(${color.join(',')})`));
    const x = ((index % 2) * width) / 2;
    const y = (Math.floor(index / 2) * height) / 2;
    surface.getCanvas().drawRect(Skia.XYWHRect(x, y, width / 2, height / 2), paint);
  });
  return buildJpegDataUri(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 95));
}

/** Returns the RGB colour at the centre of each quadrant, in reading order. */
export function readQuadrantColors(image: SkImage): number[][] {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, ...format })!;
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const offset = 4 * (Math.floor(y * size.height) * size.width + Math.floor(x * size.width));
      return [...pixels.slice(offset, offset + 3)];
    }),
  );
}

export async function readPhoto(uri: string, headers?: Record<string, string>) {
  const bytes = new Uint8Array(await (await fetch(uri, { headers })).arrayBuffer());
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
  return { width: image.width(), height: image.height(), colors: readQuadrantColors(image) };
}

export function getMaxChannelDifference(left: number[][], right: number[][]): number {
  const rightChannels = right.flat();
  return Math.max(...left.flat().map((value, index) => Math.abs(value - rightChannels[index]!)));
}

export function expectColors(actual: number[][], expected: number[][]): void {
  expect(getMaxChannelDifference(actual, expected)).toBeLessThanOrEqual(JPEG_TOLERANCE);
}

/** Returns the largest difference between two channels of one colour. It is 0 for greyscale. */
export function getMaxChroma(colors: number[][]): number {
  return Math.max(...colors.map((color) => Math.max(...color) - Math.min(...color)));
}
