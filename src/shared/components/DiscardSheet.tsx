import type { ReactNode } from 'react';

import { strings } from '../constants/strings';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  title?: string;
  message?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks whether to drop unsaved changes. */
export function DiscardSheet({ title, message, ...handlers }: DiscardSheetProps): ReactNode {
  const { discard } = strings.common;
  return (
    <ConfirmSheet
      title={title ?? discard.title}
      message={message ?? discard.message}
      confirmLabel={discard.confirm}
      cancelLabel={discard.cancel}
      isDestructive
      {...handlers}
    />
  );
}
