import type { ReactNode } from 'react';

import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import type { IconComponent } from '@/shared/components/Icon';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { usePermission } from '@/shared/hooks/usePermission';

interface PermissionGateProps {
  adapterName: 'camera' | 'photoLibrary';
  texts: typeof strings.library.permission;
  requestIcon: IconComponent;
  deniedIcon: IconComponent;
  /** Shown above the children while access is limited. */
  limitedAccessNotice?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the permission is granted, and until then the way to grant it. */
export function PermissionGate({
  adapterName,
  texts,
  requestIcon,
  deniedIcon,
  limitedAccessNotice,
  children,
}: PermissionGateProps): ReactNode {
  const adapters = useAdapters();
  const showError = useErrorToast();
  const { status, request } = usePermission(adapterName, adapters[adapterName].permission);

  switch (status) {
    case undefined:
      return null;
    case 'undetermined':
      return (
        <ScrollArea>
          <EmptyState icon={requestIcon} title={texts.requestTitle} message={texts.requestMessage}>
            <Button label={texts.requestAction} onPress={() => request().catch(showError)} />
          </EmptyState>
        </ScrollArea>
      );
    case 'denied':
      return (
        <ScrollArea>
          <EmptyState icon={deniedIcon} title={texts.deniedTitle} message={texts.deniedMessage}>
            <Button
              label={strings.library.openSettings}
              onPress={() => adapters.openSettings().catch(showError)}
            />
          </EmptyState>
        </ScrollArea>
      );
    default:
      return (
        <>
          {status === 'limited' && limitedAccessNotice}
          {children}
        </>
      );
  }
}
