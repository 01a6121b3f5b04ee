import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_VERSION } from './appVersion';
import { BrandMark } from '../../components/BrandMark';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';

const PAGES = [
  { name: 'disclaimer', icon: Stethoscope },
  { name: 'privacy', icon: Lock },
  { name: 'sources', icon: BookOpen },
  { name: 'licences', icon: Scale },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const header = (
    <Header
      hasBackButton
      eyebrow={t('about.title')}
      title={t('onboarding.appName')}
      subtitle={t('about.version', { version: APP_VERSION })}
    />
  );
  return (
    <Screen header={header}>
      <View style={styles.brand}>
        <BrandMark size={112} />
        <Text color={colors.textSecondary} isCentered>
          {t('about.meaning')}
        </Text>
      </View>
      {PAGES.map(({ name, icon }) => (
        <Row
          key={name}
          leading={<Icon icon={icon} />}
          title={t(`about.${name}.title`)}
          subtitle={t(`about.${name}.summary`)}
          onPress={() => router.navigate(`/settings/${name}`)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
});
