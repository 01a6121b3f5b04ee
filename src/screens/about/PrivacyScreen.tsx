import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';

const STATEMENTS = [
  { key: 'offline', icon: Smartphone },
  { key: 'devices', icon: HeartPulse },
  { key: 'backup', icon: CloudOff },
  { key: 'erase', icon: Eraser },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const header = (
    <Header
      hasBackButton
      eyebrow={t('about.title')}
      title={t('about.privacy.title')}
      subtitle={t('about.privacy.summary')}
    />
  );
  return (
    <Screen header={header}>
      {STATEMENTS.map(({ key, icon }) => (
        <Row
          key={key}
          leading={
            <View style={styles.icon}>
              <Icon icon={icon} />
            </View>
          }
          title={t(`about.privacy.${key}.title`)}
          subtitle={t(`about.privacy.${key}.text`)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
});
