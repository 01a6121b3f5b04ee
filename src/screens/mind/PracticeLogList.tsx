import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TapGuard } from '../../components/TapGuard';
import type { PracticeLog } from '../../domain/practices';
import { useApp } from '../../hooks/useApp';
import { usePracticeName } from '../../hooks/usePractices';
import { deletePracticeLog, savePracticeLog } from '../../store/practices';
import { offerUndo, saveOrOfferRetry } from '../../store/toast';
import { colors } from '../../theme';

function PracticeLogRow({ log }: { log: PracticeLog }) {
  const { t } = useTranslation();
  const app = useApp();
  const name = usePracticeName(log.practiceId);
  const { minutesDone, minutesPlanned } = log;

  async function deleteLog() {
    await deletePracticeLog(app, log);
    offerUndo(app, t('practices.logDeleted'), () => savePracticeLog(app, log));
  }

  return (
    <Row
      title={name}
      subtitle={
        minutesDone < minutesPlanned
          ? t('practices.partialMinutes', { minutesDone, minutesPlanned })
          : t('common.minutes', { count: minutesDone })
      }
      railColor={colors.sit}
      trailing={
        <IconButton
          icon={Trash}
          label={t('practices.deleteLog', { name })}
          onPress={() => saveOrOfferRetry(app, deleteLog)}
        />
      }
    />
  );
}

export function PracticeLogList({ logs }: { logs: readonly PracticeLog[] }) {
  return (
    <TapGuard layoutKey={logs.length}>
      {logs.map((log) => (
        <PracticeLogRow key={log.id} log={log} />
      ))}
    </TapGuard>
  );
}
