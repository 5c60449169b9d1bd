export const MAX_FILE_MEGABYTES = 150;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_QUANTITY = 1000;
/** Quantities multiply, so the size of a file does not bound its play count. */
export const MAX_IMPORTED_PLAYS = 250_000;
