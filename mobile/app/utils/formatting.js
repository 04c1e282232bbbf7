import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { minutesToHours } from "date-fns/minutesToHours";

/** Formats a count with its noun: "1 page", "2 pages". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Formats a duration as "2 h 13 min", rounded down, but never below "1 min". */
export function formatCountdown(durationMs) {
  const totalMinutes = Math.max(1, millisecondsToMinutes(durationMs));
  const hours = minutesToHours(totalMinutes);
  return hours > 0 ? `${hours} h ${totalMinutes % 60} min` : `${totalMinutes} min`;
}

export function formatQuotaStatus({ isPremium, remainingMs }) {
  if (isPremium) return "Premium";
  if (remainingMs === 0) return "1 free conversion available";
  return `Next free conversion in ${formatCountdown(remainingMs)}`;
}

/** Returns "2 pages · 12 Mar, 14:05", or "2 pages · 12 Mar 2024" for an earlier year. */
export function formatDocumentCaption({ pageCount, createdAt }) {
  const date = format(createdAt, isThisYear(createdAt) ? "d MMM, HH:mm" : "d MMM yyyy");
  return `${formatCount(pageCount, "page")} · ${date}`;
}
