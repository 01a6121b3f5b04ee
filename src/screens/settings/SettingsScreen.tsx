import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { DataSection } from '../backup/DataSection';
import { DeviceSection } from '../devices/DeviceSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header hasBackButton eyebrow={t('onboarding.appName')} title={t('settings.title')} />
      }
    >
      <DeviceSection />
      <DataSection />
    </Screen>
  );
}
