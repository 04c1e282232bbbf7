import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import useIsForeground from "./useIsForeground";

/** Tells the queue whether the app is online and in the foreground. */
export default function useQueueConditions() {
  const { network, conversionQueue } = useServices();
  const { setConditions } = conversionQueue;
  const isForeground = useIsForeground();

  useEffect(() => {
    const unsubscribe = network.subscribe((isOnline) => setConditions({ isOnline }));
    return () => {
      unsubscribe();
      setConditions({ isOnline: false });
    };
  }, [network, setConditions]);

  useEffect(() => {
    setConditions({ isForeground });
  }, [isForeground, setConditions]);
}
