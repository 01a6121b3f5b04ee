import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWeekdays } from './formatWeekdays';
import { WeekdayPicker } from './WeekdayPicker';
import { Field, FieldGroup } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { InlineError } from '../../components/InlineError';
import { TimeField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { MAX_LABEL_LENGTH, type Reminder, validateReminder } from '../../domain/reminders';
import { useApp } from '../../hooks/useApp';
import { useLengthError } from '../../hooks/useLengthError';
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
  const [label, setLabel] = useState(reminder.label);
  const labelError = useLengthError(label, MAX_LABEL_LENGTH);

  const editedReminder = { ...reminder, time, weekdays, label: label.trim() };
  const error = validateReminder(editedReminder, reminders);

  function submitReminder() {
    if (!error) save.run(() => saveReminder(app, editedReminder), sheet.close);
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
      hasUnsavedInput={label !== reminder.label}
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
      <Field
        label={t('reminders.label')}
        placeholder={t('notifications.defaultLabel')}
        value={label}
        onChangeText={setLabel}
        returnKeyType="done"
        error={labelError}
      />
    </Sheet>
  );
}
