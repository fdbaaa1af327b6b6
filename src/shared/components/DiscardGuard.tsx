import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
}

/** Asks before the screen is left with unsaved changes, by a button, a gesture or Android's back. */
export function DiscardGuard({ hasUnsavedChanges, title, message }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <DiscardSheet
      title={title}
      message={message}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
