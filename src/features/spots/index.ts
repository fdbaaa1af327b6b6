export { LocationChoices } from './components/LocationChoices';
export { LocationSheet } from './components/LocationSheet';
export { SpotViewer } from './components/SpotViewer';
export { TimeSheet } from './components/TimeSheet';
export { EditSpotPhotoScreen } from './screens/EditSpotPhotoScreen';
export { SpotDetailScreen } from './screens/SpotDetailScreen';
export type { NearbyPosition } from './types';
export { findNearbyPosition } from './utils/nearbyPosition';
