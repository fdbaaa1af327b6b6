import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, MAX_EDGE_PX } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';

import type { PreviewImages } from '../types';
import { consumeTemporaryJpeg, INTERMEDIATE_JPEG_QUALITY } from './skiaImages';

/** The image processor converts the source to JPEG first, because Skia cannot decode HEIC. */
export async function loadPreviewImages(
  scope: UserScope,
  sourceUri: string,
): Promise<PreviewImages> {
  const { files, imageProcessor } = scope.adapters;
  const source = await imageProcessor.decodeImage(sourceUri);
  const size = { width: source.width, height: source.height };

  async function loadCopy(maxEdgePx: number): Promise<SkImage> {
    const resize = limitSize(size, maxEdgePx);
    const { uri } = await source.saveJpeg({ resize }, INTERMEDIATE_JPEG_QUALITY);
    return consumeTemporaryJpeg(files, uri);
  }

  try {
    const preview = await loadCopy(MAX_EDGE_PX.full);
    const thumbnail = await loadCopy(MAX_EDGE_PX.small);
    return { size, preview, thumbnail };
  } finally {
    source.release();
  }
}
