export { SpotSyncBadge, TripSyncBadge } from './components/SyncBadge';
export { SyncStatusCard } from './components/SyncStatusCard';
export { useFirstPullStatus } from './hooks/useFirstPullStatus';
export { useSyncEngine, useSyncTriggers } from './hooks/useSyncEngine';
export { useUnsyncedCounts } from './hooks/useUnsyncedCounts';
export { getSyncEngine } from './services/syncEngine';
