import { useServices } from "../context/ServicesContext";

/** Returns the actions of the feedback store. They keep their identity between renders. */
export default function useFeedback() {
  const { showNotice, showAlert, showSaveError, requestConfirmation, setProgress } =
    useServices().feedbackStore.getState();
  return { showNotice, showAlert, showSaveError, requestConfirmation, setProgress };
}
