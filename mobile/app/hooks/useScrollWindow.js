import { useCallback, useState } from "react";

/** The window moves in steps of this many points, so most scroll events render nothing. */
const STEP_LENGTH = 88;
/** Points mounted beyond each edge of the viewport. More shows less blank space in a fling. */
const OVERSCAN_LENGTH = 220;

/** Returns `[{start, end}, onScroll]`: the span of a ScrollView's `axis` that must be mounted. */
export default function useScrollWindow(axis, viewportLength) {
  const [offset, setOffset] = useState(0);
  const onScroll = useCallback(
    ({ nativeEvent }) =>
      setOffset(Math.round(nativeEvent.contentOffset[axis] / STEP_LENGTH) * STEP_LENGTH),
    [axis],
  );
  return [
    { start: offset - OVERSCAN_LENGTH, end: offset + viewportLength + OVERSCAN_LENGTH },
    onScroll,
  ];
}
