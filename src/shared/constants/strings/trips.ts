import { formatCount, formatNumber } from '../../utils/numberFormat';
import { journalStrings } from './journal';

const { spotCount } = journalStrings;

export const tripsStrings = {
  title: 'My Trips',
  newTrip: 'New Trip',
  editTrip: 'Edit Trip',
  empty: {
    title: 'No trips yet',
    message: 'Add your photos and we’ll sort them into days and draw your route.',
    action: 'Create a trip',
  },
  firstPullFailed: 'We couldn’t check for trips from your other phones. Pull down to try again.',
  form: {
    titleLabel: 'Title',
    titlePlaceholder: 'Where did you go?',
    titleRequired: 'Give your trip a title.',
    summaryLabel: 'Summary',
    summaryPlaceholder: 'A line or two about the trip (optional)',
    visibilityLabel: 'Who can see it',
    visibilityHints: {
      private: 'Only you can see this trip.',
      unlisted: 'Anyone with the link can see it. It stays out of Explore.',
      public: 'Anyone can see it, in Explore and on your web portfolio.',
    },
    timeZoneLabel: 'Time zone',
    timeZoneValue: (city: string) => `${city} time`,
    changeTimeZone: 'Change',
    timeZoneHint: 'Each day of the trip starts at midnight in this zone.',
    submit: 'Save trip',
  },
  timeZones: {
    searchLabel: 'Search a city or country',
    noMatchTitle: 'No time zone found',
    noMatchMessage: 'Try the nearest large city, or the country.',
  },
  deletion: {
    action: 'Delete trip',
    title: (tripTitle: string) => `Delete “${tripTitle}”?`,
    message:
      'Its spots and unsent postcard drafts go too, on all your phones. Photos in your library stay.',
    confirm: 'Delete',
    done: 'Trip deleted',
  },
  detail: {
    addSpot: 'Add Spot',
    share: 'Share',
    postcard: 'Postcard',
    edit: 'Edit trip',
    showMap: 'Show the map',
    unpublished:
      'Waypost has unpublished this trip after a review, so only you can see it. Nothing has been deleted.',
    empty: {
      title: 'No spots yet',
      message: 'Add some photos. Each becomes a spot on its day and on your map.',
    },
  },
  order: {
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: (position: number, count: number) =>
      `Moved to ${formatNumber(position)} of ${formatNumber(count)}`,
    outsideDay: 'A spot stays in its own day. Change its time to move it to another.',
    manual: 'In your own order',
    sortByTime: 'Sort by time',
    sorted: (dayIndex: number) => `Day ${dayIndex} is back in time order`,
  },
  selection: {
    start: 'Select spots',
    startHint: 'Reorder, shift time, set location or delete',
    end: 'Stop selecting',
    count: (count: number) => `${formatNumber(count)} selected`,
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    selectDay: (dayIndex: number) => `All of Day ${dayIndex}`,
    setLocation: 'Set location',
    locationPrompt: (count: number) =>
      count === 1
        ? 'Where was this photo taken?'
        : `Where were these ${formatNumber(count)} photos taken?`,
    locationSet: (count: number) => `Location set for ${spotCount(count)}`,
    delete: 'Delete',
  },
  timeShift: {
    title: 'Shift time',
    message: 'Was the camera still on home time? Everything you selected moves by the same amount.',
    subtractHour: 'One hour earlier',
    addHour: 'One hour later',
    none: 'No change',
    hourCount: (count: number) => formatCount(count, 'hour', 'hours'),
    minuteCount: (count: number) => formatCount(count, 'minute', 'minutes'),
    earlier: (duration: string) => `${duration} earlier`,
    later: (duration: string) => `${duration} later`,
    previewTitle: (count: number) => (count === 1 ? 'This spot' : 'First selected spot'),
    exactTime: 'Set its exact date and time',
    previousTime: (time: string) => `Was ${time}`,
    confirm: (count: number) => `Shift ${spotCount(count)}`,
    done: (count: number, shift: string) => `${spotCount(count)} moved ${shift}`,
  },
  spotDeletion: {
    title: (count: number) => `Delete ${spotCount(count)}?`,
    message: 'This applies on all your phones and can’t be undone. Photos in your library stay.',
    confirm: (count: number) => `Delete ${spotCount(count)}`,
    done: (count: number) => `${spotCount(count)} deleted`,
  },
};
