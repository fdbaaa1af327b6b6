import { useEffect, useEffectEvent } from 'react';

import type { PermissionStatus } from '@/lib/adapters/permission';
import { useAdapters } from '@/lib/runtime';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { usePermission } from '@/shared/hooks/usePermission';

/** Opens the system's photo prompt without a further tap, since the user has just asked to scan. */
export function useLibraryAccess(): PermissionStatus | undefined {
  const { status, request } = usePermission('photoLibrary', useAdapters().photoLibrary.permission);
  const showError = useErrorToast();
  const requestAccess = useEffectEvent(() => void request().catch(showError));

  useEffect(() => {
    if (status === 'undetermined') requestAccess();
  }, [status]);

  return status;
}
