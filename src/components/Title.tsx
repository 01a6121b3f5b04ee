import { useWindowDimensions } from 'react-native';

import { sizes, typography } from '../theme';
import { Text } from './Text';

/** An upper bound for the mean advance of an uppercase title glyph, tracking included. */
const GLYPH_WIDTH = 19.5;
const MAX_FONT_SCALE = 1.2;

interface TitleProps {
  text: string;
  /** The space between the title and each edge of the screen. */
  horizontalInset: number;
}

/** Shrinks until its longest word fits one line, because German compounds must not break. */
export function Title({ text, horizontalInset }: TitleProps) {
  const { width } = useWindowDimensions();
  const availableWidth = Math.min(width, sizes.maxContentWidth) - 2 * horizontalInset;
  const maxWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  const fittingScale = availableWidth / (maxWordLength * GLYPH_WIDTH);
  const scale = Math.min(1, Math.max(0.6, fittingScale));
  const { fontSize, lineHeight, letterSpacing } = typography.title;

  return (
    <Text
      role="heading"
      variant="title"
      isCentered
      numberOfLines={4}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, Math.max(1, fittingScale))}
      style={{
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        letterSpacing: letterSpacing * scale,
      }}
    >
      {text}
    </Text>
  );
}
