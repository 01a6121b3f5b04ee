import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GRID_FONT_SCALE } from './layout';
import { Text } from '../../components/Text';
import { colors, monthCellColors, spacing } from '../../theme';

export function MonthLegend() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('progress.legend.description')} style={styles.legend}>
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {t('progress.legend.none')}
      </Text>
      {monthCellColors.map(({ fill }) => (
        <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
      ))}
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {t('progress.legend.all')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingTop: spacing.xs,
  },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.cardStroke,
  },
});
