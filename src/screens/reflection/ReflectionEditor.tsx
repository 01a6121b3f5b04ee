import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTextField } from './DayTextField';
import { LeaveGuard } from './LeaveGuard';
import { ReflectionHeader } from './ReflectionHeader';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReflectionPrompt } from '../../components/ReflectionPrompt';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { useDayReading } from '../../hooks/useDayEntry';
import { createDayTextDraft } from '../../store/dayTextDraft';
import { colors, spacing } from '../../theme';

export function ReflectionEditor({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const reading = useDayReading(date);
  const [draft] = useState(() => createDayTextDraft(app, date));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => draft.startAutosave(), [draft]);

  const header = (
    <ReflectionHeader date={date} draft={draft} onDelete={() => setIsConfirmingDelete(true)} />
  );
  const sheet = (
    <>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t('reflection.deleteTitle')}
          message={t('reflection.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={draft.clearText}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <LeaveGuard draft={draft} />
    </>
  );

  return (
    <Screen accent={colors.reflect} header={header} sheet={sheet}>
      <ReflectionPrompt label={t('reflection.fromReading')} question={reading.reflectionPrompt} />
      <View style={styles.fields}>
        <DayTextField
          label={t('reflection.eveningReflection')}
          placeholder={t('reflection.reflectionPlaceholder')}
          minHeight={230}
          draft={draft}
          field="reflection"
        />
        <DayTextField
          label={t('reflection.dayNote')}
          placeholder={t('reflection.dayNotePlaceholder')}
          minHeight={160}
          draft={draft}
          field="dayNote"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
});
