import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { Tick } from '../../components/Tick';
import { chooseMetric, getTopValue } from '../../domain/exerciseHistory';
import { isItemComplete, type SessionItem } from '../../domain/sessionItems';
import type { SetLog } from '../../domain/sessions';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails, joinLabel } from '../../i18n/formatters';
import { addOpacity, colors } from '../../theme';

interface ItemRowProps {
  name: string;
  item: SessionItem;
  lastTimeSets: readonly SetLog[];
  onPress: () => void;
}

export function ItemRow({ name, item, lastTimeSets, onPress }: ItemRowProps) {
  const { t } = useTranslation();
  const { formatMetric, formatSet, formatTarget } = useTrainingText();
  const { target, setLogs } = item;
  const isComplete = isItemComplete(item);

  function getSubtitle(): string {
    if (isComplete) return joinDetails(...setLogs.map(formatSet));
    if (setLogs.length > 0) {
      return t('session.setProgress', { logged: setLogs.length, total: target.sets });
    }
    if (lastTimeSets.length === 0) return formatTarget(target);
    const metric = chooseMetric(lastTimeSets);
    const value = formatMetric(getTopValue(lastTimeSets, metric), metric);
    return joinDetails(formatTarget(target), t('session.lastTime', { value }));
  }

  const subtitle = getSubtitle();
  return (
    <Row
      aria-label={joinLabel(name, subtitle, isComplete && t('common.done'))}
      title={name}
      subtitle={subtitle}
      railColor={isComplete ? colors.train : addOpacity(colors.train, 0.45)}
      trailing={isComplete ? <Tick isChecked color={colors.train} /> : undefined}
      onPress={onPress}
    />
  );
}
