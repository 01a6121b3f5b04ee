import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgrammeChoice } from './programmeChoice';
import { StepDots } from './StepDots';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LevelPicker } from '../../components/LevelPicker';
import { DateField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme';

export function LevelScreen() {
  const { t } = useTranslation();
  const [choice, setChoice] = useProgrammeChoice();
  return (
    <Screen
      header={
        <Header
          hasBackButton
          eyebrow={t('onboarding.levelEyebrow')}
          title={t('onboarding.levelTitle')}
          subtitle={t('onboarding.levelSubtitle')}
        />
      }
      footer={
        <>
          <Button
            label={t('common.continue')}
            onPress={() => router.navigate('/welcome/reminders')}
          />
          <StepDots step={3} />
        </>
      }
    >
      <View style={styles.form}>
        <LevelPicker value={choice.level} onChange={(level) => setChoice({ ...choice, level })} />
        <DateField
          label={t('common.startDate')}
          value={choice.programmeStart}
          onChange={(programmeStart) => setChoice({ ...choice, programmeStart })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
