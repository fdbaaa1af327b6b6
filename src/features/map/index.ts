export { PositionPickerSheet } from './components/PositionPickerSheet';
export { TripMap } from './components/TripMap';
