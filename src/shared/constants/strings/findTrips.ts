import { formatCount, formatNumber } from '../../utils/numberFormat';
import { journalStrings } from './journal';

const { dayCount, photoCount } = journalStrings;

export const findTripsStrings = {
  title: 'Find my trips',
  scan: {
    title: 'Looking for your trips',
    opening: 'Opening your photos…',
    reading: (count: number) => `Going through ${photoCount(count)}…`,
    shortYear: (year: number) => `’${String(year).slice(-2)}`,
    privacy: 'Your photos stay on this phone.',
  },
  empty: {
    noPhotos: {
      title: 'No photos to look through',
      message: 'Once this phone has photos from your travels, we’ll gather them into trips.',
    },
    noPositions: {
      title: 'Your photos don’t say where',
      message:
        'We find trips by where photos were taken. Turn on location in your camera for next time, or pick the photos yourself.',
    },
    noTrips: {
      title: 'No trips found',
      message:
        'We looked for nights spent far from where you usually are. You can still pick the photos yourself.',
    },
  },
  results: {
    title: (count: number) => `We found ${formatCount(count, 'trip', 'trips')}`,
    message: 'Take a look inside. No photo leaves this phone until you create its trip.',
    duration: (count: number) => `${dayCount(count)} away`,
    preselected: (count: number) => `${photoCount(count)} picked`,
    noNewTitle: 'You’re up to date',
    noNewMessage: 'Every trip we found in your photos is already in your journal.',
    existingTitle: 'Already in My Trips',
    offline: 'You’re offline, so trips are named by date. You can rename them later.',
    firstPullFailed: 'We couldn’t check your other phones, so you may have some of these already.',
  },
  tripTitle: {
    byMonth: (month: string) => `Trip in ${month}`,
    byPlaces: (names: string[]) =>
      [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' & '),
    otherPlaces: 'beyond',
  },
  review: {
    title: 'Choose photos',
    hint: 'We picked a few from every day and skipped the repeats. Tap a photo to add it or leave it out.',
    create: (count: number) => `Create trip with ${photoCount(count)}`,
    emptySelection: 'Choose at least one photo',
    details: (city: string) => `Private until you share it · ${city} time`,
    limit: (maxCount: number) => `A trip holds up to ${formatNumber(maxCount)} photos.`,
    discardMessage: 'The trip hasn’t been created, and your choice of photos will be lost.',
  },
  creation: {
    title: 'Putting your trip together',
    notCreated: 'The trip wasn’t created.',
    openTrip: 'Open trip',
    backToPhotos: 'Back to photos',
  },
};
