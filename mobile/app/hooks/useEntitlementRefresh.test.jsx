import { createMemoryStorage } from "@quadrille/dev-mobile/testing/memoryStorage";
import { renderHook } from "@testing-library/react-native";
import { ServicesContext } from "../context/ServicesContext";
import { createEntitlementStore } from "../stores/entitlementStore";
import { advanceScreenTime, setAppState } from "../testing/userActions";
import useEntitlementRefresh from "./useEntitlementRefresh";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2030-03-12T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

/** The subscription is paid for one more hour. */
async function renderSubscriber() {
  const getEntitlement = jest.fn(async () => ({
    isPremium: true,
    expiresAt: "2030-03-12T13:00:00Z",
  }));
  const billing = { getEntitlement, subscribe: () => () => {} };
  const entitlementStore = createEntitlementStore({ billing, storage: createMemoryStorage() });
  await entitlementStore.getState().refresh();
  renderHook(useEntitlementRefresh, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ billing, entitlementStore }}>{children}</ServicesContext>
    ),
  });
  return { getEntitlement, getState: entitlementStore.getState };
}

test("picks up a renewal at the expiry", async () => {
  const { getEntitlement, getState } = await renderSubscriber();
  const renewal = { isPremium: true, expiresAt: "2030-04-12T13:00:00Z" };
  getEntitlement.mockResolvedValue(renewal);

  await advanceScreenTime(HOUR_MS);

  expect(getState()).toMatchObject(renewal);
});

test("ends premium at the expiry while the app stays open offline", async () => {
  const { getEntitlement, getState } = await renderSubscriber();
  getEntitlement.mockRejectedValue(new Error("offline"));

  await advanceScreenTime(HOUR_MS);

  expect(getState().isPremium).toBe(false);
});

test("notices a refund on return to the foreground", async () => {
  const { getEntitlement, getState } = await renderSubscriber();
  getEntitlement.mockResolvedValue({ isPremium: false, expiresAt: null });

  await setAppState("active");

  expect(getState().isPremium).toBe(false);
});
