import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Bar, BarChart } from './BarChart';
import type { WeekTotals } from '../../domain/progress';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

export function WeeklyCharts({ totals }: { totals: readonly WeekTotals[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const firstDate = totals[0]?.week.start;
  // A selection belongs to the weeks it was made in. Other weeks start with their last selected.
  const [selection, setSelection] = useState({ firstDate, index: totals.length - 1 });
  const selectedIndex = selection.firstDate === firstDate ? selection.index : totals.length - 1;
  const selectIndex = (index: number) => setSelection({ firstDate, index });
  // Bodyweight training has no volume, so such weeks alone are plotted by their set count.
  const isBodyweightOnly =
    totals.some(({ setCount }) => setCount > 0) && totals.every(({ volumeKg }) => volumeKg === 0);

  const trainingBars = totals.map(({ week, volumeKg, setCount }): Bar => {
    const setText = t('progress.training.setCount', { count: setCount });
    const volumeText = t('progress.training.volume', {
      volume: formatNumber(Math.round(volumeKg)),
    });
    const isWithoutLoad = setCount > 0 && volumeKg === 0;
    return {
      week,
      value: isBodyweightOnly ? setCount : volumeKg,
      hasRecords: setCount > 0,
      valueText: isWithoutLoad ? setText : volumeText,
      detailText: isWithoutLoad ? t('progress.training.withoutLoad') : setText,
    };
  });
  const practiceBars = totals.map(({ week, practiceMinutes, practiceCount }): Bar => ({
    week,
    value: practiceMinutes,
    hasRecords: practiceCount > 0,
    valueText: t('common.minutes', { count: practiceMinutes }),
    detailText: t('progress.practice.count', { count: practiceCount }),
  }));

  return (
    <View style={styles.charts}>
      <BarChart
        title={t('progress.training.title')}
        unit={t(isBodyweightOnly ? 'progress.training.setUnit' : 'progress.training.volumeUnit')}
        emptyMessage={t('progress.training.empty')}
        color={colors.train}
        bars={trainingBars}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      <BarChart
        title={t('progress.practice.title')}
        unit={t('progress.practice.unit')}
        emptyMessage={t('progress.practice.empty')}
        color={colors.sit}
        bars={practiceBars}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: spacing.sm + spacing.xs, marginTop: spacing.sm + spacing.xs },
});
