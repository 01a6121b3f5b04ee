import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaveError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { HealthSource } from '../../services/healthSource';
import { updateSettings } from '../../store/settings';
import { spacing } from '../../theme';

type AccessStatus = 'idle' | 'waiting' | 'granted' | 'refused' | 'failed';

export function HealthLinkRow({ healthSource }: { healthSource: HealthSource }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const { healthLinked } = useSettings();
  const [status, setStatus] = useState<AccessStatus>('idle');
  const latestRequestId = useRef(0);

  async function linkHealth() {
    const requestId = ++latestRequestId.current;
    setStatus('waiting');
    const result = await healthSource.requestAccess().then(
      (isGranted): AccessStatus => (isGranted ? 'granted' : 'refused'),
      (): AccessStatus => 'failed',
    );
    if (requestId !== latestRequestId.current) return;
    setStatus(result);
    if (result === 'granted') save.run(() => updateSettings(app, { healthLinked: true }));
  }

  /** Also abandons a request that is still waiting. */
  function unlinkHealth() {
    latestRequestId.current += 1;
    setStatus('idle');
    if (healthLinked) save.run(() => updateSettings(app, { healthLinked: false }));
  }

  return (
    <>
      <SwitchRow
        title={t('devices.health.title')}
        subtitle={t(status === 'waiting' ? 'devices.health.waiting' : 'devices.health.description')}
        isOn={healthLinked || status === 'waiting'}
        onChange={(isOn) => (isOn ? void linkHealth() : unlinkHealth())}
      />
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      {(status === 'refused' || status === 'failed') && (
        <View style={styles.notice}>
          <Notice isAnnounced message={t(`devices.health.${status}`)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
