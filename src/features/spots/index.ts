export { LocationChoices } from './components/LocationChoices';
export { LocationSheet } from './components/LocationSheet';
export { TimeSheet } from './components/TimeSheet';
export type { NearbyPosition } from './types';
export { findNearbyPosition } from './utils/nearbyPosition';
