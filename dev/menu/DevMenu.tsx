import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MenuSheet } from './MenuSheet';
import { NotificationBanner } from './NotificationBanner';
import type { StandIns } from './standIns';
import { useMenuStrings } from './strings';
import { ConfirmSheet } from '../../src/components/ConfirmSheet';
import { Icon } from '../../src/components/Icon';
import { Touchable } from '../../src/components/Touchable';
import { useApp } from '../../src/hooks/useApp';
import { useFormatter } from '../../src/i18n/useFormatter';
import { saveOrOfferRetry } from '../../src/store/toast';
import { colors, radii } from '../../src/theme';
import { createSampleHistory } from '../sampleHistory';

const SAMPLE_DAY_COUNT = 365;
/** The menu is drawn outside the router's `SafeAreaProvider`. */
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

export function DevMenu({ standIns }: { standIns: StandIns }) {
  const app = useApp();
  const strings = useMenuStrings();
  const { language } = useFormatter();
  const isOpen = useStore(standIns.isMenuOpen);
  const isButtonVisible = useStore(standIns.settings, (state) => state.isMenuButtonVisible);
  const [isConfirming, setIsConfirming] = useState(false);

  function loadSampleData() {
    const endDate = app.clock.getState().today;
    const records = createSampleHistory({ endDate, dayCount: SAMPLE_DAY_COUNT, language });
    saveOrOfferRetry(app, () => app.records.replaceAll(records));
  }

  return (
    <SafeAreaInsetsContext value={INSETS}>
      {isButtonVisible && (
        <Touchable
          aria-label={strings.title}
          onPress={() => standIns.isMenuOpen.setState(true)}
          style={styles.button}
        >
          <Icon icon={Wrench} size={11} />
        </Touchable>
      )}
      <NotificationBanner standIns={standIns} />
      {isOpen && <MenuSheet standIns={standIns} onLoadSampleData={() => setIsConfirming(true)} />}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={strings.loadSampleData}
          message={strings.sampleDataWarning}
          confirmLabel={strings.replace}
          onConfirm={loadSampleData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screen margin, so it covers no control.
  button: {
    position: 'absolute',
    top: '50%',
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.field,
    borderBottomLeftRadius: radii.field,
    backgroundColor: colors.cardFill,
  },
});
