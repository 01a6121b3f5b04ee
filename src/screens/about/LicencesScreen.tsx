import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PACKAGE_NOTICES, type PackageNotice } from './licences';
import { LicenceSheet } from './LicenceSheet';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { joinDetails } from '../../i18n/formatters';

export function LicencesScreen() {
  const { t } = useTranslation();
  const [selectedNotice, setSelectedNotice] = useState<PackageNotice | null>(null);

  function renderRow(notice: PackageNotice) {
    return (
      <Row
        key={notice.name}
        title={notice.displayName ?? notice.name}
        subtitle={joinDetails(...notice.licences)}
        onPress={() => setSelectedNotice(notice)}
      />
    );
  }

  return (
    <Screen
      header={<Header hasBackButton eyebrow={t('about.title')} title={t('about.licences.title')} />}
      sheet={
        selectedNotice && (
          <LicenceSheet notice={selectedNotice} onClose={() => setSelectedNotice(null)} />
        )
      }
    >
      <SectionLabel text={t('about.licences.design')} />
      {PACKAGE_NOTICES.filter(({ displayName }) => displayName).map(renderRow)}
      <SectionLabel text={t('about.licences.libraries')} />
      {PACKAGE_NOTICES.filter(({ displayName }) => !displayName).map(renderRow)}
    </Screen>
  );
}
