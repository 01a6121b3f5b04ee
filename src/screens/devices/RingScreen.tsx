import { useTranslation } from 'react-i18next';

import { PairedView } from './PairedView';
import { PairingView } from './PairingView';
import { Header } from '../../components/Header';
import { useSettings } from '../../hooks/useRecords';

export function RingScreen() {
  const { t } = useTranslation();
  const { ringDeviceId, ringName } = useSettings();
  const header = (
    <Header
      hasBackButton
      eyebrow={t('devices.ring.heartRate')}
      title={t('devices.ring.title')}
      subtitle={ringName ?? undefined}
    />
  );
  return ringDeviceId ? <PairedView header={header} /> : <PairingView header={header} />;
}
