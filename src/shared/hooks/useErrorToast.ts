import { toast } from 'sonner-native';

import { AppError } from '@/lib/errors';
import { useAdapters } from '@/lib/runtime';

import { getErrorMessage } from '../utils/errorMessages';

/** Returns a handler that shows a failed action to the user, and reports it if unexpected. */
export function useErrorToast(featureMessages?: Record<string, string>): (error: unknown) => void {
  const { crashReporter } = useAdapters();
  return (error) => {
    if (!(error instanceof AppError)) crashReporter.recordError(error);
    toast.error(getErrorMessage(error, featureMessages));
  };
}
