import { createMemoryStorage } from "@quadrille/dev-mobile/testing/memoryStorage";
import { createEntitlementStore } from "./entitlementStore";

const HOUR_MS = 3_600_000;
const START_TIME = Date.parse("2030-03-12T12:00:00Z");
const PROOF = { billingPlatform: "google", purchaseToken: "secret-token" };
const PREMIUM = { isPremium: true, expiresAt: null, purchaseProof: PROOF };
const FREE = { isPremium: false, expiresAt: null, purchaseProof: null };

let billing;
let storage;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  storage = createMemoryStorage();
  billing = {
    getEntitlement: jest.fn(),
    buy: async () => "completed",
    restore: async () => {},
  };
});
afterEach(() => jest.useRealTimers());

function disconnectStore() {
  billing.getEntitlement.mockRejectedValue(new Error("offline"));
}

async function launchOnline(entitlement) {
  billing.getEntitlement.mockResolvedValue(entitlement);
  const store = createEntitlementStore({ billing, storage });
  await store.getState().refresh();
  return store;
}

async function launchOffline(elapsedMs) {
  jest.setSystemTime(START_TIME + elapsedMs);
  disconnectStore();
  const store = createEntitlementStore({ billing, storage });
  await store.getState().load();
  return store;
}

test.each([
  ["trusts the cache offline just under 24 hours", 24 * HOUR_MS - 1, true],
  ["distrusts the cache after 24 hours", 24 * HOUR_MS, false],
  ["distrusts the cache when the clock is set back", -HOUR_MS, false],
])("%s", async (_, elapsedMs, expected) => {
  await launchOnline(PREMIUM);

  const store = await launchOffline(elapsedMs);

  expect(store.getState().isPremium).toBe(expected);
});

test("distrusts the cache from expiresAt", async () => {
  await launchOnline({ ...PREMIUM, expiresAt: "2030-03-12T13:00:00Z" });

  const store = await launchOffline(HOUR_MS);

  expect(store.getState().isPremium).toBe(false);
});

test("ends premium when the store reports a refund", async () => {
  const store = await launchOnline(PREMIUM);
  billing.getEntitlement.mockResolvedValue(FREE);

  await store.getState().refresh();

  expect(store.getState().isPremium).toBe(false);
});

test("does not let a slow earlier check undo a purchase", async () => {
  const store = await launchOnline(FREE);
  billing.getEntitlement.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 1, FREE)),
  );
  const slowCheck = store.getState().refresh();
  billing.getEntitlement.mockResolvedValue(PREMIUM);
  await store.getState().buy("monthly");

  jest.runAllTimers();
  await slowCheck;

  expect(store.getState().isPremium).toBe(true);
});

test("restores premium while the phone's storage is full", async () => {
  const store = await launchOnline(FREE);
  storage.isFull = true;
  billing.getEntitlement.mockResolvedValue(PREMIUM);

  expect(await store.getState().restore()).toBe("premium");
});

test("does not store the purchase token", async () => {
  await launchOnline(PREMIUM);

  expect(JSON.parse(storage.values.get("entitlement"))).toEqual({
    version: 1,
    data: { isPremium: true, expiresAt: null, checkedAt: "2030-03-12T12:00:00.000Z" },
  });
});

describe("getPurchaseProof", () => {
  test("returns the store's current token", async () => {
    const store = await launchOnline(PREMIUM);
    const purchaseProof = { ...PROOF, purchaseToken: "renewed" };
    billing.getEntitlement.mockResolvedValue({ ...PREMIUM, purchaseProof });

    expect(await store.getState().getPurchaseProof()).toEqual(purchaseProof);
  });

  test("returns the last token while the store is unreachable", async () => {
    const store = await launchOnline(PREMIUM);
    disconnectStore();

    expect(await store.getState().getPurchaseProof()).toEqual(PROOF);
  });

  test("returns the last token when the store never responds", async () => {
    const store = await launchOnline(PREMIUM);
    billing.getEntitlement.mockReturnValue(new Promise(() => {}));

    const proof = store.getState().getPurchaseProof();
    jest.runAllTimers();

    expect(await proof).toEqual(PROOF);
  });

  test("rejects for a subscriber whose store has been unreachable since launch", async () => {
    await launchOnline(PREMIUM);
    const store = await launchOffline(HOUR_MS);

    await expect(store.getState().getPurchaseProof()).rejects.toThrow("no purchase token");
  });

  test("returns null on a phone that has no store", async () => {
    const store = await launchOffline(0);

    expect(await store.getState().getPurchaseProof()).toBeNull();
  });
});
