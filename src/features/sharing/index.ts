export { HomeAreaOffer } from './components/HomeAreaOffer';
export { ShareSheet } from './components/ShareSheet';
export { HomeAreaScreen } from './screens/HomeAreaScreen';
