import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { type DayTextDraft, selectDraftStatus, selectMayLoseText } from '../../store/dayTextDraft';

/** Saves before the screen is left, and asks when some of the text cannot be saved. */
export function LeaveGuard({ draft }: { draft: DayTextDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLoseText = useStore(draft.state, selectMayLoseText);
  const hasFailed = useStore(draft.state, (state) => selectDraftStatus(state) === 'failed');
  const [blockedExit, setBlockedExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(mayLoseText, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    void draft.saveNow().then((isStored) => (isStored ? leave() : setBlockedExit({ leave })));
  });

  if (!blockedExit) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('reflection.leaveTitle')}
      message={t(hasFailed ? 'reflection.leaveFailed' : 'reflection.leaveTooLong')}
      confirmLabel={t('reflection.leave')}
      onConfirm={blockedExit.leave}
      onClose={() => setBlockedExit(null)}
    />
  );
}
