export const profileStrings = {
  title: 'Profile',
  settings: 'Settings',
  viewPortfolio: 'View web portfolio',
  countryUnit: (count: number) => (count === 1 ? 'country' : 'countries'),
  mapLabel: (countryNames: string[]) =>
    countryNames.length === 0
      ? 'World map with no countries visited yet'
      : `World map showing ${countryNames.join(', ')}`,
  stampsTitle: 'Stamps',
  stampLabel: (countryName: string, month: string) => `${countryName}, first visited ${month}`,
  firstVisit: (date: string) => `First visited ${date}`,
  tripsTitle: 'Your trips here',
  empty: {
    title: 'No stamps yet',
    message: 'Add photos with a location to a trip, and each country you visit earns a stamp.',
    action: 'Go to My Trips',
  },
};
