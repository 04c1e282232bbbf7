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

/** Time after which the server deletes a result that the app has not deleted. */
export const RESULT_RETENTION_MS = 10 * 60 * 1000;
