import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

const MIN_RING_SIZE = 140;
const MAX_RING_SIZE = 320;
/** The ring takes `RING_HEIGHT_RATIO` of the height that the header and insets leave. */
const HEADER_HEIGHT = 160;
const RING_HEIGHT_RATIO = 0.45;
const SHORT_SCREEN_HEIGHT = 700;

/** `reservedHeight` is the height of content that only the calling view has. */
export function useRingSize(reservedHeight = 0): number {
  const { width, height } = useWindowDimensions();
  const fittingSize = Math.round((height - HEADER_HEIGHT - reservedHeight) * RING_HEIGHT_RATIO);
  const maxSize = Math.min(MAX_RING_SIZE, width - 2 * sizes.screenMargin);
  return Math.max(MIN_RING_SIZE, Math.min(maxSize, fittingSize));
}

/** A short screen shows the countdown between the controls, which leaves room for the guidance. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
