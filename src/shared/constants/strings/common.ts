import { formatNumber } from '../../utils/numberFormat';

export const commonStrings = {
  appName: 'Waypost',
  airMail: 'Par avion',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  more: 'More',
  save: 'Save',
  tryAgain: 'Try again',
  loadFailedTitle: 'That didn’t load',
  offlineTitle: 'No connection',
  characterCount: (count: number, maxCount: number) =>
    `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  tooLong: (maxLength: number) => `Use ${formatNumber(maxLength)} characters or fewer.`,
  discard: {
    title: 'Discard your changes?',
    message: 'What you’ve entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  notFound: {
    title: 'Off the map',
    message: 'This link doesn’t lead anywhere in Waypost.',
    action: 'Go to My Trips',
  },
  tabs: {
    trips: 'Trips',
    explore: 'Explore',
    saved: 'Saved',
    postcards: 'Postcards',
    profile: 'Profile',
  },
};
