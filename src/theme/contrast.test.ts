import { backdropColors, colors, monthCellColors } from './index';
import { getContrast, getLuminance, overlayWhite, parseHexColor } from '../../test/contrast';

const MIN_CONTRAST = 4.5;
const MAX_BACKDROP_LUMINANCE = 0.035;
const CARD_FILL_OPACITY = 0.05;

const ACCENT_NAMES = ['primary', 'train', 'eat', 'sit', 'reflect', 'warning', 'error'] as const;
const TEXT_NAMES = ['textPrimary', 'textSecondary', 'textTertiary', ...ACCENT_NAMES] as const;

const baseSurfaces = [
  colors.background,
  colors.sheetBackground,
  colors.toastBackground,
  ...Object.values(backdropColors),
].map(parseHexColor);
const surfaces = [
  ...baseSurfaces,
  ...baseSurfaces.map((color) => overlayWhite(color, CARD_FILL_OPACITY)),
];

test.each(TEXT_NAMES)('%s has a contrast of 4.5 on every surface and card', (name) => {
  const contrasts = surfaces.map((surface) => getContrast(parseHexColor(colors[name]), surface));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(ACCENT_NAMES)('the label of a filled %s button has a contrast of 4.5', (name) => {
  const contrast = getContrast(parseHexColor(colors.textOnAccent), parseHexColor(colors[name]));
  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(monthCellColors.slice(1))(
  'a day number on $fill has a contrast of 4.5',
  ({ fill, text }) => {
    expect(getContrast(parseHexColor(text), parseHexColor(fill))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  },
);

test('month cells get lighter with each task done', () => {
  const luminances = monthCellColors.slice(1).map(({ fill }) => getLuminance(parseHexColor(fill)));
  expect(luminances).toEqual([...luminances].sort((first, second) => first - second));
});

test.each(Object.entries(backdropColors))(
  'the %s backdrop colour is dark enough for text',
  (_name, color) => {
    expect(getLuminance(parseHexColor(color))).toBeLessThanOrEqual(MAX_BACKDROP_LUMINANCE);
  },
);
