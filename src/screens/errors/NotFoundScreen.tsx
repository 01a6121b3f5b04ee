import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Compass}
      title={t('errors.notFound.title')}
      message={t('errors.notFound.message')}
      action={{ label: t('errors.backToToday'), onPress: () => router.dismissTo('/') }}
    />
  );
}
