import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { useBlockUser } from '../hooks/useModeration';
import type { Author } from '../types';

const blockingStrings = strings.explore.blocking;

interface BlockSheetProps {
  author: Author;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ author, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const blockUser = useBlockUser(author.id);
  const showError = useErrorToast();

  function handleBlocked(): void {
    toast.success(blockingStrings.done(author.displayName));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      title={blockingStrings.title(author.displayName)}
      message={blockingStrings.message}
      confirmLabel={blockingStrings.confirm}
      isDestructive
      isBusy={blockUser.isPending}
      onConfirm={() =>
        blockUser.mutate(undefined, { onSuccess: handleBlocked, onError: showError })
      }
      onClose={onClose}
    />
  );
}
