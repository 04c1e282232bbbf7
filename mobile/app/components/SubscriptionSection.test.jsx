import { screen } from "@testing-library/react-native";
import { renderWithBilling } from "../testing/renderWithBilling";
import { pressElement } from "../testing/userActions";

async function openSettings(switches) {
  const app = await renderWithBilling(switches);
  await app.navigate("Settings");
  return app;
}

beforeEach(() => jest.useFakeTimers());

test("shows a free user's status", async () => {
  await openSettings();

  expect(screen.getByRole("button", { name: /Free plan/ })).toBeVisible();
});

test("shows until when a subscription is paid", async () => {
  await openSettings({ subscription: "active" });

  expect(screen.getByText(/^Paid until \d+ \w+ \d{4}$/)).toBeVisible();
});

test("opens the store to manage the subscription", async () => {
  const { billing } = await openSettings({ subscription: "active" });
  const openManagement = jest.spyOn(billing, "openManagement").mockResolvedValue();

  await pressElement("Manage subscription", "link");

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test.each([
  ["finds a subscription", { subscription: "restorable" }, "Premium restored"],
  ["finds none", {}, "No subscription found"],
  ["cannot reach the store", { behavior: "unreachable" }, "Restore did not finish"],
])("says so when Restore %s", async (_, switches, expectedText) => {
  await openSettings(switches);

  await pressElement("Restore purchases");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
