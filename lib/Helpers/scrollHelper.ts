// Room for a one-line label and a two-line error, at the default text size.
const LABEL_HEIGHT = 28;
const ERROR_HEIGHT = 52;

/** A vertical range of a scroll view's content. */
interface Bounds {
  top: number;
  height: number;
}

/**
 * Returns the nearest scroll offset that shows `input` with its label and its
 * error. When `viewport` is too short for both, it shows the error.
 */
export function getOffsetShowingInput(
  input: Bounds,
  viewport: Bounds,
  fontScale: number,
): number {
  const labelTop = input.top - LABEL_HEIGHT * fontScale;
  const errorBottom = input.top + input.height + ERROR_HEIGHT * fontScale;
  return Math.max(
    0,
    errorBottom - viewport.height,
    Math.min(viewport.top, labelTop),
  );
}
