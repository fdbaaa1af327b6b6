export { ImportFailureList } from './components/ImportFailureList';
export { ImportProgressView } from './components/ImportProgressView';
export { AddSpotScreen } from './screens/AddSpotScreen';
export { importAssets } from './services/importAssets';
export type { ImportProgress, ImportResult } from './types';
