import { formatCount, formatNumber } from '../../utils/numberFormat';

const formatPhotoCount = (count: number): string => formatCount(count, 'photo', 'photos');
const formatEditCount = (count: number): string => formatCount(count, 'edit', 'edits');

export const syncStrings = {
  states: { local: 'Local', uploading: 'Uploading', synced: 'Synced', error: 'Not synced' },
  uploadingCount: (count: number) => `Uploading ${formatNumber(count)}`,
  recoveredTripTitle: 'Recovered photos',

  syncedTitle: 'Everything is synced',
  checkingTitle: 'Checking for changes',
  nothingToUploadTitle: 'Nothing to upload',
  photosToUpload: (count: number) => `${formatPhotoCount(count)} to upload`,
  editsWaiting: (count: number) => `${formatEditCount(count)} waiting`,
  lastSynced: (day: string, time: string) => `last synced ${day}, ${time}`,
  neverSynced: 'not synced yet',
  today: 'today',
  yesterday: 'yesterday',
  progress: 'Sync progress',
  notices: {
    offline: 'You’re offline. Waypost will sync when you’re back online.',
    waitingForWifi: 'Your photos will upload when you’re on Wi-Fi.',
    retrying: 'We couldn’t sync just now, and will try again shortly.',
    pullFailed: 'We couldn’t check for changes from your other phones.',
  },
  retryNow: 'Retry now',
  syncNow: 'Sync now',
  wifiOnly: 'Upload photos on Wi-Fi only',

  failedPhotos: (count: number) => `${formatPhotoCount(count)} couldn’t be uploaded`,
  failedEdits: (count: number) => `${formatEditCount(count)} couldn’t be synced`,
  failedPhotosAndEdits: (photoCount: number, editCount: number) =>
    `${formatPhotoCount(photoCount)} and ${formatEditCount(editCount)} couldn’t be synced`,
  moreFailures: (count: number) => `and ${formatNumber(count)} more`,
  itemKinds: {
    upsertTrip: 'Trip',
    upsertSpot: 'Spot',
    uploadMedia: 'Photo',
    deleteSpot: 'Deleting a spot',
    deleteTrip: 'Deleting a trip',
    submitPostcard: 'Postcard order',
  },
  /** Why an item failed, by error code. */
  failureReasons: {
    network_unavailable: 'We couldn’t reach Waypost. Check your connection.',
    clock_skew: 'Check the date and time on this phone.',
    invalid_photo: 'This photo’s file is damaged. Delete the spot and add the photo again.',
    photo_file_missing: 'This photo’s file is missing. Delete the spot and add the photo again.',
    media_missing: 'Its photo hasn’t arrived. Open Waypost on the phone that added it.',
    validation_failed: 'Waypost couldn’t accept its details. Check them and save again.',
  },
  unknownFailureReason: 'Something went wrong on our side. It’s still saved on this phone.',
};
