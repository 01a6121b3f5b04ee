import { useTranslation } from 'react-i18next';

import { Disclaimer } from '../../components/Disclaimer';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AboutDisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header hasBackButton eyebrow={t('about.title')} title={t('common.disclaimer.title')} />
      }
    >
      <Disclaimer />
    </Screen>
  );
}
