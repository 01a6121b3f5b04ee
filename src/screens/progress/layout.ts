import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

/** Seven columns cannot each be `sizes.touchTarget` wide on the smallest phones. */
export const MIN_COLUMN_WIDTH = 36;

/** Labels inside a grid or a chart have fixed room. Screen readers get the same facts in words. */
export const GRID_FONT_SCALE = 1.2;

/** The width between the screen margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * sizes.screenMargin;
}
