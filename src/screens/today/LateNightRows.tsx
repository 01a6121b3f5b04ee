import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import type { IsoDate } from '../../domain/dates';
import { useDaySession } from '../../hooks/useDaySession';
import { useIsTaskDone, useLoadedDay } from '../../hooks/useRecords';
import { colors } from '../../theme';

/** What is left of `yesterday`, for a user whose evening has outlasted its date. */
export function LateNightRows({ yesterday }: { yesterday: IsoDate }) {
  const { t } = useTranslation();
  const isLoaded = useLoadedDay(yesterday);
  const { status } = useDaySession(yesterday);
  const hasReflection = useIsTaskDone('reflect', yesterday);
  if (!isLoaded) return null;

  return (
    <>
      {status === 'in_progress' && (
        <Row
          title={t('today.continueYesterday')}
          railColor={colors.train}
          onPress={() => router.navigate(`/session/${yesterday}`)}
        />
      )}
      {!hasReflection && (
        <Row
          title={t('today.reflectOnYesterday')}
          railColor={colors.reflect}
          onPress={() => router.navigate(`/reflection/${yesterday}`)}
        />
      )}
    </>
  );
}
