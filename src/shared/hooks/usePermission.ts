import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Permission, PermissionStatus } from '@/lib/adapters/permission';

interface PermissionState {
  /** Undefined until the first check ends. */
  status: PermissionStatus | undefined;
  request: Permission['request'];
}

/** Tracks a permission, and checks it again whenever the app returns to the foreground. */
export function usePermission(name: string, permission: Permission): PermissionState {
  const queryClient = useQueryClient();
  const queryKey = ['permissions', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permission.get(), gcTime: 0 });

  async function request(): Promise<PermissionStatus> {
    const newStatus = await permission.request();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, request };
}
