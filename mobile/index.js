import { registerRootComponent } from "expo";
import App from "./app/App";
import { createServices } from "./app/services/createServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built.");

const services = createServices({ apiUrl });

registerRootComponent(() => <App services={services} />);
