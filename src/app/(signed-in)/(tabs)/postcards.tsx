export { PostcardsScreen as default } from '@/features/postcards';
