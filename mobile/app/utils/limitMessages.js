import { FREE_PAGE_LIMIT, PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";

export const FREE_PAGE_LIMIT_TEXT = `Free conversions allow up to ${FREE_PAGE_LIMIT} pages`;
export const BATCH_PAGE_LIMIT_TEXT = `A batch holds up to ${PREMIUM_PAGE_LIMIT} pages`;
export const IMAGE_TOO_SMALL_TEXT = "Image too small to read";
