import { useMutation } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';
import { useAdapters } from '@/lib/runtime';
import { usePermission } from '@/shared/hooks/usePermission';

type DevicePositionStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface DevicePositionRequest {
  status: DevicePositionStatus;
  /** Asks for permission if necessary. `onFound` is not called after `cancel` or an unmount. */
  start: (onFound: (position: Position) => void) => void;
  cancel: () => void;
}

export function useDevicePosition(): DevicePositionRequest {
  const { location } = useAdapters();
  const permission = usePermission('location', location.permission);
  const lookup = useMutation({
    async mutationFn(): Promise<Position | null> {
      const isGranted = (await permission.request()) === 'granted';
      return isGranted ? location.getCurrentPosition() : null;
    },
  });

  function getStatus(): DevicePositionStatus {
    if (lookup.isPending) return 'locating';
    if (lookup.isError) return 'unavailable';
    return lookup.isSuccess && permission.status === 'denied' ? 'denied' : 'idle';
  }

  return {
    status: getStatus(),
    start: (onFound) =>
      lookup.mutate(undefined, { onSuccess: (position) => position && onFound(position) }),
    cancel: lookup.reset,
  };
}
