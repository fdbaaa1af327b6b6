import type { ReactNode } from 'react';

import { formatAssetLabel } from '@/features/library';
import { ListSection } from '@/shared/components/ListSection';
import { strings } from '@/shared/constants/strings';
import { getErrorMessage } from '@/shared/utils/errorMessages';

import type { ImportFailure } from '../types';
import { PhotoRow } from './PhotoRow';

function getPhotoName({ asset }: ImportFailure): string {
  if (!asset) return strings.importing.camera.capturedPhoto;
  return asset.fileName ?? formatAssetLabel(asset);
}

interface ImportFailureListProps {
  failures: ImportFailure[];
}

/** Names each photo that was not added, with the reason. */
export function ImportFailureList({ failures }: ImportFailureListProps): ReactNode {
  return (
    <ListSection>
      {failures.map((failure) => (
        <PhotoRow
          key={failure.asset?.id ?? failure.thumbnailUri}
          thumbnailUri={failure.thumbnailUri}
          title={getPhotoName(failure)}
          message={getErrorMessage(failure.error, strings.importing.errors)}
        />
      ))}
    </ListSection>
  );
}
