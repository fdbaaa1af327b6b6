import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { strings } from '@/shared/constants/strings';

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
        <View accessible aria-label={strings.common.loading}>
          <Skeleton height={cardHeight} />
        </View>
      )}
    </Screen>
  );
}
