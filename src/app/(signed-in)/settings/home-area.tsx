export { HomeAreaScreen as default } from '@/features/sharing';
