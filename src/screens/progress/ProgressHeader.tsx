import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useContentWidth } from './layout';
import type { PeriodNavigation } from './usePeriodNavigation';
import { Header } from '../../components/Header';
import { type IsoDate, isSameYear, toIsoMonth } from '../../domain/dates';
import type { Period } from '../../domain/periods';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { sizes } from '../../theme';

/** The mean advance of a title glyph in a date range. */
const TITLE_GLYPH_WIDTH = 15;

/** Abbreviates the month where the title would wrap, which would move the arrows while paging. */
function useWeekTitle({ start, end }: Period): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const maxLength = (useContentWidth() - sizes.touchTarget) / TITLE_GLYPH_WIDTH;

  const formatNumericDate = (date: IsoDate) =>
    t('progress.numericDate', { day: Number(date.slice(8)), month: Number(date.slice(5, 7)) });
  const isWithinMonth = toIsoMonth(start) === toIsoMonth(end);
  const startText = isWithinMonth
    ? t('progress.dayOfMonth', { day: Number(start.slice(8)) })
    : formatDate(start, 'dayMonthShort');
  const shortTitle = `${startText} – ${formatDate(end, 'dayMonthShort')}`;
  const longTitle = `${startText} – ${formatDate(end, 'dayMonth')}`;
  if (isWithinMonth && longTitle.length <= maxLength) return longTitle;
  if (shortTitle.length <= maxLength) return shortTitle;
  return `${formatNumericDate(start)} – ${formatNumericDate(end)}`;
}

interface ProgressHeaderProps {
  navigation: PeriodNavigation;
  onChooseMonth: () => void;
}

export function ProgressHeader({ navigation, onChooseMonth }: ProgressHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { unit, period, history } = navigation;
  const weekTitle = useWeekTitle(period);
  const years = new Set([period.start.slice(0, 4), period.end.slice(0, 4)]);
  const needsYear = unit === 'week' && !isSameYear(period.start, history.end);
  const hasEarlierMonth = toIsoMonth(history.start) < toIsoMonth(history.end);
  const monthAction = {
    icon: CalendarSearch,
    label: t('progress.chooseMonth'),
    onPress: onChooseMonth,
  };

  return (
    <Header
      eyebrow={joinDetails(t('common.tabs.progress'), needsYear && [...years].join('/'))}
      title={unit === 'week' ? weekTitle : formatDate(period.start, 'monthYear')}
      leadingAction={hasEarlierMonth ? monthAction : undefined}
      action={{
        icon: Settings,
        label: t('progress.settings'),
        onPress: () => router.navigate('/settings'),
      }}
      stepper={{
        previous: {
          label: t(`progress.${unit}.previous`),
          onPress: navigation.showPrevious,
          isDisabled: !navigation.hasPrevious,
        },
        next: {
          label: t(`progress.${unit}.next`),
          onPress: navigation.showNext,
          isDisabled: !navigation.hasNext,
        },
      }}
    />
  );
}
