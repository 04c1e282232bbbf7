import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the services given to `App`, with the stores and the queue that are built on them. */
export function useServices() {
  return useContext(ServicesContext);
}
