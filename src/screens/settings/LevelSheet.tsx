import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingSheet } from './SettingSheet';
import { LevelPicker } from '../../components/LevelPicker';
import { useSettings } from '../../hooks/useRecords';

export function LevelSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [level, setLevel] = useState(useSettings().level);
  return (
    <SettingSheet
      title={t('settings.level')}
      note={t('settings.levelNote')}
      changes={{ level }}
      onClose={onClose}
    >
      <LevelPicker value={level} onChange={setLevel} />
    </SettingSheet>
  );
}
