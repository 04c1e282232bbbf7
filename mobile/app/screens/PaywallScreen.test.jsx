import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderWithBilling } from "../testing/renderWithBilling";
import { enterText, pressElement } from "../testing/userActions";

async function openPaywall(switches, services) {
  const app = await renderWithBilling(switches, services);
  await app.navigate("Paywall");
  await waitFor(() => expect(screen.queryByText("Getting prices…")).toBeNull());
  return app;
}

function waitForRoute({ navigation }, name) {
  return waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
}

beforeEach(() => jest.useFakeTimers());

test("shows both plans at the store's prices, with the yearly one selected", async () => {
  await openPaywall();

  expect(screen.getByRole("radio", { name: /\$4\.99 a month/ })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: /\$29\.99 a year/ })).toBeChecked();
});

test("states the renewal terms for this platform's store", async () => {
  const storeName = Platform.OS === "ios" ? "App Store" : "Google Play";

  await openPaywall();

  expect(screen.getByText(new RegExp(`${storeName} account.*renews automatically`))).toBeVisible();
});

test("says when the next free conversion comes", async () => {
  const services = createFakeServices();
  services.api.spendQuota();

  await openPaywall({}, services);

  expect(screen.getByText("Next free conversion in 3 h 59 min")).toBeVisible();
});

test("buys the selected plan", async () => {
  const app = await openPaywall();
  await pressElement(/Monthly/, "radio");
  const buy = jest.spyOn(app.billing, "buy");

  await pressElement(/Buy Premium/);

  await waitForRoute(app, "Home");
  expect(buy.mock.calls).toEqual([["monthly"]]);
});

test("returns to the draft as premium after a purchase", async () => {
  const services = createFakeServices();
  services.api.spendQuota();
  services.photoPicker.photos = [{ width: 3000, height: 4000 }];
  await renderWithBilling({}, services);
  await pressElement("Import photos");
  await enterText("Title", "Lab results");
  await pressElement(/^Convert/);
  await screen.findByText("Yearly");

  await pressElement(/Buy Premium/);

  expect(await screen.findByText("Premium – unlimited")).toBeVisible();
  expect(screen.getByDisplayValue("Lab results")).toBeVisible();
});

test("stays open without a message after a cancelled purchase", async () => {
  await openPaywall({ behavior: "cancelled" });

  await pressElement(/Buy Premium/);

  await screen.findByRole("button", { name: /Buy Premium/, disabled: false });
  expect(screen.queryByRole("button", { name: "OK" })).toBeNull();
});

test("explains a failed purchase", async () => {
  await openPaywall({ behavior: "failed" });

  await pressElement(/Buy Premium/);

  expect(await screen.findByText("The purchase did not go through")).toBeOnTheScreen();
});

test("explains a pending purchase, and grants nothing yet", async () => {
  const { entitlementStore } = await openPaywall({ behavior: "pending" });

  await pressElement(/Buy Premium/);

  expect(await screen.findByText("Waiting for your payment")).toBeOnTheScreen();
  expect(entitlementStore.getState().isPremium).toBe(false);
});

test("closes when a pending purchase is approved", async () => {
  const app = await openPaywall({ behavior: "pending" });

  await app.setSwitches({ subscription: "active" });

  await waitForRoute(app, "Home");
});

test("closes after a restore", async () => {
  const app = await openPaywall({ subscription: "restorable" });

  await pressElement("Restore purchases");

  await waitForRoute(app, "Home");
});

test("closes without a purchase", async () => {
  const app = await openPaywall();

  await pressElement("Close");

  await waitForRoute(app, "Home");
});

test("gets the prices again after the store was unreachable", async () => {
  const { setSwitches } = await openPaywall({ behavior: "unreachable" });
  await setSwitches({ behavior: "completed" });

  await pressElement("Try again");

  expect(await screen.findByText("$4.99 a month")).toBeVisible();
});

test("offers a subscriber nothing to buy", async () => {
  await openPaywall({ subscription: "active" });

  expect(screen.getByText("You have Premium")).toBeVisible();
  expect(screen.queryByText("Buy Premium")).toBeNull();
});

test.each([
  ["Terms", "Check the result"],
  ["Privacy", "What the server keeps"],
])("opens %s", async (label, expectedHeading) => {
  await openPaywall();

  await pressElement(label);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeVisible();
});
