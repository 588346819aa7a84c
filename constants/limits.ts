export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2000;
