import { createMemoryStorage } from "@quadrille/dev-mobile/testing/memoryStorage";
import { createQuotaStore } from "./quotaStore";

const RESPONSE = {
  nextFreeAt: "2026-03-12T14:00:00.000Z",
  serverTime: Date.parse("2026-03-12T10:00:00Z"),
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-03-12T10:01:00Z") }));

test("keeps the server's quota and clock offset across a restart", async () => {
  const storage = createMemoryStorage();
  createQuotaStore({ storage }).getState().applyResponse(RESPONSE);

  const restartedStore = createQuotaStore({ storage });
  await restartedStore.getState().load();

  expect(restartedStore.getState()).toMatchObject({
    lastFreeConversionAt: "2026-03-12T10:00:00.000Z",
    clockOffsetMs: -60_000,
  });
});

test("writes nothing for a poll that reports the same quota", () => {
  const storage = createMemoryStorage();
  const { applyResponse } = createQuotaStore({ storage }).getState();
  applyResponse(RESPONSE);
  jest.spyOn(storage, "setItem");

  jest.advanceTimersByTime(800);
  applyResponse(RESPONSE);

  expect(storage.setItem).not.toHaveBeenCalled();
});
