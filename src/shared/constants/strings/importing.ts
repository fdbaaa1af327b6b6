import { formatCount, formatNumber } from '../../utils/numberFormat';
import { journalStrings } from './journal';
import { libraryStrings } from './library';

const { photoCount } = journalStrings;

export const importingStrings = {
  title: 'Add Spot',
  sources: { library: 'Library', camera: 'Camera' },
  continueWith: (count: number) => `Continue with ${photoCount(count)}`,
  importLimit: (maxCount: number) =>
    `You can add ${photoCount(maxCount)} at a time. Save these, then come back for more.`,
  tripLimit: (remainingCount: number) =>
    `This trip has room for only ${formatCount(remainingCount, 'more photo', 'more photos')}. Start a new one for the rest.`,
  tripFullTitle: 'No room for more',
  newTrip: 'Start a new trip',
  saveAll: 'Save all',
  camera: {
    permission: {
      requestTitle: 'Take a photo here',
      requestMessage: 'Waypost uses the camera to add photos straight to your trip.',
      requestAction: 'Allow camera access',
      deniedTitle: 'Camera access is off',
      deniedMessage: 'Waypost can’t take photos until you allow camera access in Settings.',
    },
    unavailableTitle: 'The camera didn’t start',
    unavailableMessage: 'Another app may be using it. Close that app and try again.',
    flashModes: { off: 'Flash off', auto: 'Flash auto', on: 'Flash on' },
    flip: 'Flip camera',
    takePhoto: 'Take photo',
    addLocation: 'Add my location to photos',
    capturedPhoto: 'The photo you took',
    retake: 'Retake',
    acceptPhoto: 'Use photo',
    discard: {
      title: 'Discard the photo you took?',
      message: 'It isn’t in your trip or your photo library yet, so it would be gone for good.',
      confirm: 'Discard and continue',
      cancel: 'Back to my photo',
    },
  },
  edit: {
    title: (number: number, count: number) => (count > 1 ? `Edit · ${number} of ${count}` : 'Edit'),
    saveAll: (count: number) =>
      count > 1 ? `Save all ${count} without editing` : 'Save without editing',
    saveAllWithEdits: (count: number) =>
      count > 1 ? `Save all ${count}, keep edits` : 'Save with edits',
  },
  describe: {
    title: (number: number, count: number) =>
      count > 1 ? `Describe · ${number} of ${count}` : 'Describe',
    thumbnailLabel: (number: number, isSaved: boolean) =>
      isSaved ? `Photo ${number}, saved` : `Photo ${number}`,
    edit: 'Edit',
    removal: {
      action: 'Leave this photo out',
      title: 'Leave this photo out?',
      message: 'It stays in your photo library, but won’t be added to this trip.',
      confirm: 'Leave out',
    },
    descriptionLabel: 'Description',
    descriptionPlaceholder: 'What do you want to remember?',
    nextPhoto: 'Next photo',
  },
  time: {
    notices: {
      missing: 'This photo has no date, so it has today’s. You can change it.',
      outlier: 'This date doesn’t fit the trip. The camera’s clock may have been wrong.',
    },
    takeTime: (dateTime: string) => `Use ${dateTime}`,
    questionTitle: (count: number) => `Check the date of ${photoCount(count)}`,
    takeNeighbours: (count: number) =>
      count > 1 ? 'Use their neighbours’ times' : 'Use its neighbour’s time',
    keep: (count: number) => (count > 1 ? 'Keep these dates' : 'Keep this date'),
    morePhotos: (count: number) => `and ${formatNumber(count)} more`,
  },
  location: {
    missing: 'This photo has no location',
    skipped: 'On the Timeline, but not on the map',
    questionTitle: (count: number) =>
      `${photoCount(count)} ${count > 1 ? 'have' : 'has'} no location`,
    questionMessage: 'A photo without one appears on the Timeline, but not on the map.',
    nearbyMessage: (nearbyCount: number) =>
      `${photoCount(nearbyCount)} can take the location of another taken within 3 hours.`,
    takeNearby: 'Use the nearest photo’s location',
  },
  timeZone: {
    offerTitle: (city: string) => `Switch this trip to ${city} time?`,
    offerMessage: (city: string, tripCity: string) =>
      `Most of these photos were taken on ${city} time, but this trip counts its days in ${tripCity} time.`,
    accept: (city: string) => `Use ${city} time`,
    decline: (city: string) => `Keep ${city} time`,
    switched: (city: string) => `This trip now uses ${city} time, to match its photos.`,
  },
  progress: {
    titles: { reading: 'Reading your photos', saving: 'Adding to your trip' },
    count: (completedCount: number, totalCount: number) => `${completedCount} of ${totalCount}`,
    readCount: (count: number) => `${photoCount(count)} read`,
    stop: 'Stop',
  },
  result: {
    added: (count: number) => `${photoCount(count)} added`,
    failedTitle: (count: number) => `${photoCount(count)} couldn’t be added`,
    noneAdded: 'Nothing was added to your trip.',
    othersAdded: (count: number) =>
      count > 1 ? `The other ${count} are in your trip.` : 'The other one is in your trip.',
    discard: {
      title: 'Discard what wasn’t added?',
      message:
        'Its descriptions and edits will be lost, and so will a photo taken with the camera here.',
    },
  },
  discard: {
    title: 'Stop adding photos?',
    message: (unsavedCount: number) =>
      `${photoCount(unsavedCount)} ${unsavedCount > 1 ? 'haven’t' : 'hasn’t'} been saved. What’s already in your trip stays there.`,
  },
  errors: {
    ...libraryStrings.errors,
    photo_unreadable: 'This file couldn’t be read as a photo.',
  },
};
