import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import useQuota from "../hooks/useQuota";
import useRestorePurchases from "../hooks/useRestorePurchases";
import { colors } from "../theme";
import { formatQuotaStatus } from "../utils/formatting";
import { STORE_NAME } from "../utils/plans";
import Icon from "./Icon";
import Row from "./Row";
import Section from "./Section";

export default function SubscriptionSection() {
  const navigation = useNavigation();
  const { billing, entitlementStore } = useServices();
  const { showAlert } = useFeedback();
  const quota = useQuota();
  const expiresAt = useStore(entitlementStore, (state) => state.expiresAt);
  const restore = useRestorePurchases();

  async function openManagement() {
    try {
      await billing.openManagement();
    } catch {
      showAlert({
        title: "Could not open the store",
        message: `You can change or cancel Premium under Subscriptions in your ${STORE_NAME} account.`,
      });
    }
  }

  return (
    <Section title="Subscription">
      {quota.isPremium ? (
        <Row
          icon="diamond-outline"
          label="Premium"
          description={
            expiresAt ? `Paid until ${format(expiresAt, "d MMM yyyy")}` : "Unlimited conversions"
          }
          value="Active"
        />
      ) : (
        <Row
          icon="diamond-outline"
          label="Free plan"
          description={formatQuotaStatus(quota)}
          value="Upgrade"
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      {/* Also for a free user, whose subscription may be on hold after a failed payment. */}
      <Row
        icon="card-outline"
        label="Manage subscription"
        role="link"
        onPress={openManagement}
        right={<Icon name="open-outline" size={18} color={colors.textSecondary} />}
      />
      <Row
        icon="refresh-outline"
        label="Restore purchases"
        onPress={restore.mutate}
        disabled={restore.isPending}
        right={restore.isPending && <ActivityIndicator color={colors.accent} aria-hidden />}
      />
    </Section>
  );
}
