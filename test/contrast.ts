export type Rgb = readonly number[];

/** Parses `#RRGGBB` into channels from 0 to 255. */
export function parseHexColor(hexColor: string): Rgb {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

export function overlayWhite(color: Rgb, opacity: number): Rgb {
  return color.map((channel) => channel + (255 - channel) * opacity);
}

/** WCAG 2 relative luminance. */
export function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrast(first: Rgb, second: Rgb): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
