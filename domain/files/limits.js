// How much an import may hold.

export const MEGABYTE = 2 ** 20;

export const MAX_FILE_MB = 50;
export const MAX_FIT_MB = 15;
export const MAX_WORKOUTS_IN_FILE = 200;

export const MAX_ARCHIVE_MB = 1024;
export const MAX_FILES_IN_ARCHIVE = 10_000;
export const MAX_ARCHIVE_LEVELS = 3;
