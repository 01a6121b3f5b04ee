import { colors } from '.';

/** The side of the square coordinate system of `BRAND_MARK_SHAPES`. */
export const BRAND_MARK_SIZE = 128;

export interface BrandMarkShape {
  /** SVG path data. */
  path: string;
  color: string;
  /** Null for a filled shape. Strokes have round caps. */
  strokeWidth: number | null;
}

/** A rising sun inside four arcs, one for each task. Also the source of the app icons. */
export const BRAND_MARK_SHAPES: readonly BrandMarkShape[] = [
  { path: 'M28.7 15.5A60 60 0 0 1 99.3 15.5', color: colors.train, strokeWidth: 5 },
  { path: 'M112.5 28.7A60 60 0 0 1 112.5 99.3', color: colors.eat, strokeWidth: 5 },
  { path: 'M99.3 112.5A60 60 0 0 1 28.7 112.5', color: colors.sit, strokeWidth: 5 },
  { path: 'M15.5 99.3A60 60 0 0 1 15.5 28.7', color: colors.reflect, strokeWidth: 5 },
  { path: 'M37 73a27 27 0 0 1 54 0z', color: colors.primary, strokeWidth: null },
  { path: 'M30 82h68M45 92h38', color: colors.primary, strokeWidth: 4 },
];
