import { getQuota } from "./quotaRules";

const HOUR_MS = 3_600_000;
const SPENT_AT = Date.parse("2026-03-12T10:00:00Z");
const SPENT_STATE = {
  isPremium: false,
  lastFreeConversionAt: "2026-03-12T10:00:00Z",
  clockOffsetMs: 0,
};

test("allows three pages when no free conversion was used", () => {
  const quota = getQuota({ ...SPENT_STATE, lastFreeConversionAt: null }, SPENT_AT);

  expect(quota).toEqual({ isPremium: false, remainingMs: 0, canConvert: true, pageLimit: 3 });
});

test("allows the next free conversion after exactly four hours", () => {
  expect(getQuota(SPENT_STATE, SPENT_AT + 4 * HOUR_MS - 1).canConvert).toBe(false);
  expect(getQuota(SPENT_STATE, SPENT_AT + 4 * HOUR_MS).canConvert).toBe(true);
});

test("counts down on the server's clock when the device's is ahead", () => {
  const quota = getQuota({ ...SPENT_STATE, clockOffsetMs: -9 * HOUR_MS }, SPENT_AT + 10 * HOUR_MS);

  expect(quota.remainingMs).toBe(3 * HOUR_MS);
});

test("allows a subscriber twenty pages without waiting", () => {
  const quota = getQuota({ ...SPENT_STATE, isPremium: true }, SPENT_AT);

  expect(quota).toMatchObject({ canConvert: true, pageLimit: 20 });
});
