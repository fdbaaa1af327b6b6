import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { FileStore } from '@/lib/adapters/fileStore';
import type { ImageProcessor, ImageTransform } from '@/lib/adapters/imageProcessor';
import type { Size } from '@/lib/shapes';

function encodeJpeg(
  image: SkImage,
  { rotation = 0, ...transform }: ImageTransform,
  quality: number,
): Size & { bytes: Uint8Array } {
  const isSideways = rotation % 180 !== 0;
  const rotatedWidth = isSideways ? image.height() : image.width();
  const rotatedHeight = isSideways ? image.width() : image.height();
  const crop = transform.crop ?? { x: 0, y: 0, width: rotatedWidth, height: rotatedHeight };
  const { width, height } = transform.resize ?? crop;

  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width}×${height} px`);
  const canvas = surface.getCanvas();
  canvas.scale(width / crop.width, height / crop.height);
  canvas.translate(rotatedWidth / 2 - crop.x, rotatedHeight / 2 - crop.y);
  canvas.rotate(rotation, 0, 0);
  canvas.drawImageOptions(
    image,
    -image.width() / 2,
    -image.height() / 2,
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, quality * 100);
  snapshot.dispose();
  surface.dispose();
  return { bytes, width, height };
}

/** Decodes, transforms and encodes real pixels with Skia, in place of expo-image-manipulator. */
export function createFakeImageProcessor(files: FileStore): ImageProcessor {
  return {
    async decodeImage(uri) {
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await files.readUri(uri)));
      if (!image) throw new Error('image data cannot be decoded');
      return {
        width: image.width(),
        height: image.height(),
        async saveJpeg(transform, quality) {
          const { bytes, ...size } = encodeJpeg(image, transform, quality);
          return { uri: await files.writeTemporaryFile(bytes), ...size };
        },
        release: () => image.dispose(),
      };
    },
  };
}
