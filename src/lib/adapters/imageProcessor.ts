export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

/** Applied in the order of the properties. `crop` is in pixels of the rotated image. */
export interface ImageTransform {
  rotation?: 0 | 90 | 180 | 270;
  crop?: { x: number; y: number } & ImageSize;
  resize?: ImageSize;
}

/** A bitmap in memory. The decoder has applied the file's orientation. */
interface DecodedImage extends ImageSize {
  /** Writes a transformed copy, without metadata, to a temporary file. */
  saveJpeg(transform: ImageTransform, quality: number): Promise<ImageFile>;
  release(): void;
}

export interface ImageProcessor {
  decodeImage(uri: string): Promise<DecodedImage>;
}
