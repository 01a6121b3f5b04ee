import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AutosaveIndicator } from './AutosaveIndicator';
import { DayTextField } from './DayTextField';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { ReflectionPrompt } from '../../components/ReflectionPrompt';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import { hasDayText } from '../../domain/dayEntries';
import { useApp } from '../../hooks/useApp';
import { useDayReading } from '../../hooks/useDayEntry';
import { useDayLabel } from '../../hooks/useDayLabel';
import { createDayTextDraft, selectDraftStatus } from '../../store/dayTextDraft';
import { colors, spacing } from '../../theme';

export function ReflectionEditor({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const dayLabel = useDayLabel(date);
  const reading = useDayReading(date);
  const [draft] = useState(() => createDayTextDraft(app, date));
  const status = useStore(draft.state, selectDraftStatus);
  const hasText = useStore(draft.state, ({ text }) => hasDayText(text));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedExit, setBlockedExit] = useState<{ leave: () => void } | null>(null);

  useEffect(() => draft.startAutosave(), [draft]);
  usePreventRemove(status !== 'unchanged' && status !== 'saved', ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    void draft.saveNow().then((isStored) => (isStored ? leave() : setBlockedExit({ leave })));
  });

  const deleteAction = {
    icon: Trash,
    label: t('reflection.deleteEntry'),
    onPress: () => setIsConfirmingDelete(true),
  };
  const header = (
    <>
      <Header
        hasBackButton
        eyebrow={dayLabel}
        title={t('reflection.title')}
        action={hasText ? deleteAction : undefined}
      />
      <AutosaveIndicator status={status} onRetry={() => void draft.saveNow()} />
    </>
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
      {blockedExit && (
        <ConfirmSheet
          isDestructive
          title={t('reflection.leaveTitle')}
          message={t(status === 'failed' ? 'reflection.leaveFailed' : 'reflection.leaveTooLong')}
          confirmLabel={t('reflection.leave')}
          onConfirm={blockedExit.leave}
          onClose={() => setBlockedExit(null)}
        />
      )}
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
