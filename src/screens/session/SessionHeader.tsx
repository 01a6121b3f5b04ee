import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import type { IconButtonProps } from '../../components/IconButton';
import type { IsoDate } from '../../domain/dates';
import type { SessionPlan, SessionStatus } from '../../domain/sessions';
import { useToday } from '../../hooks/useClock';
import { useDayLabel } from '../../hooks/useDayLabel';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';

interface SessionHeaderProps {
  date: IsoDate;
  plan: SessionPlan;
  status: SessionStatus;
  action?: IconButtonProps;
}

export function SessionHeader({ date, plan, status, action }: SessionHeaderProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const dayLabel = useDayLabel(date);
  const isToday = date === useToday();
  const { dayIndex, name } = plan;
  const origin = dayIndex === null ? t('session.rotation') : t('body.day', { dayIndex });
  return (
    <Header
      hasBackButton
      eyebrow={joinDetails(origin, t(`session.statuses.${status}`))}
      title={name[language]}
      subtitle={isToday ? undefined : dayLabel}
      action={action}
    />
  );
}
