import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Text, View } from "react-native";
import { RENEWAL_TERMS } from "../docs/terms";
import useBuyPlan from "../hooks/useBuyPlan";
import usePlans from "../hooks/usePlans";
import useQuota from "../hooks/useQuota";
import useRestorePurchases from "../hooks/useRestorePurchases";
import { colors } from "../theme";
import { formatQuotaStatus } from "../utils/formatting";
import { formatPlanPrice } from "../utils/plans";
import Button from "./Button";
import Callout from "./Callout";
import Icon from "./Icon";
import LoadingView from "./LoadingView";
import PlanPicker from "./PlanPicker";
import PremiumBenefits from "./PremiumBenefits";
import styles from "./PremiumOffer.styles";
import ScreenBody from "./ScreenBody";
import ScreenFooter from "./ScreenFooter";

/** The body and footer of the Paywall for a free user. */
export default function PremiumOffer() {
  const navigation = useNavigation();
  const quota = useQuota();
  const { data: plans, isFetching, refetch } = usePlans();
  const purchase = useBuyPlan();
  const restore = useRestorePurchases();
  const [planId, setPlanId] = useState("yearly");
  const selectedPlan = plans?.find((plan) => plan.id === planId) ?? plans?.[0];

  return (
    <>
      <ScreenBody contentStyle={styles.body}>
        <View style={styles.quota}>
          <Icon name="time-outline" size={16} color={colors.textMuted} />
          <Text style={styles.quotaText}>{formatQuotaStatus(quota)}</Text>
        </View>
        <PremiumBenefits />
        {plans ? (
          <PlanPicker
            plans={plans}
            selectedPlanId={selectedPlan.id}
            onSelect={setPlanId}
            disabled={purchase.isPending}
          />
        ) : (
          <View style={styles.plansPlaceholder}>
            {isFetching ? (
              <LoadingView label="Getting prices…" />
            ) : (
              <Callout
                tone="error"
                title="Could not get the prices"
                message="Check your connection, and that this phone allows in-app purchases."
              />
            )}
          </View>
        )}
        <Text style={styles.terms}>{RENEWAL_TERMS}</Text>
      </ScreenBody>

      <ScreenFooter style={styles.footer}>
        {plans || isFetching ? (
          <Button
            label="Buy Premium"
            caption={selectedPlan && `${formatPlanPrice(selectedPlan)}, renews automatically`}
            onPress={() => purchase.mutate(selectedPlan.id)}
            isBusy={purchase.isPending}
            disabled={!selectedPlan || restore.isPending}
          />
        ) : (
          <Button label="Try again" onPress={refetch} />
        )}
        <View style={styles.links}>
          <Button
            variant="plain"
            label="Restore"
            aria-label="Restore purchases"
            onPress={restore.mutate}
            isBusy={restore.isPending}
            disabled={purchase.isPending}
          />
          <Button
            variant="plain"
            label="Terms"
            onPress={() => navigation.navigate("Legal", { document: "terms" })}
          />
          <Button
            variant="plain"
            label="Privacy"
            onPress={() => navigation.navigate("Legal", { document: "privacy" })}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
