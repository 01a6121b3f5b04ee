import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OpenSettingsButton } from './OpenSettingsButton';
import { RingStatusView } from './RingStatusView';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { isRingBusy } from '../../domain/ring';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { cancelPairing, pairRing, scanForRings } from '../../store/ring';
import { colors } from '../../theme';

export function PairingView({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const { status, devices } = useStore(app.ring);
  const canChoose = ['scanning', 'found', 'pairing_failed'].includes(status) && devices.length > 0;
  const isDenied = status === 'permission_denied';

  useEffect(() => () => cancelPairing(app), [app]);

  const footer = isRingBusy(status) ? (
    <Button variant="quiet" label={t('common.cancel')} onPress={() => cancelPairing(app)} />
  ) : (
    <>
      {save.hasFailed && canChoose && <SaveError onRetry={save.retry} />}
      {isDenied && <OpenSettingsButton />}
      <Button
        variant={isDenied || canChoose ? 'quiet' : 'filled'}
        label={t(status === 'idle' ? 'devices.ring.search' : 'devices.ring.searchAgain')}
        onPress={() => void scanForRings(app)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <RingStatusView status={status} />
      {canChoose && (
        <>
          <SectionLabel text={t('devices.ring.ringsNearby')} />
          {devices.map((device) => (
            <Row
              key={device.id}
              title={device.name ?? t('devices.ring.unnamed')}
              maxLines={2}
              railColor={colors.primary}
              onPress={() => save.run(() => pairRing(app, device))}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
