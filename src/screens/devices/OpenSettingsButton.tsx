import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';

export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return <Button label={t('devices.openSettings')} onPress={systemSettings.openAppSettings} />;
}
