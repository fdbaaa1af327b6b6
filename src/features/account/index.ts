export { DeleteAccountSheet } from './components/DeleteAccountSheet';
export { SignOutSheet } from './components/SignOutSheet';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
