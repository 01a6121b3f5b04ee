import { useTranslation } from 'react-i18next';

import { SaveError } from '../../components/InlineError';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { updateSettings } from '../../store/settings';

export function HalfwayChimeRow() {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const { halfwayChimeEnabled } = useSettings();
  return (
    <>
      <SwitchRow
        title={t('practices.halfwayChime')}
        subtitle={t('practices.halfwayChimeDetail')}
        isOn={halfwayChimeEnabled}
        onChange={(isOn) => save.run(() => updateSettings(app, { halfwayChimeEnabled: isOn }))}
      />
      {save.hasFailed && <SaveError onRetry={save.retry} />}
    </>
  );
}
