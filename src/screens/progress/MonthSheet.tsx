import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup, ChipWrap } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { groupBy } from '../../domain/collections';
import type { IsoMonth } from '../../domain/dates';
import { getMonthStart, listMonths, type Period } from '../../domain/periods';
import { useFormatter } from '../../i18n/useFormatter';
import { colors } from '../../theme';

interface MonthSheetProps {
  history: Period;
  shownMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
}

/** Reaches any month of `history` in two taps. */
export function MonthSheet({ history, shownMonth, onSelect, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const sheet = useSheet(onClose);
  const [year, setYear] = useState(shownMonth.slice(0, 4));
  const monthsByYear = groupBy(listMonths(history), (month) => month.slice(0, 4));

  function selectMonth(month: IsoMonth) {
    onSelect(month);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={t('progress.chooseMonth')}>
      <ChipGroup
        label={t('progress.year')}
        options={[...monthsByYear.keys()]}
        value={year}
        getLabel={String}
        onChange={setYear}
      />
      <View style={styles.separator} />
      <ChipWrap role="radiogroup" aria-label={t('progress.month.name')}>
        {monthsByYear.get(year)?.map((month) => (
          <View key={month} style={styles.month}>
            <Chip
              role="radio"
              label={formatDate(getMonthStart(month), 'month')}
              accessibilityLabel={formatDate(getMonthStart(month), 'monthYear')}
              isSelected={month === shownMonth}
              onPress={() => selectMonth(month)}
            />
          </View>
        ))}
      </ChipWrap>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  month: { minWidth: '31%', flexGrow: 1 },
});
