export { SavedScreen as default } from '@/features/explore';
