export { SpotSyncBadge, TripSyncBadge } from './components/SyncBadge';
export { useFirstPullStatus } from './hooks/useFirstPullStatus';
export { useSyncEngine, useSyncTriggers } from './hooks/useSyncEngine';
export { getSyncEngine } from './services/syncEngine';
