import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/SectionLabel';

export function DeviceSection() {
  const { t } = useTranslation();
  return <SectionLabel text={t('devices.title')} />;
}
