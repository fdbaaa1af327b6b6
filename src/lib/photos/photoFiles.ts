import { addCleanupCandidate } from '../database/mediaRepository';
import { generateId } from '../ids';
import { getUserDirectory, type UserScope } from '../session/userScope';
import type { Size } from '../shapes';

const JPEG_QUALITY = 0.8;

/** `small` is for rows and markers, `medium` for covers, and `full` is the uploaded photo. */
export const MAX_EDGE_PX = { small: 480, medium: 1024, full: 2048 } as const;

export type PhotoSize = keyof typeof MAX_EDGE_PX;

export interface StoredPhoto extends Size {
  mediaKey: string;
}

export function getPhotoDirectory(userId: string, mediaKey: string): string {
  return `${getUserDirectory(userId)}/photos/${mediaKey}`;
}

export function getPhotoPath(userId: string, mediaKey: string, size: PhotoSize): string {
  return `${getPhotoDirectory(userId, mediaKey)}/${size}.jpg`;
}

/** Scales a size down, never up, so that its longest edge is at most `maxEdgePx`. */
export function limitSize({ width, height }: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Compresses the image at `sourceUri` into a file of each PhotoSize, under a new media key.
 * If no spot ever references the key, the files stay until `scope` has closed.
 */
export async function storePhoto(scope: UserScope, sourceUri: string): Promise<StoredPhoto> {
  const { files, imageProcessor } = scope.adapters;
  const mediaKey = generateId(scope.adapters);
  const image = await imageProcessor.decodeImage(sourceUri);
  try {
    await scope.database.write((transaction) =>
      addCleanupCandidate(transaction, mediaKey, scope.id),
    );
    for (const size of ['full', 'medium', 'small'] as const) {
      const file = await image.saveJpeg(
        { resize: limitSize(image, MAX_EDGE_PX[size]) },
        JPEG_QUALITY,
      );
      await files.moveFile(file.uri, getPhotoPath(scope.userId, mediaKey, size));
    }
    return { mediaKey, ...limitSize(image, MAX_EDGE_PX.full) };
  } finally {
    image.release();
  }
}
