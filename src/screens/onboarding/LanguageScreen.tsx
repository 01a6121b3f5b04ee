import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepDots } from './StepDots';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { useRecords } from '../../hooks/useRecords';
import { colors, spacing } from '../../theme';

export function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const areSettingsDamaged = useRecords(({ damage }) =>
    damage.some(({ type }) => type === 'settings'),
  );

  function chooseLanguage(language: Language) {
    void i18n.changeLanguage(language);
    router.navigate('/welcome/disclaimer');
  }

  const footer = (
    <>
      <Text variant="caption" color={colors.textSecondary} isCentered maxFontSizeMultiplier={1.6}>
        {t('onboarding.chooseLanguage')}
      </Text>
      {LANGUAGES.map((language) => (
        <Button
          key={language}
          variant="outline"
          label={LANGUAGE_NAMES[language]}
          onPress={() => chooseLanguage(language)}
        />
      ))}
      <StepDots step={1} />
    </>
  );

  return (
    <Screen footer={footer}>
      {areSettingsDamaged && (
        <View style={styles.notice}>
          <Notice message={t('backup.damage.firstLaunch')} />
        </View>
      )}
      <View style={styles.brand}>
        <BrandMark size={128} />
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.name}>
          {t('onboarding.appName')}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {t('onboarding.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  name: { marginTop: spacing.xl, fontSize: 32, lineHeight: 40, letterSpacing: 3 },
});
