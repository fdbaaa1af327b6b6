import { formatNumber } from '../../utils/numberFormat';

export const syncStrings = {
  states: { local: 'Local', uploading: 'Uploading', synced: 'Synced', error: 'Not synced' },
  uploadingCount: (count: number) => `Uploading ${formatNumber(count)}`,
  recoveredTripTitle: 'Recovered photos',
};
