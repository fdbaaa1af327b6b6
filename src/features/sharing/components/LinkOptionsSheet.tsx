import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { useReplaceLink } from '../hooks/useLinkMutations';
import { useTripUploadStatus } from '../hooks/useTripUploadStatus';
import type { SharedVisibility, ShareTarget } from '../types';
import { HomeAreaOffer } from './HomeAreaOffer';
import { ShareTargetRow } from './ShareTargetRow';

const { link: linkStrings, replacement: replacementStrings } = strings.sharing;

interface LinkOptionsSheetProps {
  tripId: string;
  url: string;
  visibility: SharedVisibility;
  onShare: (target: ShareTarget) => void;
  onClose: () => void;
}

export function LinkOptionsSheet({
  tripId,
  url,
  visibility,
  onShare,
  onClose,
}: LinkOptionsSheetProps): ReactNode {
  const { hasPendingPhotos } = useTripUploadStatus(tripId);
  const replaceLink = useReplaceLink(tripId);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);
  const closeConfirmation = (): void => setIsConfirmingReplacement(false);

  if (isConfirmingReplacement) {
    return (
      <ConfirmSheet
        title={replacementStrings.title}
        message={replacementStrings.messages[visibility]}
        confirmLabel={replacementStrings.confirm}
        isDestructive
        isBusy={replaceLink.isPending}
        onConfirm={() => replaceLink.mutate(undefined, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    );
  }
  return (
    <BottomSheet title={strings.sharing.title} onClose={onClose}>
      <Text color="textSecondary">{linkStrings.audiences[visibility]}</Text>
      <HomeAreaOffer />
      {hasPendingPhotos && <Banner icon={CloudUpload} message={linkStrings.photosPending} />}
      <ShareTargetRow onSelect={onShare} />
      <ListSection>
        <ListRow
          icon={Link}
          label={linkStrings.copy}
          description={url.replace(/^https?:\/\//, '')}
          trailing={null}
          onPress={() => onShare('clipboard')}
        />
        <ListRow
          icon={RefreshCw}
          label={replacementStrings.action}
          description={replacementStrings.hint}
          onPress={() => setIsConfirmingReplacement(true)}
        />
      </ListSection>
    </BottomSheet>
  );
}
