import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ConnectionType } from '@/lib/adapters/connectivity';
import { useAdapters } from '@/lib/runtime';

function updateOnlineState(connectionType: ConnectionType): void {
  onlineManager.setOnline(connectionType !== 'none');
}

/** Makes stale queries refetch on reconnect and when the app returns to the foreground. */
export function useQueryTriggers(): void {
  const { connectivity } = useAdapters();

  useEffect(() => {
    void connectivity.getConnectionType().then(updateOnlineState);
    return connectivity.subscribe(updateOnlineState);
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);
}
