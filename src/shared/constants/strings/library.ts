export const libraryStrings = {};
