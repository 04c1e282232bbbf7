import { colors } from "../theme";
import Icon from "./Icon";

export default function CheckMark({ isChecked }) {
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color={colors.accent} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={colors.textSecondary} />
  );
}
