import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import useIsForeground from "./useIsForeground";

/** Retries failed record writes when the user leaves the app, or returns from freeing up space. */
export default function useWriteRetry() {
  const { retryFailedWrites } = useServices().documentStore.getState();
  const isForeground = useIsForeground();

  useEffect(() => {
    retryFailedWrites();
  }, [isForeground, retryFailedWrites]);
}
