export { TripView } from './components/TripView';
export { TripViewSkeleton } from './components/TripViewSkeleton';
export { TripDetailScreen } from './screens/TripDetailScreen';
export type { TripViewParameters } from './types';
