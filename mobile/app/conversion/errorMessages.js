import { ErrorCode } from "@quadrille/api-contract";
import { FREE_PAGE_LIMIT_TEXT } from "../utils/limitMessages";
import { LocalErrorCode } from "./errors";

const DEFAULT_MESSAGE = {
  title: "Something went wrong on our side",
  message: "Your pages are safe, and this attempt does not count. Try again in a moment.",
};

const DAMAGED_PAGE_MESSAGE = {
  title: "A page could not be opened",
  message: "Replace the page with a new photo, then convert again.",
};

// The queue waits and retries on rate_limited, overloaded, store_unavailable and an expired job,
// so those codes have no message.
const MESSAGES = {
  [ErrorCode.QUOTA_EXCEEDED]: {
    title: "Your free conversion is used",
    message: "Try again when the next one is available, or upgrade to Premium.",
  },
  [ErrorCode.FREE_PAGE_LIMIT]: {
    title: FREE_PAGE_LIMIT_TEXT,
    message: "Remove some pages, or upgrade to Premium.",
  },
  [ErrorCode.NO_CONTENT]: {
    title: "No text found",
    message: "Take the photo again in good light, with the page filling the frame.",
  },
  [ErrorCode.UNSUPPORTED_SCRIPT]: {
    title: "This writing is not supported",
    message:
      "Quadrille cannot read the alphabet on one of the pages. Remove that page and convert again.",
  },
  [ErrorCode.TIMEOUT]: {
    title: "The conversion took too long",
    message: "Check your connection and try again, or convert fewer pages at a time.",
  },
  [ErrorCode.TOO_LARGE]: {
    title: "The pages are too large",
    message: "Choose Standard image quality in Settings, or convert fewer pages at a time.",
  },
  [ErrorCode.INVALID_REQUEST]: {
    title: "The request was not accepted",
    message: "Update Quadrille, then try again.",
  },
  [ErrorCode.INVALID_IMAGE]: DAMAGED_PAGE_MESSAGE,
  [ErrorCode.UNSUPPORTED_MEDIA_TYPE]: DAMAGED_PAGE_MESSAGE,
  [LocalErrorCode.PAGE_UNREADABLE]: DAMAGED_PAGE_MESSAGE,
  [LocalErrorCode.UPLOAD_FAILED]: {
    title: "The upload kept breaking off",
    message: "Move to a better connection and try again.",
  },
  [LocalErrorCode.DEVICE_ID_UNAVAILABLE]: {
    title: "This phone’s storage is not available",
    message: "Restart the phone, or free up some space, then try again.",
  },
  [LocalErrorCode.STORAGE_FAILED]: {
    title: "Could not save to this phone",
    message: "Its storage may be full. Free up some space and try again.",
  },
};

/** Returns what happened (`title`) and what to do next (`message`). */
export function getErrorMessage(errorCode) {
  return MESSAGES[errorCode] ?? DEFAULT_MESSAGE;
}
