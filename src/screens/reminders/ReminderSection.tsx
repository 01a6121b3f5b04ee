import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from './PermissionBanner';
import { ReminderRow } from './ReminderRow';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import {
  createReminder,
  MAX_REMINDER_COUNT,
  type Reminder,
  sortRemindersByTime,
} from '../../domain/reminders';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useRecords';
import { showToast } from '../../store/toast';
import { colors } from '../../theme';

export function ReminderSection({ onEdit }: { onEdit: (reminder: Reminder) => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const reminders = useRecords((state) => sortRemindersByTime(state.undated.reminder));
  const hasReminders = reminders.length > 0;
  const { openExactAlarmSettings } = app.services.systemSettings;

  function addReminder() {
    if (reminders.length < MAX_REMINDER_COUNT) {
      onEdit(createReminder(app.services.createId(), reminders));
    } else {
      showToast(app, { message: t('reminders.errors.too_many') });
    }
  }

  return (
    <>
      <SectionLabel text={t('reminders.title')} />
      <PermissionBanner hasReminders={hasReminders} />
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} onPress={() => onEdit(reminder)} />
      ))}
      <Row
        title={t('reminders.add')}
        subtitle={hasReminders ? undefined : t('reminders.empty')}
        trailing={<Icon icon={Plus} color={colors.primary} />}
        onPress={addReminder}
      />
      {openExactAlarmSettings && (
        <Row
          title={t('reminders.exactAlarms')}
          subtitle={t('reminders.exactAlarmsNote')}
          trailing={<Icon icon={ArrowUpRight} size={18} />}
          onPress={openExactAlarmSettings}
        />
      )}
    </>
  );
}
