import type { LibraryAsset } from '@/lib/adapters/photoLibrary';

export interface LibraryDay {
  /** YYYY-MM-DD, or null for photos without a time. */
  date: string | null;
  /** Oldest first. */
  assets: LibraryAsset[];
}

export interface AssetSelection {
  /** In the order of selection. */
  assets: LibraryAsset[];
  /** No further asset can be selected. */
  isFull: boolean;
  /** Returns the asset's 1-based index in `assets`, or undefined if it is not selected. */
  getOrdinal(assetId: string): number | undefined;
  selectAssets(assets: LibraryAsset[]): void;
  deselectAssets(assets: LibraryAsset[]): void;
}
