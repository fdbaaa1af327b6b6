export { FindTripsScreen as default } from '@/features/find-trips';
