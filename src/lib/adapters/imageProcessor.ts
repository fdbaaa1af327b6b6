import type { Rectangle, Size } from '../shapes';

export interface ImageFile extends Size {
  uri: string;
}

/** Applied in the order of the properties. `crop` is in pixels of the rotated image. */
export interface ImageTransform {
  rotation?: 0 | 90 | 180 | 270;
  crop?: Rectangle;
  resize?: Size;
}

/** A bitmap in memory. The decoder has applied the file's orientation. */
interface DecodedImage extends Size {
  /** Writes a transformed copy, without metadata, to a temporary file. */
  saveJpeg(transform: ImageTransform, quality: number): Promise<ImageFile>;
  release(): void;
}

export interface ImageProcessor {
  decodeImage(uri: string): Promise<DecodedImage>;
}
