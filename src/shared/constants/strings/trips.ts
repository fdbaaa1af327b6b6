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
};
