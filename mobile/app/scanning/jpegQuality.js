/** For a page as it is stored and uploaded. */
export const PAGE_JPEG_QUALITY = 0.8;

/** For an uncropped photo. Higher, because the page that is cut from it is encoded again. */
export const SOURCE_JPEG_QUALITY = 0.92;
