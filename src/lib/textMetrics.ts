const LINE_HEIGHT_RATIO = 1.36;

/** Points added per unit of font scale, as in iOS Dynamic Type, where every style grows equally. */
const MAX_GROWTH_PER_SCALE = 14;

type TextMetrics = { fontSize: number; lineHeight: number };

/**
 * Returns the style values that the system multiplies by `fontScale`. The rendered size follows
 * `fontScale` up to `maxScale`, but headings gain points instead of multiplying, so words still fit.
 */
export function getTextMetrics(
  baseSize: number,
  fontScale: number,
  maxScale = Infinity,
): TextMetrics {
  const growth = (Math.min(fontScale, maxScale) - 1) * Math.min(baseSize, MAX_GROWTH_PER_SCALE);
  const fontSize = (baseSize + growth) / fontScale;
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}
