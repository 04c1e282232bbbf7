import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import useIsForeground from "./useIsForeground";

/** Tells the queue whether the app is online and in the foreground. */
export default function useQueueConditions() {
  const { network, conversionQueue } = useServices();
  const { setConditions } = conversionQueue;
  const isForeground = useIsForeground();

  useEffect(
    () => network.subscribe((isOnline) => setConditions({ isOnline })),
    [network, setConditions],
  );

  useEffect(() => {
    setConditions({ isForeground });
    return () => setConditions({ isForeground: false });
  }, [isForeground, setConditions]);
}
