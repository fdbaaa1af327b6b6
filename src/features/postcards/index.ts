export { usePostcardNotifications } from './hooks/usePostcardNotifications';
export { DraftScreen } from './screens/DraftScreen';
export { NewPostcardScreen } from './screens/NewPostcardScreen';
export { OrderScreen } from './screens/OrderScreen';
export { PostcardsScreen } from './screens/PostcardsScreen';
export { ResendPostcardScreen } from './screens/ResendPostcardScreen';
export { pollPushMessages } from './services/pushMessages';
