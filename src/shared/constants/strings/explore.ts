export const exploreStrings = {};
