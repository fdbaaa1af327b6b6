/** Limits that the server enforces too. Text lengths count Unicode code points. */
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_TITLE_LENGTH = 80;
export const MAX_SUMMARY_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_CITY_NAME_LENGTH = 80;
export const MAX_SPOTS_PER_TRIP = 1000;
export const MAX_SPOTS_PER_REQUEST = 100;
