import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useSheet } from '../../components/useSheet';
import type { IsoDate } from '../../domain/dates';
import type { ExerciseTarget } from '../../domain/programme';
import {
  getLastSetNo,
  resizeTarget,
  restoreTarget,
  type SessionItem,
} from '../../domain/sessionItems';
import { useApp } from '../../hooks/useApp';
import { useDaySession } from '../../hooks/useDaySession';
import { useExerciseLookup } from '../../hooks/useExercises';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { setRestTimerEnabled } from '../../store/restCountdown';
import { updateTargets } from '../../store/sessions';
import { offerUndo, saveOrOfferRetry } from '../../store/toast';

interface SessionOptionsSheetProps {
  date: IsoDate;
  activeItem: SessionItem | undefined;
  onChangePlan: () => void;
  onClose: () => void;
}

export function SessionOptionsSheet(props: SessionOptionsSheetProps) {
  const { date, activeItem, onChangePlan, onClose } = props;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const getExercise = useExerciseLookup();
  const { restTimerEnabled } = useSettings();
  const sessionItems = useDaySession(date).items;

  function removeLastSet({ exerciseId, sets }: ExerciseTarget) {
    saveOrOfferRetry(app, () =>
      updateTargets(app, date, (items) => resizeTarget(items, exerciseId, sets - 1)),
    );
  }

  function removeExercise(target: ExerciseTarget) {
    const { exerciseId } = target;
    const index = sessionItems.findIndex((item) => item.target.exerciseId === exerciseId);
    saveOrOfferRetry(app, async () => {
      await updateTargets(app, date, (items) => resizeTarget(items, exerciseId, 0));
      offerUndo(app, t('session.exerciseRemoved'), () =>
        updateTargets(app, date, (items) => restoreTarget(items, target, index)),
      );
    });
  }

  function renderItemActions({ target, setLogs }: SessionItem) {
    const rowProps = { subtitle: getExercise(target.exerciseId).name[language], trailing: null };
    return (
      <>
        {target.sets > Math.max(1, getLastSetNo(setLogs)) && (
          <Row
            {...rowProps}
            title={t('session.removeSet')}
            onPress={() => sheet.closeThen(() => removeLastSet(target))}
          />
        )}
        {setLogs.length === 0 && (
          <Row
            {...rowProps}
            title={t('session.removeExercise')}
            onPress={() => sheet.closeThen(() => removeExercise(target))}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('session.options')}
      footer={save.hasFailed && <SaveError onRetry={save.retry} />}
    >
      <View>
        <SwitchRow
          title={t('session.rest.setting')}
          subtitle={t('session.rest.settingDetail')}
          isOn={restTimerEnabled}
          onChange={(isOn) => save.run(() => setRestTimerEnabled(app, isOn))}
        />
        <Row title={t('session.changeSession')} onPress={() => sheet.closeThen(onChangePlan)} />
        {activeItem && renderItemActions(activeItem)}
      </View>
    </Sheet>
  );
}
