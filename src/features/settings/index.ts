export { useNativeAppearance } from './hooks/useNativeAppearance';
export { CrashScreen } from './screens/CrashScreen';
export { CreditsScreen } from './screens/CreditsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
