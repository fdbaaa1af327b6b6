import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { AppError } from '@/lib/errors';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { getErrorMessage } from '@/shared/utils/errorMessages';

import { useTripUploadStatus } from '../hooks/useTripUploadStatus';
import { ProgressNotice } from './ProgressNotice';

function UploadStatus({ tripId }: { tripId: string }): ReactNode {
  const isOnline = useIsOnline();
  const { errorCode, retryUpload } = useTripUploadStatus(tripId);

  if (!isOnline) return <Banner icon={WifiOff} message={strings.sharing.link.offline} />;
  if (errorCode === null) return <ProgressNotice message={strings.sharing.link.pending} />;
  return (
    <Banner
      icon={CircleAlert}
      color="error"
      message={getErrorMessage(new AppError(errorCode, `upsertTrip ${tripId} failed`))}
      action={{ label: strings.common.tryAgain, onPress: retryUpload }}
    />
  );
}

interface PendingLinkSheetProps {
  tripId: string;
  onClose: () => void;
}

export function PendingLinkSheet({ tripId, onClose }: PendingLinkSheetProps): ReactNode {
  return (
    <BottomSheet title={strings.sharing.title} onClose={onClose}>
      <UploadStatus tripId={tripId} />
    </BottomSheet>
  );
}
