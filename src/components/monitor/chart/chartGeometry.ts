export const CHART_HEIGHT = 128;
export const Y_AXIS_LABEL_WIDTH = 8;

/** The space that LineChart leaves around its plot, given Y_AXIS_LABEL_WIDTH and no x labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 18 + Y_AXIS_LABEL_WIDTH };

/** Below this width per day, a chart draws thin lines and marks. */
export const MIN_WIDE_DAY_WIDTH = 9;

export function getDayWidth(chartWidth: number, dayCount: number): number {
  return (chartWidth - PLOT_INSETS.left - PLOT_INSETS.right) / dayCount;
}
