import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "../theme";

const GRID_LINES = "M62 66h96M62 86h96M62 106h96M62 126h96M62 146h96M94 46v120M126 46v120";
const CELL_TEXTS =
  "M69 76h16M101 76h12M139 76h12M69 96h12M101 96h17M136 96h15M69 116h18M101 116h10" +
  "M69 136h14M101 136h15M141 136h10M69 156h17M101 156h11M135 156h16";
const BOLD_TEXTS = "M69 56h18M101 56h14M135 56h16M136 116h15";
const VIEWFINDER_CORNERS =
  "M22 42V26q0-14 14-14h16M168 12h16q14 0 14 14v16M198 170v16q0 14-14 14h-16M52 200H36q-14 0-14-14v-16";

/** A sheet of squared paper with one amber cell, inside a viewfinder. */
export default function EmptyLibraryIllustration({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -4 220 220" fill="none">
      <G transform="rotate(-5 110 106)" strokeLinecap="round">
        <Rect x={50} y={30} width={120} height={152} rx={8} fill={colors.text} />
        <Rect x={62} y={46} width={96} height={120} rx={2} stroke={colors.textMuted} />
        <Path d={GRID_LINES} stroke={colors.textMuted} />
        <Rect x={126} y={106} width={32} height={20} fill={colors.accent} />
        <Path d={CELL_TEXTS} stroke={colors.textMuted} strokeWidth={3} />
        <Path d={BOLD_TEXTS} stroke={colors.onAccent} strokeWidth={3.5} />
      </G>
      <Path d={VIEWFINDER_CORNERS} stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
