export { EditorPlaceholder } from './components/EditorPlaceholder';
export { PhotoEditor } from './components/PhotoEditor';
export { storeEditedPhoto } from './services/storeEditedPhoto';
