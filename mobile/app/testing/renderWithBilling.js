import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { act } from "@testing-library/react-native";
import { renderApp } from "./renderApp";

/** Renders the app with the fake Billing's `switches` set. The result also has `setSwitches`. */
export async function renderWithBilling(switches, services = createFakeServices()) {
  const app = await renderApp(services);
  const setSwitches = (changes) => act(async () => services.billing.switches.setState(changes));
  await setSwitches({ subscription: "none", behavior: "completed", ...switches });
  return { ...app, setSwitches };
}
