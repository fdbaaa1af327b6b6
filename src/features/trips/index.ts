export { DeleteTripSheet } from './components/DeleteTripSheet';
export { EditTripScreen } from './screens/EditTripScreen';
export { MyTripsScreen } from './screens/MyTripsScreen';
export { NewTripScreen } from './screens/NewTripScreen';
