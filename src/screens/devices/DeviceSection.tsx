import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HealthLinkRow } from './HealthLinkRow';
import { useRingStatus } from './useRing';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';

export function DeviceSection() {
  const { t } = useTranslation();
  const { healthSource } = useServices();
  const { ringDeviceId, ringName } = useSettings();
  const ringStatus = useRingStatus();

  return (
    <>
      <SectionLabel text={t('devices.section')} />
      {healthSource && <HealthLinkRow healthSource={healthSource} />}
      <Row
        title={t('devices.ring.title')}
        subtitle={
          ringDeviceId
            ? joinDetails(ringName, t(`devices.ringStatus.${ringStatus}.title`))
            : t('devices.ring.notPaired')
        }
        onPress={() => router.navigate('/ring')}
      />
    </>
  );
}
