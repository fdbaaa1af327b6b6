import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import type { FileStore } from '@/lib/adapters/fileStore';

import type { ColorRecipe } from '../types';
import { buildColorMatrix } from '../utils/colorMatrix';

// Intermediate copies are nearly lossless, because `storePhoto` compresses the result.
export const INTERMEDIATE_JPEG_QUALITY = 0.98;

/** Reads the temporary JPEG file at `uri` into Skia, and deletes the file. */
export async function consumeTemporaryJpeg(files: FileStore, uri: string): Promise<SkImage> {
  const bytes = await files.readUri(uri).finally(() => files.deleteTemporaryFile(uri));
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`Skia cannot decode a JPEG of ${bytes.length} bytes`);
  return image;
}

/** Returns `image` as a JPEG with the colours of `recipe`. */
export function encodeColoredJpeg(image: SkImage, recipe: ColorRecipe): Uint8Array {
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) {
    throw new Error(`cannot allocate a surface of ${image.width()}×${image.height()} px`);
  }
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(buildColorMatrix(recipe)));
  surface.getCanvas().drawImage(image, 0, 0, paint);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, INTERMEDIATE_JPEG_QUALITY * 100);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}
