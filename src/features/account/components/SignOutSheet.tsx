import type { ReactNode } from 'react';

import { useUnsyncedCounts } from '@/features/sync';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';

import { useSignOut } from '../hooks/useAccountMutations';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactNode {
  const { photoCount, editCount } = useUnsyncedCounts();
  const signOut = useSignOut();
  const texts = strings.account.signOut;
  return (
    <ConfirmSheet
      title={texts.title}
      message={photoCount + editCount > 0 ? texts.unsynced(photoCount, editCount) : texts.synced}
      confirmLabel={texts.action}
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
