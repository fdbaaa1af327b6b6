import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { ImageFile, ImageProcessor, ImageTransform } from '../imageProcessor';

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function saveJpeg(
  source: ImageRef,
  { rotation, crop, resize }: ImageTransform,
  quality: number,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  if (rotation) context.rotate(rotation);
  if (crop)
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  if (resize) context.resize(resize);
  const image = await renderImage(context);
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
}

export function createNativeImageProcessor(): ImageProcessor {
  return {
    async decodeImage(uri) {
      const image = await renderImage(ImageManipulator.manipulate(uri));
      return {
        width: image.width,
        height: image.height,
        saveJpeg: (transform, quality) => saveJpeg(image, transform, quality),
        release: () => image.release(),
      };
    },
  };
}
