import { useNavigation, usePreventRemove } from "@react-navigation/native";
import useFeedback from "./useFeedback";

/**
 * Asks before the screen closes with unsaved text. Returns `confirmDiscard`, which asks the same
 * question for other ways to lose the text and resolves to true if that may go ahead.
 */
export default function useDiscardGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  async function confirmDiscard() {
    if (!hasUnsavedText) return true;
    return requestConfirmation({
      title: "Discard your change?",
      message: "The cell keeps its previous value.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return confirmDiscard;
}
