import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatWeekdays } from './formatWeekdays';
import { WeekdayPicker } from './WeekdayPicker';
import { DraftField } from '../../components/DraftField';
import { FieldGroup } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { InlineError } from '../../components/InlineError';
import { TimeField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { useTextDraft } from '../../components/useTextDraft';
import { MAX_LABEL_LENGTH, type Reminder, validateReminder } from '../../domain/reminders';
import { useApp } from '../../hooks/useApp';
import { useLengthCheck } from '../../hooks/useLengthCheck';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { deleteReminder, saveReminder } from '../../store/reminders';
import { offerUndo, saveOrOfferRetry } from '../../store/toast';

interface ReminderSheetProps {
  /** A stored reminder, or a new one with default values. */
  reminder: Reminder;
  onClose: () => void;
}

export function ReminderSheet({ reminder, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const reminders = useRecords((state) => state.undated.reminder);
  const [isNew] = useState(!reminders.some(({ id }) => id === reminder.id));
  const [time, setTime] = useState(reminder.time);
  const [weekdays, setWeekdays] = useState(reminder.weekdays);
  const labelDraft = useTextDraft(reminder.label);
  const checkLabelLength = useLengthCheck(MAX_LABEL_LENGTH);

  const buildReminder = (label: string) => ({ ...reminder, time, weekdays, label: label.trim() });
  const error = useStore(labelDraft, (label) => validateReminder(buildReminder(label), reminders));

  function submitReminder() {
    if (!error)
      save.run(() => saveReminder(app, buildReminder(labelDraft.getState())), sheet.close);
  }

  function deleteWithUndo() {
    saveOrOfferRetry(app, async () => {
      await deleteReminder(app, reminder.id);
      offerUndo(app, t('reminders.deleted'), () => saveReminder(app, reminder));
    });
  }

  const footer = (
    <FormFooter
      hasSaveFailed={save.hasFailed}
      isSaveDisabled={error !== null}
      onSave={submitReminder}
      onDelete={isNew ? undefined : () => sheet.closeThen(deleteWithUndo)}
    />
  );

  return (
    <Sheet
      sheet={sheet}
      title={t(isNew ? 'reminders.add' : 'reminders.edit')}
      hasUnsavedInput={() => labelDraft.getState() !== reminder.label}
      footer={footer}
    >
      <TimeField label={t('common.time')} value={time} onChange={setTime} />
      {error === 'duplicate_time' && <InlineError message={t('reminders.errors.duplicate_time')} />}
      <FieldGroup
        label={t('reminders.weekdays')}
        hint={formatWeekdays(t, formatter, weekdays)}
        error={weekdays.length === 0 ? t('reminders.errors.no_weekday') : null}
      >
        <WeekdayPicker value={weekdays} onChange={setWeekdays} />
      </FieldGroup>
      <DraftField
        label={t('reminders.label')}
        placeholder={t('notifications.defaultLabel')}
        draft={labelDraft}
        returnKeyType="done"
        getError={checkLabelLength}
      />
    </Sheet>
  );
}
