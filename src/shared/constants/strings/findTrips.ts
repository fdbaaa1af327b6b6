export const findTripsStrings = {};
