import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../theme';

/** The share of `size` that the disc covers. Its halo fills the rest. */
export const DISC_RATIO = 0.7;

/** Pairs of radial offset and opacity. The centre stays dark, so text on it keeps its contrast. */
const DISC_STOPS = [
  [0.4, 0],
  [0.6, 0.06],
  [0.76, 0.17],
  [0.89, 0.35],
  [0.97, 0.55],
  [1, 0.7],
] as const;
const HALO_STOPS = [
  [DISC_RATIO - 0.01, 0],
  [DISC_RATIO, 0.34],
  [0.75, 0.19],
  [0.82, 0.08],
  [0.91, 0.02],
  [1, 0],
] as const;

function renderStops(stops: typeof DISC_STOPS | typeof HALO_STOPS) {
  return stops.map(([offset, opacity]) => (
    <Stop key={offset} offset={offset} stopColor={colors.sit} stopOpacity={opacity} />
  ));
}

/** A disc that glows inwards and outwards from its rim. */
export function Orb({ size }: { size: number }) {
  const discId = useId();
  const haloId = useId();
  const center = { cx: size / 2, cy: size / 2 };
  const discRadius = (size / 2) * DISC_RATIO;

  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={discId}>{renderStops(DISC_STOPS)}</RadialGradient>
        <RadialGradient id={haloId}>{renderStops(HALO_STOPS)}</RadialGradient>
      </Defs>
      <Circle {...center} r={size / 2} fill={`url(#${haloId})`} />
      <Circle {...center} r={discRadius} fill={colors.background} fillOpacity={0.45} />
      <Circle
        {...center}
        r={discRadius}
        fill={`url(#${discId})`}
        stroke={colors.sit}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
