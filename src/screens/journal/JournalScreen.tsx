import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function JournalScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header eyebrow={t('common.tabs.journal')} title={t('journal.title')} />}>
      {null}
    </Screen>
  );
}
