import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { goBack } from '../../components/Header';
import { SaveError } from '../../components/InlineError';
import type { IsoDate } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { useIsReadingDone } from '../../hooks/useDayEntry';
import { useSave } from '../../hooks/useSave';
import { updateDayEntry } from '../../store/dayEntries';

export function MarkReadButton({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const isRead = useIsReadingDone(date);

  function toggleRead() {
    save.run(
      () => updateDayEntry(app, date, { readingDone: !isRead }),
      isRead ? undefined : goBack,
    );
  }

  return (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      <Button
        variant={isRead ? 'quiet' : 'filled'}
        label={t(isRead ? 'readings.markUnread' : 'readings.markRead')}
        onPress={toggleRead}
      />
    </>
  );
}
