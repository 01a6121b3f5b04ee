import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from './LanguageSheet';
import { StartDateSheet } from './StartDateSheet';
import { useProgrammeDayLabel } from './useProgrammeDayLabel';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { setRestTimerEnabled } from '../../store/restCountdown';
import { saveOrOfferRetry } from '../../store/toast';
import { APP_VERSION } from '../about/appVersion';
import { DataSection } from '../backup/DataSection';
import { LevelSheet } from '../body/LevelSheet';
import { DeviceSection } from '../devices/DeviceSection';
import { ReminderSection } from '../reminders/ReminderSection';
import { ReminderSheet } from '../reminders/ReminderSheet';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const app = useApp();
  const { language, level, programmeStart, restTimerEnabled } = useSettings();
  const programmeDayLabel = useProgrammeDayLabel(programmeStart);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      header={
        <Header hasBackButton eyebrow={t('onboarding.appName')} title={t('settings.title')} />
      }
      sheet={sheet}
    >
      <SectionLabel text={t('settings.general')} />
      <Row
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setSheet(<LanguageSheet onClose={closeSheet} />)}
      />

      <SectionLabel text={t('settings.training')} />
      <Row
        title={t('settings.level')}
        subtitle={t(`common.levels.${level}.name`)}
        onPress={() => setSheet(<LevelSheet onClose={closeSheet} />)}
      />
      <Row
        title={t('common.startDate')}
        subtitle={joinDetails(formatDate(programmeStart, 'dayMonthYear'), programmeDayLabel)}
        onPress={() => setSheet(<StartDateSheet onClose={closeSheet} />)}
      />
      <SwitchRow
        title={t('settings.restTimer')}
        subtitle={t('settings.restTimerNote')}
        isOn={restTimerEnabled}
        onChange={(isOn) => saveOrOfferRetry(app, () => setRestTimerEnabled(app, isOn))}
      />

      <ReminderSection
        onEdit={(reminder) => setSheet(<ReminderSheet reminder={reminder} onClose={closeSheet} />)}
      />
      <DeviceSection />
      <DataSection />

      <SectionLabel text={t('about.title')} />
      <Row
        title={t('about.aboutApp')}
        subtitle={t('about.version', { version: APP_VERSION })}
        onPress={() => router.navigate('/settings/about')}
      />
    </Screen>
  );
}
