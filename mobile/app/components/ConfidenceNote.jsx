import { listFlaggedPositions } from "@quadrille/workbook";
import { useMemo } from "react";
import { formatCount } from "../utils/formatting";
import Callout from "./Callout";

/** Counts the flagged cells of a workbook. Renders nothing when there are none. */
export default function ConfidenceNote({ workbook, onPress, style }) {
  const flaggedCount = useMemo(() => listFlaggedPositions(workbook).length, [workbook]);
  if (flaggedCount === 0) return null;
  return (
    <Callout
      icon="eye-outline"
      title={`Check ${formatCount(flaggedCount, "highlighted cell")}`}
      onPress={onPress}
      style={style}
    />
  );
}
