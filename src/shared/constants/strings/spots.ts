import { formatNumber } from '../../utils/numberFormat';

export const spotsStrings = {
  photoLabel: (place: string) => `Photo: ${place}`,
  photoFailed: 'The full photo didn’t load. Check your connection.',
  counter: (number: number, count: number) => `${formatNumber(number)} of ${formatNumber(count)}`,
  previous: 'Previous spot',
  next: 'Next spot',
  enterFullScreen: 'View full screen',
  exitFullScreen: 'Exit full screen',
  editPhoto: 'Edit photo',
  setCover: 'Set as trip cover',
  coverSet: 'Trip cover updated',
  coverBadge: 'Trip cover',
  showOnMap: 'Show on the map',
  sendPostcard: 'Send as a postcard',
  missing: {
    title: 'Spot not found',
    message: 'This spot is no longer part of the trip.',
    action: 'Go back',
  },
  description: {
    title: 'Description',
    add: 'Add a description',
    edit: 'Edit description',
    placeholder: 'What do you want to remember?',
  },
  city: {
    title: 'City name',
    hint: 'Leave it empty to use the name found from the location.',
  },
  time: {
    title: 'Date and time',
    labels: { date: 'Date', time: 'Time' },
    hint: 'The time on the local clock when the photo was taken.',
    zoneLabel: 'Time zone',
    tripZone: (city: string) => `${city} time`,
  },
  location: {
    title: 'Location',
    add: 'Add a location',
    prompt: 'Where was this taken?',
    near: (placeName: string) => `Near ${placeName}`,
    nearUnnamed: 'Near the closest photo',
    here: 'I’m here',
    locating: 'Finding you…',
    pickOnMap: 'Pick on map',
    skip: 'Skip',
    remove: 'Remove location',
    permissionDenied:
      'Waypost can’t see where you are. Allow location access in Settings, or pick the place on the map.',
    openSettings: 'Open Settings',
    unavailable:
      'We couldn’t find where you are. Check that location services are on, or pick the place on the map.',
    hemispheres: { north: 'N', south: 'S', east: 'E', west: 'W' },
  },
  deletion: {
    action: 'Delete spot',
    title: 'Delete this spot?',
    message:
      'Its photo and description leave this trip on all your devices. Your photo library isn’t affected.',
    confirm: 'Delete',
    done: 'Spot deleted',
  },
};
