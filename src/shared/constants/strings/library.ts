export const libraryStrings = {
  permission: {
    requestTitle: 'Choose from your photos',
    requestMessage:
      'Waypost reads when and where each photo was taken. Only the photos you add leave this phone.',
    requestAction: 'Allow photo access',
    deniedTitle: 'Photo access is off',
    deniedMessage: 'Waypost can’t show your photos until you allow photo access in Settings.',
  },
  openSettings: 'Open Settings',
  limitedAccess: 'Waypost can see only the photos you chose.',
  chooseMore: 'Choose more',
  emptyTitle: 'No photos here',
  emptyMessage: 'Photos on this phone that Waypost may see will appear here.',
  undatedDay: 'No date',
  selectDay: 'Select day',
  deselectDay: 'Deselect day',
  photoLabel: (dateTime: string) => `Photo, ${dateTime}`,
  undatedPhotoLabel: 'Photo with no date',
  alreadyAdded: 'Already added',
  openingPhoto: 'Opening the photo…',
  errors: { photo_in_cloud: 'This photo is in iCloud. Connect to the internet to download it.' },
  duplicate: {
    title: 'Add this photo again?',
    message: 'It’s already in this trip. Adding it again makes a second spot.',
    confirm: 'Add again',
  },
};
