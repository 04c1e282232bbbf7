import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { getErrorMessage } from "../conversion/errorMessages";

function getStatusDetail({ status, errorCode }, { isOnline, backoffReason }) {
  const isOffline = !isOnline || backoffReason === "unreachable";
  if (status === "failed") return getErrorMessage(errorCode).title;
  if (status === "queued" && isOffline) return "Will convert when online";
  if (status === "queued" && backoffReason === "busy") return "The service is busy. Starting soon";
  if (status === "processing" && isOffline) return "Will finish when online";
  return null;
}

/** Returns why `document` failed or is waiting, or null if its status says it all. */
export default function useStatusDetail(document) {
  const { schedulerStore } = useServices().conversionQueue;
  return useStore(schedulerStore, (state) => getStatusDetail(document, state));
}
