import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AutosaveIndicator } from './AutosaveIndicator';
import { DayTextField } from './DayTextField';
import { useAutosave } from './useAutosave';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { ReflectionPrompt } from '../../components/ReflectionPrompt';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import { hasDayText } from '../../domain/dayEntries';
import { useDayEntry, useDayReading } from '../../hooks/useDayEntry';
import { useDayLabel } from '../../hooks/useDayLabel';
import { colors, spacing } from '../../theme';

/** The month of `date` must have loaded, because the stored text is read only once. */
export function ReflectionEditor({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayLabel = useDayLabel(date);
  const reading = useDayReading(date);
  const { reflection = '', dayNote = '' } = useDayEntry(date) ?? {};
  const { text, status, setText, saveNow, clearText } = useAutosave(date, { reflection, dayNote });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedExit, setBlockedExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(status !== 'unchanged' && status !== 'saved', ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    void saveNow().then((isStored) => (isStored ? leave() : setBlockedExit({ leave })));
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
        action={hasDayText(text) ? deleteAction : undefined}
      />
      <AutosaveIndicator status={status} onRetry={() => void saveNow()} />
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
          onConfirm={clearText}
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
          value={text.reflection}
          onChangeText={(value) => setText({ ...text, reflection: value })}
          onBlur={() => void saveNow()}
        />
        <DayTextField
          label={t('reflection.dayNote')}
          placeholder={t('reflection.dayNotePlaceholder')}
          minHeight={160}
          value={text.dayNote}
          onChangeText={(value) => setText({ ...text, dayNote: value })}
          onBlur={() => void saveNow()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
});
