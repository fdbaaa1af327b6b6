export { SignInMethodsRow } from './components/SignInMethodsRow';
export { CodeScreen } from './screens/CodeScreen';
export { EmailScreen } from './screens/EmailScreen';
export { SignInScreen } from './screens/SignInScreen';
