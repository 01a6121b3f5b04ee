import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSheet } from './MonthSheet';
import { PeriodOverview } from './PeriodOverview';
import { ProgressHeader } from './ProgressHeader';
import { usePeriodNavigation } from './usePeriodNavigation';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TextButton } from '../../components/TextButton';
import { toIsoMonth } from '../../domain/dates';
import { clampDate, getMonthStart, PERIOD_UNITS } from '../../domain/periods';
import { colors } from '../../theme';

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = usePeriodNavigation();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { unit, period, history } = navigation;

  const footer = navigation.hasNext && (
    <TextButton
      icon={CornerUpRight}
      label={t('today.backToToday')}
      color={colors.primary}
      onPress={() => navigation.showDate(history.end)}
    />
  );
  const sheet = isChoosingMonth && (
    <MonthSheet
      history={history}
      shownMonth={toIsoMonth(clampDate(period.end, history))}
      onSelect={(month) => navigation.showDate(getMonthStart(month))}
      onClose={() => setIsChoosingMonth(false)}
    />
  );

  return (
    <Screen
      header={
        <ProgressHeader navigation={navigation} onChooseMonth={() => setIsChoosingMonth(true)} />
      }
      footer={footer}
      sheet={sheet}
    >
      <Segments
        options={PERIOD_UNITS}
        value={unit}
        getLabel={(option) => t(`progress.${option}.name`)}
        onChange={navigation.changeUnit}
      />
      <PeriodOverview navigation={navigation} />
    </Screen>
  );
}
