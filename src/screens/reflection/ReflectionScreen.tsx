import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';

import { ReflectionEditor } from './ReflectionEditor';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { isFailedRead } from '../../domain/damage';
import { type IsoDate, toIsoMonth } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { useDateParam } from '../../hooks/useDateParam';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useLoadedDay, useRecords } from '../../hooks/useRecords';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

/** An editor opened on unread records would show empty fields and then replace the stored text. */
function ReflectionLoader({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { records } = useApp();
  const dayLabel = useDayLabel(date);
  const isLoaded = useLoadedDay(date);
  const hasReadFailed = useRecords(({ damage }) =>
    damage
      .filter(isFailedRead)
      .some(({ type, month }) => type === 'dayEntry' && month === toIsoMonth(date)),
  );
  if (isLoaded && !hasReadFailed) return <ReflectionEditor key={date} date={date} />;

  const retryAction = { label: t('common.retry'), onPress: () => void records.retryFailedReads() };
  return (
    <Screen
      accent={colors.reflect}
      header={<Header hasBackButton eyebrow={dayLabel} title={t('reflection.title')} />}
    >
      {hasReadFailed ? (
        <EmptyState icon={FileWarning} message={t('reflection.unreadable')} action={retryAction} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ReflectionScreen() {
  const date = useDateParam();
  return date ? <ReflectionLoader date={date} /> : <NotFoundScreen />;
}
