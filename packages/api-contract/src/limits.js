/** Minimum time between two free conversions of one device. */
export const FREE_INTERVAL_MS = 4 * 60 * 60 * 1000;

/** Maximum page count of a free batch. */
export const FREE_PAGE_LIMIT = 3;

/** Maximum page count of a premium batch. */
export const PREMIUM_PAGE_LIMIT = 20;

/** Maximum length of a document title, in Unicode code points. */
export const MAX_TITLE_LENGTH = 80;

/** Long side of an uploaded page in pixels, by `quality`. */
export const LONG_SIDE_BY_QUALITY = Object.freeze({ standard: 1600, high: 2400 });

/** Time limit for the upload of one document. */
export const UPLOAD_TIMEOUT_MS = 60_000;

/** Time limit from the acceptance of a job to its end. */
export const PROCESSING_TIMEOUT_MS = 120_000;

/** Maximum time for which a status request with `Prefer: wait` waits for a change of its job. */
export const MAX_STATUS_WAIT_SECONDS = 5;

/** Time after which the server deletes a result that the app has not deleted. */
export const RESULT_RETENTION_MS = 10 * 60 * 1000;

/** Maximum size of one uploaded page. A High quality page from the app is under 4 MiB. */
export const MAX_PAGE_BYTES = 10 * 2 ** 20;

/** Maximum width × height of one uploaded page. The app sends at most 2400 × 2400. */
export const MAX_PAGE_PIXELS = 25_000_000;

/** Maximum size of one text field. Apple's purchase token is about 6 KiB. */
export const MAX_FIELD_BYTES = 32 * 2 ** 10;

/** Maximum count of text fields in one request. */
export const MAX_FIELD_COUNT = 16;

/** Maximum size of one request body. */
export const MAX_REQUEST_BYTES = 96 * 2 ** 20;
