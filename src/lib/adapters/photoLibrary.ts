import type { Position } from '../geometry';
import type { Permission } from './permission';

export interface LibraryAsset {
  id: string;
  fileName: string | null;
  /** The instant by which the library sorts the photo. Android has none for an undated photo. */
  createdAtMs: number | null;
  /** A source for expo-image, which loads it at the view's size and not as the original. */
  thumbnailUri: string;
}

export interface PhotoLibrary {
  permission: Permission;
  /** Returns photos, newest first, without opening their files. A short page is the last. */
  listAssets(page: { offset: number; limit: number }): Promise<LibraryAsset[]>;
  /** Returns the position as the library records it, unvalidated. It downloads nothing. */
  getAssetPosition(assetId: string): Promise<Position | null>;
  /** Returns the original file. Throws `photo_in_cloud` if it must be downloaded and cannot be. */
  getAssetFileUri(assetId: string): Promise<string>;
  /** Opens the system's picker of the photos that `limited` access covers. */
  presentAccessPicker(): Promise<void>;
  /** Calls `listener` when the accessible photos change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
