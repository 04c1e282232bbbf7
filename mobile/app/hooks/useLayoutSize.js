import { useCallback, useState } from "react";

/** Returns `[size, onLayout]`. `size` is null until the view that gets `onLayout` is measured. */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
    [],
  );
  return [size, onLayout];
}
