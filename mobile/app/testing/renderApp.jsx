import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { useNavigation } from "@react-navigation/native";
import { act, render, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import App from "../App";
import { useServices } from "../context/ServicesContext";

function ContextProbe({ onRender }) {
  const services = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    onRender({ ...services, navigation });
  });
  return null;
}

/**
 * Renders the whole app on `services` and waits for Home. Resolves to the value of `useServices`,
 * with `navigation`, the container's ref, and `navigate(name, params)`.
 */
export async function renderApp(services = createFakeServices()) {
  let app = null;
  render(
    <App services={services}>
      <ContextProbe onRender={(context) => (app = context)} />
    </App>,
  );
  await waitFor(() => expect(app?.navigation.isReady()).toBe(true));
  // Lets the first quota request and the list's first layout finish.
  await act(async () => {});
  return {
    ...app,
    navigate: (name, params) => act(async () => app.navigation.navigate(name, params)),
  };
}
