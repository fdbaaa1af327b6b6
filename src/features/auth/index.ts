export { SignInMethodsRow } from './components/SignInMethodsRow';
export { AddEmailCodeScreen } from './screens/AddEmailCodeScreen';
export { EmailScreen } from './screens/EmailScreen';
export { SignInCodeScreen } from './screens/SignInCodeScreen';
export { SignInMethodsScreen } from './screens/SignInMethodsScreen';
export { SignInScreen } from './screens/SignInScreen';
