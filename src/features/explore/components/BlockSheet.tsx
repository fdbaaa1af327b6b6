import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { useBlockUser } from '../hooks/useModeration';
import type { Author } from '../types';

const texts = strings.explore.blocking;

interface BlockSheetProps {
  author: Author;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ author, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const blockUser = useBlockUser(author.id);
  const showError = useErrorToast();

  function handleBlocked(): void {
    toast.success(texts.done(author.displayName));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      title={texts.title(author.displayName)}
      message={texts.message}
      confirmLabel={texts.confirm}
      isDestructive
      isBusy={blockUser.isPending}
      onConfirm={() =>
        blockUser.mutate(undefined, { onSuccess: handleBlocked, onError: showError })
      }
      onClose={onClose}
    />
  );
}
