import { Text, View } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./StatusChip.styles";

const NEUTRAL = { color: colors.textMuted, backgroundColor: colors.control };
const RUNNING = { color: colors.accent, backgroundColor: colors.accentTint };

const CHIPS = {
  draft: { label: "Draft", icon: "create-outline", ...NEUTRAL },
  queued: { label: "Queued", icon: "time-outline", ...NEUTRAL },
  uploading: { label: "Uploading", icon: "arrow-up", ...RUNNING },
  processing: { label: "Processing", icon: "sync", ...RUNNING },
  done: {
    label: "Done",
    icon: "checkmark",
    color: colors.success,
    backgroundColor: colors.successTint,
  },
  failed: {
    label: "Failed",
    icon: "alert-circle-outline",
    color: colors.error,
    backgroundColor: colors.errorTint,
  },
  cancelled: { label: "Cancelled", icon: "close", ...NEUTRAL },
};

export default function StatusChip({ status }) {
  const { label, icon, color, backgroundColor } = CHIPS[status];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} size={13} color={color} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}
