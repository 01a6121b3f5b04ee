import { useContentWidth } from './layout';
import { sizes, spacing } from '../../theme';

export const AXIS_WIDTH = 44;
export const PLOT_HEIGHT = 64;

/** The gridlines, as fractions of the axis maximum. */
export const TICK_FRACTIONS = [1, 0.5, 0];

/** The padding and border of a `Card`. */
const CARD_INSET = spacing.md + 1;
const MIN_WEEK_COUNT = 5;

/** A chart shows as many weeks as fit as touch targets. */
export function useChartLayout(): { plotWidth: number; weekCount: number } {
  const plotWidth = useContentWidth() - 2 * CARD_INSET - AXIS_WIDTH;
  const weekCount = Math.max(MIN_WEEK_COUNT, Math.floor(plotWidth / sizes.touchTarget));
  return { plotWidth, weekCount };
}
