export const postcardsStrings = {};
