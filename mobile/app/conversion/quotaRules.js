import {
  ErrorCode,
  FREE_INTERVAL_MS,
  FREE_PAGE_LIMIT,
  PREMIUM_PAGE_LIMIT,
} from "@quadrille/api-contract";

function getRemainingMs({ lastFreeConversionAt, clockOffsetMs }, deviceTime) {
  if (lastFreeConversionAt === null) return 0;
  // The offset is accurate to a second only, so the elapsed time can come out negative.
  const elapsedMs = Math.max(1, deviceTime + clockOffsetMs - Date.parse(lastFreeConversionAt));
  return Math.max(0, FREE_INTERVAL_MS - elapsedMs);
}

/** Returns what the user may convert at `deviceTime`. The server makes the final decision. */
export function getQuota({ isPremium, ...quotaState }, deviceTime) {
  const remainingMs = getRemainingMs(quotaState, deviceTime);
  return {
    isPremium,
    remainingMs,
    canConvert: isPremium || remainingMs === 0,
    pageLimit: isPremium ? PREMIUM_PAGE_LIMIT : FREE_PAGE_LIMIT,
  };
}

/** True for the error codes of a 402 response. */
export function isQuotaError(errorCode) {
  return errorCode === ErrorCode.QUOTA_EXCEEDED || errorCode === ErrorCode.FREE_PAGE_LIMIT;
}
