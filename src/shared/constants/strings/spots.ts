export const spotsStrings = {};
