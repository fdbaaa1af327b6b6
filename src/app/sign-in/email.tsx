export { EmailScreen as default } from '@/features/auth';
