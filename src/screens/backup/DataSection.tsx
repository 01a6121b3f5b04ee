import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/SectionLabel';

export function DataSection() {
  const { t } = useTranslation();
  return <SectionLabel text={t('backup.title')} />;
}
