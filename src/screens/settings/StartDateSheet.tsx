import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgrammeDayLabel } from './useProgrammeDayLabel';
import { FormFooter } from '../../components/FormFooter';
import { DateField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { updateSettings } from '../../store/settings';
import { colors } from '../../theme';

export function StartDateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const [programmeStart, setProgrammeStart] = useState(useSettings().programmeStart);
  const programmeDayLabel = useProgrammeDayLabel(programmeStart);

  function submitDate() {
    save.run(() => updateSettings(app, { programmeStart }), sheet.close);
  }

  const footer = <FormFooter hasSaveFailed={save.hasFailed} onSave={submitDate} />;

  return (
    <Sheet sheet={sheet} title={t('common.startDate')} footer={footer}>
      <DateField
        label={t('settings.firstDay')}
        value={programmeStart}
        onChange={setProgrammeStart}
      />
      <Text variant="control" color={colors.primary}>
        {programmeDayLabel}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {t('settings.startDateNote')}
      </Text>
    </Sheet>
  );
}
