export const importingStrings = {};
