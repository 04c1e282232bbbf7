import { useEffect, useState } from "react";
import ButtonRow from "./ButtonRow";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Buttons that ignore taps just after they appear, so that the second tap of a double tap cannot
 * confirm what the user has not seen.
 */
export default function DelayedButtonRow({ buttons, style }) {
  const [pointerEvents, setPointerEvents] = useState("none");

  useEffect(() => {
    const timer = setTimeout(() => setPointerEvents("auto"), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <ButtonRow buttons={buttons} style={[style, { pointerEvents }]} />;
}
