export { SignInMethodsRow } from './components/SignInMethodsRow';
export { usePendingTripLink } from './hooks/usePendingTripLink';
export { AddEmailCodeScreen } from './screens/AddEmailCodeScreen';
export { EmailScreen } from './screens/EmailScreen';
export { SignInCodeScreen } from './screens/SignInCodeScreen';
export { SignInMethodsScreen } from './screens/SignInMethodsScreen';
export { SignInScreen } from './screens/SignInScreen';
export { recordIncomingLink } from './services/pendingTripLink';
