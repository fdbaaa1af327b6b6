import { useEffect, useState } from 'react';

import type { ConnectionType } from '@/lib/adapters/connectivity';
import { useAdapters } from '@/lib/runtime';

/** Returns undefined until the phone has reported its connection. */
export function useConnectionType(): ConnectionType | undefined {
  const { connectivity } = useAdapters();
  const [connectionType, setConnectionType] = useState<ConnectionType>();
  useEffect(() => {
    void connectivity.getConnectionType().then(setConnectionType);
    return connectivity.subscribe(setConnectionType);
  }, [connectivity]);
  return connectionType;
}
