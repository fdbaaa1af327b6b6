export const MARKER_PHOTO_SIZE_PX = 50;
export const MARKER_LABEL_GAP_PX = 2;
export const MARKER_LABEL_PADDING_PX = 5;
export const MARKER_LABEL_HEIGHT_PX = 18;

export const CITY_ZOOM = 12;
export const STREET_ZOOM = 15;
export const BUILDING_ZOOM = 18;
