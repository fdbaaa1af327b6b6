import type { ReactNode } from 'react';

import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';

import { useCardScale } from '../hooks/useCardScale';
import { cardGeometry } from '../utils/cardGeometry';

interface LoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** The loading or error state of a screen that shows one card. */
export function LoadingScreen({ error, onRetry }: LoadingScreenProps): ReactNode {
  const cardHeight = cardGeometry.back.height * useCardScale();
  return (
    <Screen isScrollable header={<NavigationBar />}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={cardHeight} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
