import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenSettingsButton } from './OpenSettingsButton';
import { RingStatusView } from './RingStatusView';
import { useLastHeartSample, useLiveBpm, useRingStatus } from './useRing';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { toClockTime } from '../../domain/dates';
import type { HeartSample } from '../../domain/health';
import { isRingBusy, isRingConnected } from '../../domain/ring';
import { useApp } from '../../hooks/useApp';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useSave } from '../../hooks/useSave';
import { joinDetails } from '../../i18n/formatters';
import { forgetRing, measureHeartRate } from '../../store/ring';
import { colors, spacing } from '../../theme';

function LastReadingRow({ sample }: { sample: HeartSample }) {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(sample.date);
  return (
    <View style={styles.lastReading}>
      <Row
        label={t('devices.ring.lastReading')}
        title={`${sample.bpm} ${t('devices.strip.bpm')}`}
        subtitle={joinDetails(dayLabel, toClockTime(sample.at))}
        railColor={colors.primary}
      />
    </View>
  );
}

export function PairedView({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const status = useRingStatus();
  const lastSample = useLastHeartSample();
  const liveBpm = useLiveBpm();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      {status === 'permission_denied' ? (
        <OpenSettingsButton />
      ) : (
        <Button
          label={t(isRingConnected(status) ? 'devices.ring.measure' : 'devices.ring.connect')}
          isDisabled={isRingBusy(status)}
          onPress={() => void measureHeartRate(app)}
        />
      )}
    </>
  );
  const sheet = isConfirming && (
    <ConfirmSheet
      isDestructive
      title={t('devices.ring.forget')}
      message={t('devices.ring.forgetMessage')}
      confirmLabel={t('devices.ring.forget')}
      onConfirm={() => save.run(() => forgetRing(app))}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <Screen header={header} footer={footer} sheet={sheet}>
      <RingStatusView status={status} bpm={liveBpm} />
      {lastSample && <LastReadingRow sample={lastSample} />}
      <View style={styles.forget}>
        <TextButton label={t('devices.ring.forget')} onPress={() => setIsConfirming(true)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastReading: { paddingTop: spacing.md },
  forget: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.md },
});
