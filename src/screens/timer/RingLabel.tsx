import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { colors, fonts, spacing } from '../../theme';

/** The text must stay inside the disc, whose size does not follow the font scale. */
const MAX_FONT_SCALE = 1.1;
const SMALL_RING_SIZE = 220;
const FONT_SIZE_RATIOS = { cue: 0.077, figure: 0.18 };

interface RingLabelProps {
  ringSize: number;
  variant: keyof typeof FONT_SIZE_RATIOS;
  text: string;
  detail?: string;
}

export function RingLabel({ ringSize, variant, text, detail }: RingLabelProps) {
  const fontSize = Math.round(ringSize * FONT_SIZE_RATIOS[variant]);
  return (
    <>
      <Text
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles[variant], { fontSize, lineHeight: Math.round(fontSize * 1.22) }]}
      >
        {text}
      </Text>
      {detail && (
        <Text
          variant={ringSize < SMALL_RING_SIZE ? 'caption' : 'body'}
          isCentered
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cue: { fontFamily: fonts.medium },
  figure: { fontFamily: fonts.light },
  detail: { marginTop: spacing.xs, fontVariant: ['tabular-nums'] },
});
