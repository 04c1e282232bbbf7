import { playSelectionHaptic } from "../utils/haptics";
import CheckMark from "./CheckMark";
import Row from "./Row";

export default function RadioRow({ isSelected, onSelect, ...rowProps }) {
  function handlePress() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      right={<CheckMark isChecked={isSelected} />}
    />
  );
}
