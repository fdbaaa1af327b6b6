import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';

import { useDeleteAccount } from '../hooks/useAccountMutations';

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactNode {
  const deleteAccount = useDeleteAccount();
  const texts = strings.account.deletion;
  return (
    <ConfirmSheet
      title={texts.title}
      message={texts.message}
      confirmLabel={texts.confirm}
      cancelLabel={texts.cancel}
      isDestructive
      isBusy={deleteAccount.isPending}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    />
  );
}
