export { FindTripsScreen } from './screens/FindTripsScreen';
export { ProposalScreen } from './screens/ProposalScreen';
