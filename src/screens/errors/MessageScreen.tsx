import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '../../components/Backdrop';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useHour } from '../../hooks/useClock';

type MessageScreenProps = ComponentProps<typeof EmptyState> & { title: string };

/** A full-screen message. It draws its own backdrop, because it can appear outside any stack. */
export function MessageScreen({ title, ...emptyStateProps }: MessageScreenProps) {
  const { t } = useTranslation();
  const hour = useHour();
  return (
    <View style={styles.screen}>
      <Backdrop hour={hour} isAnimated={false} />
      <Screen header={<Header eyebrow={t('onboarding.appName')} title={title} />}>
        <EmptyState {...emptyStateProps} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
