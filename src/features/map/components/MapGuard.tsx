import MapIcon from 'lucide-react-native/icons/map';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { strings } from '@/shared/constants/strings';

import { MapErrorBoundary } from './MapErrorBoundary';

/** Replaces `children` with an explanation if the build has no map or if they throw. */
export function MapGuard({ children }: PropsWithChildren): ReactNode {
  const { maps, crashReporter } = useAdapters();
  const { unavailableTitle, failedTitle, failedMessage } = strings.map;
  if (!maps.isAvailable) {
    return <EmptyState icon={MapIcon} title={unavailableTitle} message={failedMessage} />;
  }
  return (
    <MapErrorBoundary
      onError={crashReporter.recordError}
      renderFallback={(retry) => (
        <EmptyState icon={MapIcon} title={failedTitle} message={failedMessage}>
          <Button label={strings.common.tryAgain} variant="secondary" onPress={retry} />
        </EmptyState>
      )}
    >
      {children}
    </MapErrorBoundary>
  );
}
