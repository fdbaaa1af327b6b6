export const MAX_PHOTOS_PER_IMPORT = 50;
