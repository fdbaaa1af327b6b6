import { formatCount, formatNumber } from '../../utils/numberFormat';

function formatUnsyncedCounts(photoCount: number, editCount: number): string {
  const parts = [
    photoCount > 0 && formatCount(photoCount, 'photo', 'photos'),
    editCount > 0 && formatCount(editCount, 'edit', 'edits'),
  ];
  return parts.filter(Boolean).join(' and ');
}

export const accountStrings = {
  setup: {
    title: 'Welcome aboard',
    message: 'Anyone can see your name and photo. Trips stay private until you share them.',
    switchAccount: 'Use another account',
  },
  editProfile: 'Edit profile',
  offline: 'You’re offline. Connect to save your profile.',
  nameLabel: 'Display name',
  nameRequired: 'Enter a name.',
  handle: {
    label: 'Handle',
    format: (handle: string) => `@${handle}`,
    hint: 'It’s part of your portfolio’s web address. If you change it, the old address stops working.',
    invalidLength: (minLength: number, maxLength: number) =>
      `Use ${minLength} to ${maxLength} characters.`,
    invalidCharacters: 'Use the letters a–z and digits, with - or _ only between them.',
    taken: 'Another traveller has that handle. Try a different one.',
  },
  avatar: {
    title: 'Profile photo',
    add: 'Add a photo',
    change: 'Change photo',
    optional: 'Add a photo, if you like',
    remove: 'Remove photo',
  },
  export: {
    title: 'Export my trips',
    heading: 'Take it all with you',
    message: 'One ZIP file with everything that you’ve synced, yours to keep anywhere.',
    photos: { label: 'Photos', description: 'Every photo, with its edited copy' },
    journal: { label: 'Journal', description: 'Days, descriptions and places, as JSON' },
    routes: { label: 'Routes', description: 'A GPX file for each trip' },
    unsynced: (photoCount: number, editCount: number) =>
      `Not synced yet, so not in the export: ${formatUnsyncedCounts(photoCount, editCount)}.`,
    offline: 'You’re offline. Connect to export your trips.',
    start: 'Export',
    preparing: 'Gathering your trips',
    downloading: 'Downloading',
    progress: (receivedSize: string, totalSize: string) => `${receivedSize} of ${totalSize}`,
    megabytes: (count: number) => `${formatNumber(count)} MB`,
    gigabytes: (count: number) => `${formatNumber(count)} GB`,
    ready: 'Your export is ready',
    share: 'Save or share',
    errors: {
      storage_full: 'There isn’t enough space on this phone. Free some up and try again.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    synced: 'Everything is synced. Your trips will be here when you sign in again.',
    unsynced: (photoCount: number, editCount: number) =>
      `You have ${formatUnsyncedCounts(photoCount, editCount)} still to sync. Nothing is deleted from this phone, and syncing carries on when you sign in here again.`,
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your trips, photos, saved trips and postcards will be deleted from Waypost and from this phone, and your links will stop working. Postcards already ordered may still be posted. This can’t be undone.',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
};
