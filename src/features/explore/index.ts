export { AuthorScreen } from './screens/AuthorScreen';
export { BlockedUsersScreen } from './screens/BlockedUsersScreen';
export { ExploreScreen } from './screens/ExploreScreen';
export { PublicSpotScreen } from './screens/PublicSpotScreen';
export { PublicTripScreen } from './screens/PublicTripScreen';
export { SavedScreen } from './screens/SavedScreen';
