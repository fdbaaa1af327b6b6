export { ShareSheet } from './components/ShareSheet';
export { HomeAreaScreen } from './screens/HomeAreaScreen';
