import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingSheet } from './SettingSheet';
import { useProgrammeDayLabel } from './useProgrammeDayLabel';
import { DateField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import { useSettings } from '../../hooks/useRecords';

export function StartDateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [programmeStart, setProgrammeStart] = useState(useSettings().programmeStart);
  const programmeDayLabel = useProgrammeDayLabel(programmeStart);
  return (
    <SettingSheet
      title={t('common.startDate')}
      note={t('settings.startDateNote')}
      changes={{ programmeStart }}
      onClose={onClose}
    >
      <DateField
        label={t('common.startDate')}
        value={programmeStart}
        onChange={setProgrammeStart}
      />
      <Text variant="subheading">{programmeDayLabel}</Text>
    </SettingSheet>
  );
}
