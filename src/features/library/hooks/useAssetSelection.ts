import { useState } from 'react';

import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import type { AssetSelection } from '../types';

interface AssetSelectionOptions {
  initialAssets?: LibraryAsset[];
  maxCount: number;
  /** Called when a request exceeds `maxCount`. The assets that fit are still selected. */
  onLimitExceeded: () => void;
}

export function useAssetSelection({
  initialAssets = [],
  maxCount,
  onLimitExceeded,
}: AssetSelectionOptions): AssetSelection {
  const [selectedAssets, setSelectedAssets] = useState(initialAssets);
  const ordinalsById = new Map(selectedAssets.map((asset, index) => [asset.id, index + 1]));

  function selectAssets(assets: LibraryAsset[]): void {
    const requested = [...selectedAssets, ...assets.filter(({ id }) => !ordinalsById.has(id))];
    if (requested.length > maxCount) onLimitExceeded();
    playSelectionHaptic();
    setSelectedAssets(requested.slice(0, maxCount));
  }

  function deselectAssets(assets: LibraryAsset[]): void {
    const removedIds = new Set(assets.map(({ id }) => id));
    playSelectionHaptic();
    setSelectedAssets(selectedAssets.filter(({ id }) => !removedIds.has(id)));
  }

  return {
    assets: selectedAssets,
    isFull: selectedAssets.length >= maxCount,
    getOrdinal: (assetId) => ordinalsById.get(assetId),
    selectAssets,
    deselectAssets,
  };
}
