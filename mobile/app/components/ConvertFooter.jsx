import { useNavigation } from "@react-navigation/native";
import { ErrorCode } from "@quadrille/api-contract";
import { useServices } from "../context/ServicesContext";
import { getErrorMessage } from "../conversion/errorMessages";
import useFeedback from "../hooks/useFeedback";
import useQuota from "../hooks/useQuota";
import { formatQuotaStatus } from "../utils/formatting";
import { playImpactHaptic } from "../utils/haptics";
import Button from "./Button";
import ScreenFooter from "./ScreenFooter";
import UpgradeBanner from "./UpgradeBanner";

const PAGE_LIMIT_MESSAGE = getErrorMessage(ErrorCode.FREE_PAGE_LIMIT);

function formatCost(quota, canConvert) {
  if (quota.isPremium) return "Premium – unlimited";
  return canConvert ? "Uses your free conversion" : formatQuotaStatus(quota);
}

/** Batch review's Convert button, with its cost and the reason if it is blocked. */
export default function ConvertFooter({ draft }) {
  const navigation = useNavigation();
  const { conversionQueue } = useServices();
  const { requestConfirmation } = useFeedback();
  const quota = useQuota();
  const exceedsPageLimit = draft.pageCount > quota.pageLimit;
  // A reopened document keeps its batchId if that batch took the free slot.
  const canConvert = quota.canConvert || draft.batchId !== null;

  async function convertDraft() {
    if (exceedsPageLimit) {
      const shouldUpgrade = await requestConfirmation({
        ...PAGE_LIMIT_MESSAGE,
        cancelLabel: "Edit pages",
        confirmLabel: "Upgrade",
      });
      if (shouldUpgrade) navigation.navigate("Paywall");
    } else if (!canConvert) {
      navigation.navigate("Paywall");
    } else {
      playImpactHaptic();
      const documentIds = await conversionQueue.convert(draft.id);
      if (documentIds.length > 0) navigation.replace("Progress", { documentIds });
    }
  }

  return (
    <ScreenFooter>
      {exceedsPageLimit && (
        <UpgradeBanner icon="lock-closed-outline" text={PAGE_LIMIT_MESSAGE.title} />
      )}
      <Button
        label="Convert"
        caption={formatCost(quota, canConvert)}
        variant={exceedsPageLimit ? "secondary" : "primary"}
        onPress={convertDraft}
      />
    </ScreenFooter>
  );
}
