import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openReflection } from './openReflection';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { shiftDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';

/** Asks for a date up to today, and opens its reflection. */
export function WriteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const today = useToday();
  const [date, setDate] = useState(today);

  return (
    <Sheet
      sheet={sheet}
      title={t('journal.writeForDate')}
      footer={
        <Button
          label={t('journal.write')}
          onPress={() => sheet.closeThen(() => openReflection(date))}
        />
      }
    >
      <ChipGroup
        label={t('journal.recentDays')}
        options={[today, shiftDate(today, -1)]}
        value={date}
        getLabel={(option) => t(option === today ? 'common.today' : 'common.yesterday')}
        onChange={setDate}
      />
      <DateField label={t('journal.date')} value={date} maxDate={today} onChange={setDate} />
    </Sheet>
  );
}
