import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tick } from '../../components/Tick';
import { useSheet } from '../../components/useSheet';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { updateSettings } from '../../store/settings';
import { colors } from '../../theme';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const currentLanguage = useSettings().language;

  return (
    <Sheet
      sheet={sheet}
      title={t('settings.language')}
      footer={save.hasFailed && <SaveError onRetry={save.retry} />}
    >
      <View role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            title={LANGUAGE_NAMES[language]}
            trailing={<Tick isChecked={language === currentLanguage} color={colors.primary} />}
            onPress={() => save.run(() => updateSettings(app, { language }), sheet.close)}
          />
        ))}
      </View>
    </Sheet>
  );
}
