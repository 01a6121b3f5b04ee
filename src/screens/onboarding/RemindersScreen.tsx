import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgrammeChoice } from './programmeChoice';
import { StepDots } from './StepDots';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineError, SaveError } from '../../components/InlineError';
import { TimeField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { type ClockTime, WEEKDAYS } from '../../domain/dates';
import type { Reminder } from '../../domain/reminders';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { completeOnboarding } from '../../store/onboarding';
import { colors, spacing } from '../../theme';

interface Suggestion {
  name: 'morning' | 'evening';
  railColor: string;
  time: ClockTime;
  isOn: boolean;
}

const INITIAL_SUGGESTIONS: Suggestion[] = [
  { name: 'morning', railColor: colors.primary, time: '07:00', isOn: true },
  { name: 'evening', railColor: colors.reflect, time: '21:00', isOn: true },
];

export function RemindersScreen() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const [choice] = useProgrammeChoice();
  const [suggestions, setSuggestions] = useState(INITIAL_SUGGESTIONS);
  const accepted = suggestions.filter(({ isOn }) => isOn);
  const hasDuplicateTime = new Set(accepted.map(({ time }) => time)).size < accepted.length;

  function replaceSuggestion(changed: Suggestion) {
    setSuggestions(suggestions.map((item) => (item.name === changed.name ? changed : item)));
  }

  function toReminder({ name, time }: Suggestion): Reminder {
    return {
      id: app.services.createId(),
      time,
      weekdays: [...WEEKDAYS],
      label: t(`onboarding.${name}`),
      enabled: true,
      schedulingFailed: false,
    };
  }

  function finishOnboarding(reminders: Reminder[]) {
    save.run(() => completeOnboarding(app, { ...choice, language }, reminders));
  }

  return (
    <Screen
      header={
        <Header
          hasBackButton
          eyebrow={t('onboarding.remindersEyebrow')}
          title={t('onboarding.remindersTitle')}
          subtitle={t('onboarding.remindersSubtitle')}
        />
      }
      footer={
        <>
          {hasDuplicateTime && <InlineError message={t('onboarding.sameTime')} />}
          {save.hasFailed && <SaveError onRetry={save.retry} />}
          <Button
            label={t('onboarding.setReminders')}
            isDisabled={accepted.length === 0 || hasDuplicateTime}
            onPress={() => finishOnboarding(accepted.map(toReminder))}
          />
          <Button
            variant="quiet"
            label={t('onboarding.skip')}
            onPress={() => finishOnboarding([])}
          />
          <StepDots step={4} />
        </>
      }
    >
      {suggestions.map((suggestion) => (
        <View key={suggestion.name} style={styles.suggestion}>
          <SwitchRow
            title={t(`onboarding.${suggestion.name}`)}
            subtitle={t('onboarding.everyDay')}
            railColor={suggestion.railColor}
            isOn={suggestion.isOn}
            onChange={(isOn) => replaceSuggestion({ ...suggestion, isOn })}
          />
          {suggestion.isOn && (
            <TimeField
              label={t('common.time')}
              value={suggestion.time}
              onChange={(time) => replaceSuggestion({ ...suggestion, time })}
            />
          )}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: spacing.md, paddingBottom: spacing.lg },
});
