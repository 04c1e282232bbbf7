import { useEffect, useState } from "react";

/** Returns true once the component has been mounted for `durationMs`. */
export default function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return hasElapsed;
}
