import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "../theme";

const CELL_SIZE = 18;
const SHEET = { x: 74, y: 8, width: 4 * CELL_SIZE, height: 5 * CELL_SIZE, rx: 7 };

const RULES = [
  ...[1, 2, 3].map((column) => `M${SHEET.x + column * CELL_SIZE} ${SHEET.y}v${SHEET.height}`),
  ...[1, 2, 3, 4].map((row) => `M${SHEET.x} ${SHEET.y + row * CELL_SIZE}h${SHEET.width}`),
].join("");

function Sheet({ angle, opacity }) {
  return (
    <G transform={`rotate(${angle} 110 230)`}>
      <Rect {...SHEET} fill={colors.background} stroke={colors.background} strokeWidth={6} />
      <G opacity={opacity}>
        <Rect {...SHEET} fill={colors.paper} />
        <Path d={RULES} stroke={colors.paperRule} strokeWidth={1.5} />
      </G>
    </G>
  );
}

/** A fan of squared paper. */
export default function PremiumIllustration() {
  return (
    <Svg width={220} height={116} viewBox="0 0 220 116" aria-hidden>
      <Sheet angle={-16} opacity={0.4} />
      <Sheet angle={16} opacity={0.4} />
      <Sheet angle={0} opacity={1} />
      <Rect
        x={SHEET.x + 2 * CELL_SIZE}
        y={SHEET.y + 3 * CELL_SIZE}
        width={CELL_SIZE}
        height={CELL_SIZE}
        fill={colors.accent}
      />
    </Svg>
  );
}
