export { MyTripsScreen as default } from '@/features/trips';
