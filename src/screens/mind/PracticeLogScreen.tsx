import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeLogList } from './PracticeLogList';
import { PracticeLogSheet } from './PracticeLogSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import { useDateParam } from '../../hooks/useDateParam';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useDayRecords, useLoadedDay } from '../../hooks/useRecords';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

function PracticeLogView({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(date);
  const isLoaded = useLoadedDay(date);
  const logs = useDayRecords('practiceLog', date);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      accent={colors.sit}
      header={<Header hasBackButton eyebrow={dayLabel} title={t('practices.title')} />}
      footer={<Button label={t('practices.addLog')} onPress={() => setIsAdding(true)} />}
      sheet={isAdding && <PracticeLogSheet date={date} onClose={() => setIsAdding(false)} />}
    >
      {!isLoaded && <LoadingState />}
      {isLoaded && logs.length === 0 && (
        <EmptyState icon={CircleDot} message={t('practices.empty')} />
      )}
      <PracticeLogList logs={logs} />
    </Screen>
  );
}

export function PracticeLogScreen() {
  const date = useDateParam();
  return date ? <PracticeLogView date={date} /> : <NotFoundScreen />;
}
