export { SignInMethodsScreen as default } from '@/features/auth';
