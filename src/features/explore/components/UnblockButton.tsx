import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/shared/components/Button';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { useUnblockUser } from '../hooks/useModeration';
import type { Author } from '../types';

interface UnblockButtonProps {
  author: Author;
  variant: ButtonProps['variant'];
}

export function UnblockButton({ author, variant }: UnblockButtonProps): ReactNode {
  const unblockUser = useUnblockUser(author.id);
  const showError = useErrorToast();
  return (
    <Button
      variant={variant}
      label={strings.explore.blocking.unblock}
      aria-label={strings.explore.blocking.unblockUser(author.displayName)}
      isBusy={unblockUser.isPending}
      onPress={() => unblockUser.mutate(undefined, { onError: showError })}
    />
  );
}
