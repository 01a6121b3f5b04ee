import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgrammeNode } from './ProgrammeNode';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { countDaysBetween, shiftDate } from '../../domain/dates';
import { PROGRAMME_DAY_COUNT } from '../../domain/programme';
import type { SessionPlan } from '../../domain/sessions';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useRecords';
import { spacing } from '../../theme';

const INITIAL_DAY_COUNT = 6;
const PAGE_DAY_COUNT = 7;

interface ProgrammeTimelineProps {
  onPreview: (plan: SessionPlan) => void;
  onChangeLevel: () => void;
}

export function ProgrammeTimeline({ onPreview, onChangeLevel }: ProgrammeTimelineProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { programmeStart } = useSettings();
  const [earlierDayCount, setEarlierDayCount] = useState(0);
  const [laterDayCount, setLaterDayCount] = useState(INITIAL_DAY_COUNT);

  // Offsets count days from `programmeStart`.
  const currentOffset = Math.max(0, countDaysBetween(programmeStart, today));
  const firstOffset = Math.max(0, currentOffset - earlierDayCount);
  const dates = Array.from({ length: currentOffset - firstOffset + laterDayCount }, (_, index) =>
    shiftDate(programmeStart, firstOffset + index),
  );

  return (
    <View style={firstOffset === 0 && styles.topInset}>
      {firstOffset > 0 && (
        <TextButton
          icon={ChevronUp}
          label={t('body.earlierDays')}
          onPress={() => setEarlierDayCount(earlierDayCount + PAGE_DAY_COUNT)}
        />
      )}
      {dates.map((date, index) => (
        <ProgrammeNode
          key={date}
          date={date}
          isFirst={index === 0}
          isLast={index === dates.length - 1}
          onPreview={onPreview}
        />
      ))}
      {laterDayCount < PROGRAMME_DAY_COUNT && (
        <TextButton
          icon={ChevronDown}
          label={t('body.laterDays')}
          onPress={() => setLaterDayCount(laterDayCount + PAGE_DAY_COUNT)}
        />
      )}
      <View style={styles.levelButton}>
        <Button variant="outline" label={t('body.changeLevel')} onPress={onChangeLevel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topInset: { paddingTop: spacing.sm },
  levelButton: { alignSelf: 'center', minWidth: 220, maxWidth: '100%', marginTop: spacing.sm },
});
