import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { NetworkError } from '@/lib/errors';

import { strings } from '../constants/strings';
import { getErrorMessage } from '../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={isOffline ? strings.common.offlineTitle : strings.common.loadFailedTitle}
      message={getErrorMessage(error)}
    >
      <Button label={strings.common.tryAgain} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
