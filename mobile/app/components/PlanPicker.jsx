import { Pressable, Text, View } from "react-native";
import { playSelectionHaptic } from "../utils/haptics";
import { formatPlanPrice, getYearlySavingPercent, PLAN_LABELS } from "../utils/plans";
import CheckMark from "./CheckMark";
import styles from "./PlanPicker.styles";

export default function PlanPicker({ plans, selectedPlanId, onSelect, disabled }) {
  const savingPercent = getYearlySavingPercent(plans);

  function selectPlan(plan) {
    playSelectionHaptic();
    onSelect(plan.id);
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        return (
          <Pressable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => selectPlan(plan)}
            style={({ pressed }) => [
              styles.plan,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <CheckMark isChecked={isSelected} />
            <View style={styles.texts}>
              <Text style={styles.name}>{PLAN_LABELS[plan.id].name}</Text>
              <Text style={styles.price}>{formatPlanPrice(plan)}</Text>
            </View>
            {plan.id === "yearly" && savingPercent > 0 && (
              <View style={styles.badge}>
                <Text style={styles.badgeText}>Save {savingPercent}%</Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
