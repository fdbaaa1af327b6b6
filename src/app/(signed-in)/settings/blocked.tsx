export { BlockedUsersScreen as default } from '@/features/explore';
