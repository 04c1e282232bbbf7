import { useCallback, useState } from "react";

/** The window moves in steps of this many points, so most scroll events render nothing. */
const STEP = 88;
/** Points mounted beyond each edge of the viewport. More shows less blank space in a fling. */
const OVERSCAN = 220;

/** Returns `[{start, end}, onScroll]`: the span of a ScrollView's `axis` that must be mounted. */
export default function useScrollWindow(axis, viewportLength) {
  const [offset, setOffset] = useState(0);
  const onScroll = useCallback(
    ({ nativeEvent }) => setOffset(Math.round(nativeEvent.contentOffset[axis] / STEP) * STEP),
    [axis],
  );
  return [{ start: offset - OVERSCAN, end: offset + viewportLength + OVERSCAN }, onScroll];
}
