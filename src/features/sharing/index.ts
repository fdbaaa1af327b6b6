export { ShareSheet } from './components/ShareSheet';
