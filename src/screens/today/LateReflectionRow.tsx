import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { type IsoDate, LATE_NIGHT_END_HOUR, toIsoMonth } from '../../domain/dates';
import { useHour } from '../../hooks/useClock';
import { useIsTaskDone, useLoadedMonths } from '../../hooks/useRecords';
import { colors } from '../../theme';

/** Offered in the small hours, when the user's evening has outlasted its date. */
export function LateReflectionRow({ yesterday }: { yesterday: IsoDate }) {
  const { t } = useTranslation();
  const isLateNight = useHour() < LATE_NIGHT_END_HOUR;
  const isLoaded = useLoadedMonths(isLateNight ? [toIsoMonth(yesterday)] : []);
  const isDone = useIsTaskDone('reflect', yesterday);
  if (!isLateNight || !isLoaded || isDone) return null;
  return (
    <Row
      title={t('today.reflectOnYesterday')}
      railColor={colors.reflect}
      onPress={() => router.navigate(`/reflection/${yesterday}`)}
    />
  );
}
