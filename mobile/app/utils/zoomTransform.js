const MAX_SCALE = 6;

/** A transform scales content about the viewport's centre, then moves it by `x` and `y` points. */
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Scales by `factor` and keeps `focus`, a point in the viewport, over the same content. */
export function scaleTransform(transform, factor, focus, viewportSize) {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewportSize.width / 2;
  const focusY = focus.y - viewportSize.height / 2;
  return {
    scale,
    x: focusX + (transform.x - focusX) * ratio,
    y: focusY + (transform.y - focusY) * ratio,
  };
}

/** Limits the translation, so that no edge of the content moves further in than it must. */
export function clampTransform({ scale, x, y }, contentSize, viewportSize) {
  "worklet";
  const maxX = Math.max(0, (contentSize.width * scale - viewportSize.width) / 2);
  const maxY = Math.max(0, (contentSize.height * scale - viewportSize.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
