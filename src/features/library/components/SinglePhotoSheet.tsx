import type { ReactNode } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { strings } from '@/shared/constants/strings';

import { useAssetFile } from '../hooks/useLibraryMutations';
import { LibraryBrowser } from './LibraryBrowser';

interface SinglePhotoSheetProps {
  title: string;
  /** Receives the URI of the photo's original file. The caller closes the sheet. */
  onSelect: (uri: string) => void;
  onClose: () => void;
}

export function SinglePhotoSheet({ title, onSelect, onClose }: SinglePhotoSheetProps): ReactNode {
  const assetFile = useAssetFile();
  return (
    <BottomSheet
      title={assetFile.isPending ? strings.library.openingPhoto : title}
      isFullHeight
      onClose={onClose}
    >
      <LibraryBrowser
        onAssetPress={({ id }) => assetFile.mutate(id, { onSuccess: (uri) => onSelect(uri) })}
      />
    </BottomSheet>
  );
}
