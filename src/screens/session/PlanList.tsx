import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RotationList } from './RotationList';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { getProgrammeDay } from '../../content/programme';
import type { IsoDate } from '../../domain/dates';
import { getDayIndex } from '../../domain/programme';
import { createProgrammePlan, type SessionPlan } from '../../domain/sessions';
import { useSettings } from '../../hooks/useRecords';
import { useTrainingText } from '../../hooks/useTrainingText';
import { colors } from '../../theme';

interface PlanListProps {
  date: IsoDate;
  onSelect: (plan: SessionPlan) => void;
}

/** The programme day of `date`, or day 1 before the start, and every rotation. */
export function PlanList({ date, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  const { formatPlanTitle, formatPlanSize } = useTrainingText();
  const { level, programmeStart } = useSettings();
  const plan = createProgrammePlan(getProgrammeDay(level, getDayIndex(programmeStart, date) ?? 1));
  return (
    <View>
      <Row
        label={t('body.segments.programme')}
        title={formatPlanTitle(plan)}
        subtitle={formatPlanSize(plan)}
        railColor={colors.train}
        onPress={() => onSelect(plan)}
      />
      <RotationList onSelect={onSelect} />
    </View>
  );
}

export function PlanListSheet({
  date,
  onSelect,
  onClose,
}: PlanListProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={t('session.changeSession')}>
      <PlanList date={date} onSelect={(plan) => sheet.closeThen(() => onSelect(plan))} />
    </Sheet>
  );
}
