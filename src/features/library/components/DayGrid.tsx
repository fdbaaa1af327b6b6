import { type ReactElement, type ReactNode, useState } from 'react';
import { SectionList } from 'react-native';

import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { splitIntoChunks } from '@/shared/utils/chunks';

import type { AssetSelection, LibraryDay } from '../types';
import { AssetTile } from './AssetTile';
import { DayHeader } from './DayHeader';
import { COLUMN_COUNT, GridRow } from './GridRow';

const RENDERED_SCREEN_COUNT = 7;

export interface DayGridProps {
  days: LibraryDay[];
  /** Makes the photos checkboxes. Without it they are buttons that call `onAssetPress`. */
  selection?: AssetSelection;
  onAssetPress?: (asset: LibraryAsset) => void;
  /** Marks photos as "Already added": "Select day" skips them, and selecting one asks first. */
  isAssetAdded?: (asset: LibraryAsset) => boolean;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised grid of library photos under a header for each day. */
export function DayGrid({
  days,
  selection,
  onAssetPress,
  isAssetAdded = () => false,
  header,
  onEndReached,
}: DayGridProps): ReactNode {
  const [duplicateAsset, setDuplicateAsset] = useState<LibraryAsset | null>(null);
  const sections = days.map((day) => ({
    key: String(day.date),
    day,
    data: splitIntoChunks(day.assets, COLUMN_COUNT),
  }));

  function pressAsset(asset: LibraryAsset): void {
    if (!selection) onAssetPress?.(asset);
    else if (selection.getOrdinal(asset.id)) selection.deselectAssets([asset]);
    else if (isAssetAdded(asset)) setDuplicateAsset(asset);
    else selection.selectAssets([asset]);
  }

  function renderTile(asset: LibraryAsset | undefined): ReactNode {
    if (!asset) return null;
    return (
      <AssetTile
        asset={asset}
        isSelectable={selection !== undefined}
        selectionOrdinal={selection?.getOrdinal(asset.id)}
        isAdded={isAssetAdded(asset)}
        onPress={() => pressAsset(asset)}
      />
    );
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(rowAssets) => rowAssets.map(({ id }) => id).join()}
        renderSectionHeader={({ section }) => (
          <DayHeader day={section.day} selection={selection} isAssetAdded={isAssetAdded} />
        )}
        renderItem={({ item: rowAssets }) => (
          <GridRow renderCell={(columnIndex) => renderTile(rowAssets[columnIndex])} />
        )}
        ListHeaderComponent={header}
        stickySectionHeadersEnabled
        initialNumToRender={16}
        windowSize={RENDERED_SCREEN_COUNT}
        onEndReached={onEndReached}
      />
      {duplicateAsset && (
        <ConfirmSheet
          title={strings.library.duplicate.title}
          message={strings.library.duplicate.message}
          confirmLabel={strings.library.duplicate.confirm}
          onConfirm={() => {
            selection?.selectAssets([duplicateAsset]);
            setDuplicateAsset(null);
          }}
          onClose={() => setDuplicateAsset(null)}
        />
      )}
    </>
  );
}
