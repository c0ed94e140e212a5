/** Input limits. `server/src/jornada/limits.py` holds the same values for the server. */

export const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 300;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_COMMENT_LENGTH = 10_000;
export const MAX_ATTACHMENT_COUNT = 100;
export const MAX_TAG_COUNT = 50;
export const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_AUDIO_DURATION_MS = 10 * 60 * 1000;
export const MAX_IMAGE_PIXEL_COUNT = 210_000_000;
export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BYTES = 8 * MEGABYTE;
export const DELETED_ENTRY_RETENTION_DAYS = 30;

export const PHOTO_MAX_EDGE = 2048;
export const LOGO_MAX_EDGE = 512;
