export const FREE_SCAN_LIMIT = 5;
export const PREMIUM_SCAN_LIMIT = 100;
export const PAGE_SIZE = 20;

export const MAX_QUERY_LENGTH = 200;
export const MAX_WRAPPER_TEXT_LENGTH = 5000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_INGREDIENTS_LENGTH = 5000;
export const MAX_FLAVOR_TAG_COUNT = 20;
export const MAX_PHOTO_BYTES = 900 * 1024;
export const MAX_DAILY_SUBMISSION_COUNT = 50;
export const MAX_DAILY_UPLOAD_COUNT = 100;

export const MIN_UTC_OFFSET_MINUTES = -720;
export const MAX_UTC_OFFSET_MINUTES = 840;
