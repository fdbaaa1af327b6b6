import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { toast } from 'sonner-native';

import { strings } from '@/shared/constants/strings';

import { LoadingScreen } from '../components/LoadingScreen';
import { useOrder, useWasOrdered } from '../hooks/useOrders';
import { canResend, hasAddressFailure } from '../utils/orderStatus';
import { pickContent } from '../utils/postcardContent';
import { deriveResendId } from '../utils/resendId';
import { DraftScreen } from './DraftScreen';

interface ResendPostcardScreenProps {
  postcardId: string;
}

/** Copies a failed or cancelled order into a draft, or opens the draft or order of its resend. */
export function ResendPostcardScreen({ postcardId }: ResendPostcardScreenProps): ReactNode {
  const draftId = deriveResendId(postcardId);
  const { data: postcard, error, refetch } = useOrder(postcardId);
  const wasOrdered = useWasOrdered(draftId);
  useEffect(() => {
    if (wasOrdered.data) toast.info(strings.postcards.order.alreadyResent);
  }, [wasOrdered.data]);

  if (wasOrdered.data) return <Redirect href={`/postcards/${draftId}`} />;
  if (!wasOrdered.isSuccess)
    return <LoadingScreen error={wasOrdered.error} onRetry={wasOrdered.refetch} />;
  if (!postcard) return <LoadingScreen error={error} onRetry={refetch} />;
  if (!canResend(postcard)) return <Redirect href={`/postcards/${postcardId}`} />;
  return (
    <DraftScreen
      draftId={draftId}
      initialContent={pickContent(postcard)}
      initialStep={hasAddressFailure(postcard) ? 'recipient' : 'photo'}
    />
  );
}
