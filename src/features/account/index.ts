export { DeleteAccountSheet } from './components/DeleteAccountSheet';
export { SignOutSheet } from './components/SignOutSheet';
export { usePendingDeletions } from './hooks/usePendingDeletions';
export { useProfileRefresh } from './hooks/useProfile';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { ExportScreen } from './screens/ExportScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
