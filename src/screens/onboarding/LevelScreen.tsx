import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgrammeChoice } from './programmeChoice';
import { StepDots } from './StepDots';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LevelPicker } from '../../components/LevelPicker';
import { DateField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { isFailedRead } from '../../domain/damage';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { DamageNotice } from '../backup/DamageNotice';
import { DamageSheet } from '../backup/DamageSheet';
import { RestoreSheet } from '../backup/RestoreSheet';

export function LevelScreen() {
  const { t } = useTranslation();
  const [choice, setChoice] = useProgrammeChoice();
  const [openSheet, setOpenSheet] = useState<'restore' | 'damage' | null>(null);
  const hasFailedRead = useRecords(({ damage }) => damage.some(isFailedRead));

  function continueToReminders() {
    // The last step cannot store settings or reminders while their read is failing.
    if (hasFailedRead) setOpenSheet('damage');
    else router.navigate('/welcome/reminders');
  }

  return (
    <Screen
      sheet={
        <>
          {openSheet === 'restore' && <RestoreSheet onClose={() => setOpenSheet(null)} />}
          {openSheet === 'damage' && <DamageSheet onClose={() => setOpenSheet(null)} />}
        </>
      }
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
          <Button label={t('common.continue')} onPress={continueToReminders} />
          <StepDots step={3} />
        </>
      }
    >
      <View style={styles.form}>
        <DamageNotice />
        <LevelPicker value={choice.level} onChange={(level) => setChoice({ ...choice, level })} />
        <DateField
          label={t('common.startDate')}
          value={choice.programmeStart}
          onChange={(programmeStart) => setChoice({ ...choice, programmeStart })}
        />
        <TextButton
          icon={ArchiveRestore}
          label={t('backup.restore.title')}
          onPress={() => setOpenSheet('restore')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
