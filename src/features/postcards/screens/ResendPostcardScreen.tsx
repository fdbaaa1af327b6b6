import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen } from '../components/LoadingScreen';
import { useNewDraftId } from '../hooks/useDrafts';
import { useOrder } from '../hooks/useOrders';
import { canResend, hasAddressFailure } from '../utils/orderStatus';
import { pickContent } from '../utils/postcardContent';
import { DraftScreen } from './DraftScreen';

interface ResendPostcardScreenProps {
  postcardId: string;
}

/** Copies a failed or cancelled order into a draft with a new id. */
export function ResendPostcardScreen({ postcardId }: ResendPostcardScreenProps): ReactNode {
  const draftId = useNewDraftId();
  const { data: postcard, error, refetch } = useOrder(postcardId);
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
