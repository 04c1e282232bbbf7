import { formatCountdown, formatQuotaStatus } from "./formatting";

const MINUTE_MS = 60_000;

test.each([
  [240 * MINUTE_MS - 1, "3 h 59 min"],
  [60 * MINUTE_MS, "1 h 0 min"],
  [13 * MINUTE_MS, "13 min"],
  [1, "1 min"],
])("formats a countdown of %i ms as %s", (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test.each([
  ["1 free conversion available", { isPremium: false, remainingMs: 0 }],
  ["Next free conversion in 2 h 13 min", { isPremium: false, remainingMs: 133 * MINUTE_MS }],
  ["Premium", { isPremium: true, remainingMs: MINUTE_MS }],
])("formats the quota status %s", (expected, quota) => {
  expect(formatQuotaStatus(quota)).toBe(expected);
});
